import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Text } from "./Text";

type EmptyStateProps = { illustration: ReactNode; title: string; message: string; children?: ReactNode };

/** A centred message in place of content, with its actions as children. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const { tw } = useTheme();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={tw`grow items-center justify-center px-8 pt-8 pb-12`}
    >
      {illustration}
      <Text variant="heading" role="heading" style={tw`mt-5 text-center`}>
        {title}
      </Text>
      <Text color="textSecondary" style={tw`mt-2 max-w-80 text-center`}>
        {message}
      </Text>
      <View style={tw`mt-6 min-w-60 max-w-full gap-2`}>{children}</View>
    </ScrollView>
  );
}
