import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { GroupedList } from "@/components/ui/GroupedList";
import { Row } from "@/components/ui/Row";
import { showToast } from "@/hooks/toasts";
import { getVariety } from "@/lib/catalog/catalog";
import { getSourceGroups } from "@/lib/catalog/sources";
import type { ScreenProps } from "@/navigation/routes";

export function SourcesScreen({ route }: ScreenProps<"Sources">): ReactNode {
  const { varietyId } = route.params;

  return (
    <GroupedList
      header={
        <Footnote>
          Where sources disagree, the typical range spans them. Candling, lockdown and pipping days that no source gives
          are worked out from the period.
        </Footnote>
      }
      groups={getSourceGroups(varietyId ? getVariety(varietyId) : undefined)}
      getKey={(source) => source.id}
      renderRow={({ citation, licence, url }) => (
        <Row
          role="link"
          title={citation}
          subtitle={licence ?? "Figures only"}
          indicator="open-outline"
          onPress={url ? () => openLink(url) : undefined}
        />
      )}
    />
  );
}

function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast("error", "Couldn't open a browser for this link."));
}
