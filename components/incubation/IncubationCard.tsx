import type { ReactNode } from "react";
import { View } from "react-native";
import { EggTile } from "@/components/egg/EggTile";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useFontScale } from "@/hooks/useFontScale";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { getDayCounter, getPhase } from "@/lib/incubation/phase";
import { formatRunName } from "@/lib/incubation/runName";
import type { Incubation } from "@/lib/incubation/schema";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { useTheme } from "@/theme/ThemeProvider";
import { MethodIcon } from "./MethodIcon";
import { NextStepRow } from "./NextStepRow";
import { ProgressBar } from "./ProgressBar";

const MIN_NAME_WIDTH = 96;
/** A longer incubator name gets a line of its own, across the card. */
const MAX_INLINE_NAME_LENGTH = 18;

type IncubationCardProps = { incubation: Incubation; today: IsoDate; onFinish: (incubationId: string) => void };

export function IncubationCard({ incubation, today, onFinish }: IncubationCardProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useRootNavigation();
  const minWidth = MIN_NAME_WIDTH * useFontScale();
  const dayCounter = getDayCounter(incubation, today);
  const isReadyToArchive = getPhase(incubation, today) === "readyToArchive";
  const hasLongName = incubation.incubatorName.length > MAX_INLINE_NAME_LENGTH;

  const runName = (
    <View style={tw`flex-row items-center gap-1`}>
      <MethodIcon method={incubation.method} />
      <Text variant="secondary" color="textSecondary" style={tw`flex-1`}>
        {formatRunName(incubation)}
      </Text>
    </View>
  );

  return (
    <Card style={tw`mb-3 px-0 py-0`}>
      <Touchable
        onPress={() => navigation.navigate("IncubationDetail", { incubationId: incubation.id })}
        style={tw`gap-3.5 p-4`}
      >
        <View style={tw`flex-row flex-wrap items-center justify-end gap-x-3`}>
          <EggTile varietyId={incubation.varietyId} size={52} />
          <View style={[tw`flex-1 gap-0.5`, { minWidth }]}>
            <Text variant="section">{incubation.varietyName}</Text>
            {!hasLongName && runName}
          </View>
          <View style={tw`items-end`}>
            <Text variant="figure">{dayCounter.primaryText}</Text>
            <Text variant="secondary" color="textSecondary">
              {dayCounter.secondaryText}
            </Text>
          </View>
        </View>
        {hasLongName && runName}
        <ProgressBar schedule={incubation} today={today} />
        {!isReadyToArchive && <NextStepRow incubation={incubation} today={today} />}
      </Touchable>
      {isReadyToArchive && (
        <Button
          variant="subtle"
          icon="archive"
          label="Finish and archive?"
          onPress={() => onFinish(incubation.id)}
          style={tw`mx-4 mb-4`}
        />
      )}
    </Card>
  );
}
