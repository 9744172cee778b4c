import type { ReactNode } from "react";
import { View } from "react-native";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { StatRow } from "@/components/ui/StatRow";
import { Text } from "@/components/ui/Text";
import type { Incubation } from "@/lib/incubation/schema";
import { countLosses, getFindings } from "@/lib/log/losses";
import { formatOptionalCount } from "@/lib/text/formatCount";
import { useTheme } from "@/theme/ThemeProvider";

type LossesSectionProps = { incubation: Incubation };

/** Renders nothing for a run with no recorded loss that hatched on time. */
export function LossesSection({ incubation }: LossesSectionProps): ReactNode {
  const { tw } = useTheme();
  const losses = countLosses(incubation);
  const findings = getFindings(incubation);
  if (findings.length === 0) return null;

  return (
    <Section title="What this hatch shows">
      <RowGroup>
        <StatRow
          stats={[
            { label: "Clear", value: formatOptionalCount(losses.clear) },
            { label: "Stopped", value: formatOptionalCount(losses.stopped) },
            { label: "Unhatched", value: formatOptionalCount(losses.unhatched) },
          ]}
        />
        {findings.map(({ title, possibleCauses }) => (
          <View key={title} accessible role="listitem" style={tw`gap-0.5 py-3.5`}>
            <Text font="semibold">{title}</Text>
            <Text variant="secondary" color="textSecondary">
              Possible causes: {possibleCauses}
            </Text>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}
