import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/theme/ThemeProvider";
import { IconTile, type IconTileProps } from "./IconTile";

type TileRowProps = IconTileProps & {
  title: string;
  subtitle?: string;
  value?: string;
  isBusy?: boolean;
  onPress: () => void;
};

export function TileRow({ icon, tileColor, value, isBusy, ...rowProps }: TileRowProps): ReactNode {
  const { colors } = useTheme();
  const valueText = value !== undefined && <Text color="textSecondary">{value}</Text>;

  return (
    <Row
      {...rowProps}
      leading={<IconTile icon={icon} tileColor={tileColor} />}
      trailing={isBusy ? <ActivityIndicator color={colors.primary} aria-hidden /> : valueText}
      disabled={isBusy}
      aria-busy={isBusy}
    />
  );
}
