import { useState, type ReactNode } from "react";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { ValueRow } from "@/components/ui/ValueRow";
import type { Variety } from "@/lib/catalog/variety";
import { formatPercentRange } from "@/lib/incubation/stages";
import { SpeciesExtraPanel } from "./SpeciesExtraPanel";

type TaxonomySectionProps = { variety: Variety };

export function TaxonomySection({ variety }: TaxonomySectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Section title="Taxonomy">
      <RowGroup>
        <ValueRow label="Order" value={variety.order} />
        <ValueRow label="Family" value={variety.family} />
        <ValueRow label="Genus" value={variety.genus} font="italic" />
        <ValueRow label="Species" value={variety.species} font="italic" />
        <Row
          title="More about this species"
          emphasis="action"
          aria-expanded={isExpanded}
          indicator={isExpanded ? "chevron-up" : "chevron-down"}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && variety.aliases.length > 0 && (
          <ValueRow label="Also called" value={variety.aliases.join(", ")} />
        )}
        {isExpanded && (
          <ValueRow label="Egg weight loss by hatch" value={formatPercentRange(variety.weightLossTarget)} />
        )}
        {isExpanded && <SpeciesExtraPanel externalTaxonId={variety.externalTaxonId} />}
      </RowGroup>
    </Section>
  );
}
