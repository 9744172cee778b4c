import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui/Icon";
import { TILE_COLORS } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";

export type IconTileProps = { icon: IconName; tileColor: keyof typeof TILE_COLORS };

export function IconTile({ icon, tileColor }: IconTileProps): ReactNode {
  const { tw } = useTheme();

  return (
    <View
      style={[
        tw`h-[30px] w-[30px] items-center justify-center rounded-lg`,
        { backgroundColor: TILE_COLORS[tileColor] },
      ]}
    >
      <Icon name={icon} size={18} color="white" />
    </View>
  );
}
