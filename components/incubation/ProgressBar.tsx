import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useEntranceAnimation } from "@/hooks/useEntranceAnimation";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { MILESTONE_KINDS, OFFSET_FIELD_BY_KIND, type Schedule } from "@/lib/incubation/milestones";
import { getProgress } from "@/lib/incubation/phase";
import { useTheme } from "@/theme/ThemeProvider";
import { STEP_STYLES } from "./stepStyles";

type ProgressBarProps = { schedule: Schedule; today: IsoDate };

/** The elapsed part of a run, with a dot for each milestone. The card's text states the same for screen readers. */
export function ProgressBar({ schedule, today }: ProgressBarProps): ReactNode {
  const { tw } = useTheme();
  const progress = getProgress(schedule, today);
  const entrance = useEntranceAnimation();
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress * entrance.get() * 100}%` }));

  return (
    <View aria-hidden style={tw`h-2 rounded-full bg-input`}>
      <Animated.View style={[tw`absolute h-2 rounded-full bg-primary`, fillStyle]} />
      <View style={tw`mr-2.5`}>
        {MILESTONE_KINDS.map((kind) => (
          <View
            key={kind}
            style={[
              tw.style(
                "absolute -top-0.5 h-3 w-3 rounded-full border-2 border-surface",
                `bg-${STEP_STYLES[kind].tone}`,
              ),
              { left: `${(schedule[OFFSET_FIELD_BY_KIND[kind]] / schedule.periodDays) * 100}%` },
            ]}
          />
        ))}
      </View>
    </View>
  );
}
