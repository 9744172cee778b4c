import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ActionMenuProvider } from "@/components/ui/ActionMenuProvider";
import { ToastHost } from "@/components/ui/ToastHost";
import { ServicesContext, type Services } from "@/contexts/ServicesContext";
import { createQueryClient } from "@/hooks/queryClient";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { ErrorBoundary } from "./ErrorBoundary";
import { RootNavigator } from "./RootNavigator";
import { Startup } from "./Startup";

type AppProps = { services: Services };

export function App({ services }: AppProps): ReactNode {
  const [queryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <StatusBar style="auto" />
                <ActionMenuProvider>
                  <ErrorBoundary>
                    <Startup>
                      <RootNavigator />
                    </Startup>
                  </ErrorBoundary>
                </ActionMenuProvider>
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
