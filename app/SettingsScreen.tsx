import type { ReactNode } from "react";
import { UnitControl } from "@/components/incubation/UnitControl";
import { AppSettings } from "@/components/settings/AppSettings";
import { IconTile } from "@/components/settings/IconTile";
import { RecordSettings } from "@/components/settings/RecordSettings";
import { ReminderSettings } from "@/components/settings/ReminderSettings";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { TabScreen } from "@/components/ui/TabScreen";
import { updatePreferences, usePreferences } from "@/stores/preferencesStore";

export function SettingsScreen(): ReactNode {
  const primaryUnit = usePreferences((preferences) => preferences.primaryUnit);

  return (
    <TabScreen title="Settings">
      <ScrollScreen>
        <RowGroup>
          <Row
            title="Temperature shown first"
            leading={<IconTile icon="thermometer" tileColor="orange" />}
            trailing={<UnitControl value={primaryUnit} onChange={(unit) => updatePreferences({ primaryUnit: unit })} />}
            hasControl
          />
        </RowGroup>
        <ReminderSettings />
        <RecordSettings />
        <AppSettings />
      </ScrollScreen>
    </TabScreen>
  );
}
