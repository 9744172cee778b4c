import type { ReactNode } from "react";
import { View } from "react-native";
import { Overline } from "@/components/ui/Overline";
import { RowGroup } from "@/components/ui/RowGroup";
import { useTheme } from "@/theme/ThemeProvider";

type TitledGroupProps = { title: string; children: ReactNode };

export function TitledGroup({ title, children }: TitledGroupProps): ReactNode {
  const { tw } = useTheme();

  return (
    <View style={tw`gap-2 pt-1.5`}>
      <Overline style={tw`px-4`}>{title}</Overline>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
