import type { ReactNode } from "react";
import { View } from "react-native";
import { Egg } from "@/components/egg/Egg";
import { Card } from "@/components/ui/Card";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { StatRow, type Stat } from "@/components/ui/StatRow";
import { Text } from "@/components/ui/Text";
import type { Variety } from "@/lib/catalog/variety";
import { getTileColor } from "@/theme/shells";
import { useTheme } from "@/theme/ThemeProvider";

type VarietySummaryProps = { variety: Variety };

export function VarietySummary({ variety }: VarietySummaryProps): ReactNode {
  const { tw, scheme } = useTheme();
  const backgroundColor = getTileColor(variety.shell, scheme);

  // The banner extends far above the content, so that pulling down on iOS shows no gap under the tinted header.
  return (
    <>
      <ScreenHeader title="" backgroundColor={backgroundColor} />
      <View aria-hidden style={[tw`-mx-4 -mt-[600px] items-center pt-[600px] pb-7`, { backgroundColor }]}>
        <Egg shell={variety.shell} height={134} />
      </View>
      <View style={tw`px-1 pt-1`}>
        <Text variant="heading" role="heading">
          {variety.commonName}
        </Text>
        <Text color="textSecondary">
          <Text font="italic" color="textSecondary">{`${variety.genus} ${variety.species}`}</Text>
          {` · ${variety.description ?? variety.group}`}
        </Text>
      </View>
      <Card style={tw`px-2 py-1`}>
        <StatRow stats={getStats(variety)} />
      </Card>
    </>
  );
}

function getStats({ periodDays, eggsPerYear, clutchSize, eggWeightGrams }: Variety): Stat[] {
  const stats = [{ label: "To hatch", value: `${periodDays} days` }];
  if (eggsPerYear !== null) stats.push({ label: "Eggs a year", value: String(eggsPerYear) });
  else if (clutchSize !== null) stats.push({ label: "Eggs a clutch", value: clutchSize });
  if (eggWeightGrams !== null) stats.push({ label: "Egg weight", value: `${eggWeightGrams} g` });
  return stats;
}
