import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { useEntranceAnimation } from "@/hooks/useEntranceAnimation";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { getMilestones, type Schedule } from "@/lib/incubation/milestones";
import { getProgress } from "@/lib/incubation/phase";
import { useTheme } from "@/theme/ThemeProvider";
import { STEP_STYLES } from "./stepStyles";

const WIDTH = 188;
const HEIGHT = 176;
const CENTER = WIDTH / 2;
const RADIUS = 85;
/** Clockwise from three o'clock, in radians. The gap is at the bottom. */
const START_ANGLE = (125 * Math.PI) / 180;
const SWEEP_ANGLE = (290 * Math.PI) / 180;
const ARC_LENGTH = RADIUS * SWEEP_ANGLE;

function getArcPoint(fraction: number): { cx: number; cy: number } {
  const angle = START_ANGLE + SWEEP_ANGLE * fraction;
  return { cx: CENTER + RADIUS * Math.cos(angle), cy: CENTER + RADIUS * Math.sin(angle) };
}

const START = getArcPoint(0);
const END = getArcPoint(1);
const ARC_PROPS = {
  d: `M${START.cx} ${START.cy}A${RADIUS} ${RADIUS} 0 1 1 ${END.cx} ${END.cy}`,
  fill: "none",
  strokeWidth: 10,
  strokeLinecap: "round",
} as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type ProgressArcProps = { schedule: Schedule; today: IsoDate; children: ReactNode };

export function ProgressArc({ schedule, today, children }: ProgressArcProps): ReactNode {
  const { tw, colors } = useTheme();
  const progress = getProgress(schedule, today);
  const entrance = useEntranceAnimation();
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH * (1 - progress * entrance.get()) }));

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path {...ARC_PROPS} stroke={colors.border} />
        <AnimatedPath
          {...ARC_PROPS}
          stroke={colors.primary}
          strokeDasharray={[ARC_LENGTH, ARC_LENGTH * 2]}
          animatedProps={animatedProps}
        />
        {getMilestones(schedule, today).map(({ kind, day }) => (
          <Circle
            key={kind}
            {...getArcPoint(day / schedule.periodDays)}
            r={6.5}
            fill={colors[STEP_STYLES[kind].tone]}
            stroke={colors.background}
            strokeWidth={2}
          />
        ))}
      </Svg>
      <View style={tw`absolute inset-0 items-center justify-center pt-2`}>{children}</View>
    </View>
  );
}
