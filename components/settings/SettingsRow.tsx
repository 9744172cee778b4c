import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/theme/ThemeProvider";
import { SettingsIcon, type SettingsIconProps } from "./SettingsIcon";

type SettingsRowProps = SettingsIconProps & {
  title: string;
  subtitle?: string;
  value?: string;
  isBusy?: boolean;
  onPress: () => void;
};

export function SettingsRow({ icon, tileColor, value, isBusy, ...rowProps }: SettingsRowProps): ReactNode {
  const { colors } = useTheme();
  const valueText = value !== undefined && <Text color="textSecondary">{value}</Text>;

  return (
    <Row
      {...rowProps}
      leading={<SettingsIcon icon={icon} tileColor={tileColor} />}
      trailing={isBusy ? <ActivityIndicator color={colors.primary} aria-hidden /> : valueText}
      disabled={isBusy}
      aria-busy={isBusy}
    />
  );
}
