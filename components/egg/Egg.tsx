import { useId, type ReactNode } from "react";
import Svg, { ClipPath, Defs, Path, RadialGradient, Stop } from "react-native-svg";
import type { ShellKind } from "@/lib/catalog/variety";
import { SHELL_STYLES, type ShellStyle } from "@/theme/shells";
import { EGG_HEIGHT, EGG_OUTLINE, EGG_WIDTH, MARKING_PATHS } from "./eggShape";

type EggProps = { shell: ShellKind; height: number };

export function Egg({ shell, height }: EggProps): ReactNode {
  const clipId = useId();
  const shadingId = useId();
  const { fill, markings }: ShellStyle = SHELL_STYLES[shell];

  return (
    <Svg width={(height * EGG_WIDTH) / EGG_HEIGHT} height={height} viewBox={`0 0 ${EGG_WIDTH} ${EGG_HEIGHT}`}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={EGG_OUTLINE} />
        </ClipPath>
        <RadialGradient id={shadingId} cx="36%" cy="30%" r="78%">
          <Stop offset={0} stopColor="#FFFFFF" stopOpacity={0.5} />
          <Stop offset={0.5} stopColor="#FFFFFF" stopOpacity={0} />
          <Stop offset={0.51} stopColor="#3A2A15" stopOpacity={0} />
          <Stop offset={1} stopColor="#3A2A15" stopOpacity={0.3} />
        </RadialGradient>
      </Defs>
      <Path d={EGG_OUTLINE} fill={fill} />
      {markings && (
        <Path
          d={MARKING_PATHS[markings.pattern]}
          fill={markings.color}
          fillOpacity={0.75}
          clipPath={`url(#${clipId})`}
        />
      )}
      <Path d={EGG_OUTLINE} fill={`url(#${shadingId})`} />
    </Svg>
  );
}
