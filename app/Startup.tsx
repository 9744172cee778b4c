import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { ConnectionContext } from "@/contexts/ConnectionContext";
import { useStartup } from "@/hooks/useStartup";
import { NewerDatabaseError } from "@/lib/database/migrations";
import { FONT_ASSETS } from "@/theme/typography";
import { RecoveryScreen } from "./RecoveryScreen";

SplashScreen.preventAutoHideAsync();

type StartupProps = { children: ReactNode };

/** Keeps the splash screen up until the fonts, the preferences and the database are ready. */
export function Startup({ children }: StartupProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { data: connection, error, isPending, refetch } = useStartup();
  const isReady = !isPending && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (connection) return <ConnectionContext value={connection}>{children}</ConnectionContext>;
  if (error instanceof NewerDatabaseError) {
    return (
      <RecoveryScreen
        title="Update Pipwell"
        message="These records were saved by a newer Pipwell. Update the app to open them."
      />
    );
  }
  return (
    <RecoveryScreen
      title="Couldn't open your records"
      message="Nothing has been deleted. Check that your phone has free space, then try again."
      onRetry={refetch}
    />
  );
}
