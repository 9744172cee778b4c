import * as SplashScreen from "expo-splash-screen";
import { Component, type ReactNode } from "react";
import { RecoveryScreen } from "./RecoveryScreen";

type ErrorBoundaryProps = { children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

/** Shows a recovery screen after a render error. Retrying mounts the navigator again, at home. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    // An error in the first render discards the effect that would hide the splash screen.
    SplashScreen.hide();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryScreen
        title="Something went wrong"
        message="Your saved runs and their reminders are safe. Try again to go back to them."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
