import type { ReactNode } from "react";
import { Switch, View } from "react-native";
import { Row } from "@/components/ui/Row";
import { useTheme } from "@/theme/ThemeProvider";

type SwitchFieldProps = { label: string; description: string; value: boolean; onChange: (value: boolean) => void };

/** A row that toggles as a whole: the native switch alone is smaller than the minimum touch target. */
export function SwitchField({ label, description, value, onChange }: SwitchFieldProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Row
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={description}
      indicator={null}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: "none" }}>
          <Switch
            value={value}
            thumbColor={colors.white}
            trackColor={{ true: colors.primary, false: colors.textSecondary }}
          />
        </View>
      }
    />
  );
}
