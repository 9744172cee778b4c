import type { ReactNode } from "react";
import { useShareArchiveCsv, useShareBackup } from "@/hooks/useFileExports";
import { useRestoreBackup } from "@/hooks/useRestoreBackup";
import { TileRow } from "./TileRow";
import { TitledGroup } from "./TitledGroup";

export function RecordSettings(): ReactNode {
  const csvExport = useShareArchiveCsv();
  const backupExport = useShareBackup();
  const { startRestore, isRestoring } = useRestoreBackup();

  return (
    <TitledGroup title="Your records">
      <TileRow
        icon="grid"
        tileColor="green"
        title="Export archive as CSV"
        isBusy={csvExport.isPending}
        onPress={csvExport.mutate}
      />
      <TileRow
        icon="save"
        tileColor="blue"
        title="Back up everything"
        isBusy={backupExport.isPending}
        onPress={backupExport.mutate}
      />
      <TileRow
        icon="download"
        tileColor="teal"
        title="Restore from a backup"
        isBusy={isRestoring}
        onPress={startRestore}
      />
    </TitledGroup>
  );
}
