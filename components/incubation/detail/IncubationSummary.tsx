import type { ReactNode } from "react";
import { View } from "react-native";
import { Egg } from "@/components/egg/Egg";
import { ProgressArc } from "@/components/incubation/ProgressArc";
import { Text } from "@/components/ui/Text";
import { getShell } from "@/lib/catalog/catalog";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { formatDate } from "@/lib/dates/formatDate";
import { getDayCounter } from "@/lib/incubation/phase";
import { formatRunName } from "@/lib/incubation/runName";
import type { Incubation } from "@/lib/incubation/schema";
import { useTheme } from "@/theme/ThemeProvider";
import { fitsInHeader } from "./DetailHeader";

type IncubationSummaryProps = { incubation: Incubation; today: IsoDate };

export function IncubationSummary({ incubation, today }: IncubationSummaryProps): ReactNode {
  const { tw } = useTheme();
  const { primaryText, secondaryText } = getHeadline(incubation, today);

  return (
    <View style={tw`items-center pt-3 pb-2`}>
      <ProgressArc schedule={incubation} today={today}>
        <Egg shell={getShell(incubation.varietyId)} height={108} />
      </ProgressArc>
      <Text variant="title" role="heading" style={tw`mt-2 text-center`}>
        {primaryText}{" "}
        <Text variant="title" font="semibold" color="textSecondary">
          {secondaryText}
        </Text>
      </Text>
      {!fitsInHeader(incubation.varietyName) && (
        <Text variant="section" style={tw`text-center`}>
          {incubation.varietyName}
        </Text>
      )}
      <Text variant="secondary" color="textSecondary" style={tw`mt-0.5 text-center`}>
        {formatRunName(incubation)} · Set {formatDate(incubation.setDate, today)}
      </Text>
    </View>
  );
}

function getHeadline(incubation: Incubation, today: IsoDate): ReturnType<typeof getDayCounter> {
  if (incubation.status === "active") return getDayCounter(incubation, today);
  if (incubation.eggsHatched === null) return { primaryText: "Archived", secondaryText: "run" };
  return { primaryText: `${incubation.eggsHatched} hatched`, secondaryText: `of ${incubation.eggsSet}` };
}
