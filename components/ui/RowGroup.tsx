import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Card } from "./Card";

type RowGroupProps = { children: ReactNode };

/** A card that draws a divider between its children. */
export function RowGroup({ children }: RowGroupProps): ReactNode {
  const { tw } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={tw`py-0`}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && tw`border-t border-border`}>
          {row}
        </View>
      ))}
    </Card>
  );
}
