import type { ReactNode } from "react";
import { View } from "react-native";
import { getShell } from "@/lib/catalog/catalog";
import { getTileColor } from "@/theme/shells";
import { useTheme } from "@/theme/ThemeProvider";
import { Egg } from "./Egg";

type EggTileProps = { varietyId: string; size?: number };

export function EggTile({ varietyId, size = 44 }: EggTileProps): ReactNode {
  const { tw, scheme } = useTheme();
  const shell = getShell(varietyId);

  return (
    <View
      style={[
        tw`items-center justify-center rounded-[14px]`,
        { width: size, height: size, backgroundColor: getTileColor(shell, scheme) },
      ]}
    >
      <Egg shell={shell} height={size * 0.64} />
    </View>
  );
}
