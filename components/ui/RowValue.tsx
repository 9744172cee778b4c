import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Text } from "./Text";

type RowValueProps = { value: string; detail?: string };

/** A figure at the end of a row, above a line of detail. */
export function RowValue({ value, detail }: RowValueProps): ReactNode {
  const { tw } = useTheme();

  return (
    <View style={tw`items-end`}>
      <Text font="semibold" isTabular>
        {value}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}
