import { useId, type ReactNode } from "react";
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path, RadialGradient, Stop } from "react-native-svg";
import { EGG_OUTLINE } from "@/components/egg/eggShape";
import type { CandlingStage } from "@/lib/log/candling";

const VEIN_COLOR = "#A8321A";
const AIR_CELL_COLOR = "#FFF1C4";

const MAIN_VEINS =
  "M50 60C48 48 52 38 49 24M50 60C58 52 66 48 72 37M50 60C62 62 72 59 83 66M50 60C57 70 62 80 64 94" +
  "M50 60C43 72 36 78 33 95M50 60C38 63 28 60 17 67M50 60C42 53 33 50 28 38";
const BRANCH_VEINS =
  "M50 40Q56 35 57 27M50 36Q43 32 41 26M64 48Q72 49 79 47M61 50Q62 42 65 33M70 61Q75 68 77 77M59 76Q68 79 73 87" +
  "M56 70Q52 82 53 93M39 76Q30 78 23 86M41 73Q44 85 42 97M31 62Q27 55 20 52M28 62Q24 71 17 77M37 50Q38 42 35 33";

/** The embryo and the air cell both grow from one stage to the next. Coordinates are in the egg's view box. */
const STAGE_SHAPES: Record<
  CandlingStage,
  { embryo: string; embryoColor: string; veinScale: number; airCellTop: number }
> = {
  early: {
    embryo: "M50 52c6-1 9 4 7 9s-2 9-8 9-7-4-4-8c-3-4 0-9 5-10Z",
    embryoColor: "#7A1A10",
    veinScale: 1,
    airCellTop: 112,
  },
  middle: {
    embryo: "M48 30c15-2 27 9 26 25s-5 30-22 31-28-9-26-23c1-7 6-9 6-16s6-16 16-17Z",
    embryoColor: "#57150C",
    veinScale: 1.4,
    airCellTop: 105,
  },
  late: { embryo: "M0 0H100V84C84 92 66 84 50 88S16 94 0 88Z", embryoColor: "#3A110A", veinScale: 1.5, airCellTop: 96 },
};

type CandledEggProps = { stage: CandlingStage };

/** A developing egg lit from its blunt end. */
export function CandledEgg({ stage }: CandledEggProps): ReactNode {
  const glowId = useId();
  const lightId = useId();
  const clipId = useId();
  const { embryo, embryoColor, veinScale, airCellTop } = STAGE_SHAPES[stage];

  return (
    <Svg width={230} height={230} viewBox="-35 -20 170 170">
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.4} stopColor="#F59E0B" stopOpacity={0.3} />
          <Stop offset={1} stopColor="#F59E0B" stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={lightId} cx="50%" cy="85%" r="85%">
          <Stop offset={0} stopColor="#FFE6A0" />
          <Stop offset={0.45} stopColor="#F9A63A" />
          <Stop offset={1} stopColor="#C2531A" />
        </RadialGradient>
        <ClipPath id={clipId}>
          <Path d={EGG_OUTLINE} />
        </ClipPath>
      </Defs>
      <Circle cx={50} cy={65} r={85} fill={`url(#${glowId})`} />
      <Path d={EGG_OUTLINE} fill={`url(#${lightId})`} />
      <G clipPath={`url(#${clipId})`}>
        <G
          transform={`translate(50 60) scale(${veinScale}) translate(-50 -60)`}
          fill="none"
          stroke={VEIN_COLOR}
          strokeLinecap="round"
        >
          <Path d={MAIN_VEINS} strokeWidth={1} />
          <Path d={BRANCH_VEINS} strokeWidth={0.55} />
        </G>
        <Path
          d={embryo}
          fill={embryoColor}
          fillOpacity={0.96}
          stroke={embryoColor}
          strokeOpacity={0.3}
          strokeWidth={4}
        />
        {stage === "early" && <Circle cx={50} cy={57} r={2} fill="#2A0805" />}
        <Ellipse cx={50} cy={airCellTop + 26} rx={58} ry={26} fill={AIR_CELL_COLOR} />
      </G>
    </Svg>
  );
}
