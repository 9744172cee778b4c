import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/theme/ThemeProvider";
import { Text } from "./Text";

type TabScreenProps = { title: string; subtitle?: string; actions?: ReactNode; children: ReactNode };

/** The layout of a tab: a large title with its buttons, above the content. */
export function TabScreen({ title, subtitle, actions, children }: TabScreenProps): ReactNode {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[tw`flex-1 bg-background`, { paddingTop: insets.top }]}>
      <View style={tw`min-h-[77px] flex-row items-end gap-2 pt-2.5 pr-4 pb-2.5 pl-5`}>
        <View style={tw`flex-1`}>
          {subtitle !== undefined && (
            <Text variant="secondary" font="semibold" color="textSecondary">
              {subtitle}
            </Text>
          )}
          <Text variant="title" role="heading" allowFontScaling={false}>
            {title}
          </Text>
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}
