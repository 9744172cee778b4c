import type { ComponentProps, ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { ErrorState } from "@/components/ui/ErrorState";
import { useTheme } from "@/theme/ThemeProvider";

/** A full-screen error, shown when the navigator itself cannot render. */
export function RecoveryScreen(props: ComponentProps<typeof ErrorState>): ReactNode {
  const { tw } = useTheme();

  return (
    <SafeAreaView style={tw`flex-1 bg-background`}>
      <ErrorState {...props} />
    </SafeAreaView>
  );
}
