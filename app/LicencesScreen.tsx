import { useState, type ReactNode } from "react";
import licences from "@/assets/licences.json";
import { GroupedList } from "@/components/ui/GroupedList";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/theme/ThemeProvider";

export function LicencesScreen(): ReactNode {
  const { tw } = useTheme();
  const [expandedName, setExpandedName] = useState<string | null>(null);

  function renderRow({ name, licence, text }: (typeof licences)[number]): ReactNode {
    const isExpanded = name === expandedName;
    return (
      <>
        <Row
          title={name}
          subtitle={licence}
          aria-expanded={isExpanded}
          indicator={isExpanded ? "chevron-up" : "chevron-down"}
          onPress={text ? () => setExpandedName(isExpanded ? null : name) : undefined}
        />
        {isExpanded && (
          <Text variant="caption" color="textSecondary" style={tw`pb-4`}>
            {text}
          </Text>
        )}
      </>
    );
  }

  return (
    <GroupedList
      groups={[{ title: "Built with", items: licences }]}
      getKey={({ name }) => name}
      renderRow={renderRow}
    />
  );
}
