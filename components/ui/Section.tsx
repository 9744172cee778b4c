import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Text } from "./Text";

type SectionProps = {
  title: string;
  action?: ReactNode;
  /** Whether `action` is a full-height control, which needs a margin around it. */
  hasControl?: boolean;
  children: ReactNode;
};

export function Section({ title, action, hasControl, children }: SectionProps): ReactNode {
  const { tw } = useTheme();

  return (
    <View>
      <View style={tw.style("min-h-11 flex-row items-center justify-between gap-3 pl-1", hasControl && "my-2")}>
        <Text variant="section" role="heading" style={tw`shrink`}>
          {title}
        </Text>
        {action}
      </View>
      <View style={tw`gap-3`}>{children}</View>
    </View>
  );
}
