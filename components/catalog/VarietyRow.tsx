import type { ReactNode } from "react";
import { EggTile } from "@/components/egg/EggTile";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { Variety } from "@/lib/catalog/variety";

type VarietyRowProps = { variety: Variety; onSelect: (varietyId: string) => void };

export function VarietyRow({ variety, onSelect }: VarietyRowProps): ReactNode {
  const subtitle = variety.description ?? variety.group;

  return (
    <Row
      aria-label={`${variety.commonName}, ${subtitle}, ${variety.periodDays} days`}
      title={variety.commonName}
      subtitle={subtitle}
      emphasis="strong"
      leading={<EggTile varietyId={variety.id} />}
      trailing={
        <Text variant="secondary" color="textSecondary">
          <Text variant="secondary" font="bold">
            {variety.periodDays}
          </Text>{" "}
          days
        </Text>
      }
      onPress={() => onSelect(variety.id)}
    />
  );
}
