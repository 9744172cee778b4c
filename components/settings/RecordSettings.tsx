import type { ReactNode } from "react";
import { useShareArchiveCsv, useShareBackup } from "@/hooks/useFileExports";
import { useRestoreBackup } from "@/hooks/useRestoreBackup";
import { SettingsGroup } from "./SettingsGroup";
import { SettingsRow } from "./SettingsRow";

export function RecordSettings(): ReactNode {
  const csvExport = useShareArchiveCsv();
  const backupExport = useShareBackup();
  const { startRestore, isRestoring } = useRestoreBackup();

  return (
    <SettingsGroup title="Your records">
      <SettingsRow
        icon="grid"
        tileColor="green"
        title="Export archive as CSV"
        isBusy={csvExport.isPending}
        onPress={csvExport.mutate}
      />
      <SettingsRow
        icon="save"
        tileColor="blue"
        title="Back up everything"
        isBusy={backupExport.isPending}
        onPress={backupExport.mutate}
      />
      <SettingsRow
        icon="download"
        tileColor="teal"
        title="Restore from a backup"
        isBusy={isRestoring}
        onPress={startRestore}
      />
    </SettingsGroup>
  );
}
