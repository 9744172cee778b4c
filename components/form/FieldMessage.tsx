import { use, useEffect, useRef, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/theme/ThemeProvider";
import { ErrorViewsContext } from "./FormScrollView";

/** `error` blocks saving and takes precedence; `warning` is advice. */
export type FieldMessageProps = { error?: string; warning?: string };

export function FieldMessage({ error, warning }: FieldMessageProps): ReactNode {
  const { tw } = useTheme();
  const errorViews = use(ErrorViewsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!error || !view) return;
    AccessibilityInfo.announceForAccessibility(error);
    errorViews?.add(view);
    return () => {
      errorViews?.delete(view);
    };
  }, [error, errorViews]);

  if (!error && !warning) return null;

  const color = error ? "error" : "warning";
  return (
    <View ref={viewRef} accessible role={error ? "alert" : undefined} style={tw`flex-row gap-1.5 pb-2.5`}>
      <View style={tw`pt-0.5`}>
        <Icon name={error ? "alert-circle" : "warning"} size={15} color={color} />
      </View>
      <Text variant="secondary" color={color} style={tw`flex-1`}>
        {error ?? warning}
      </Text>
    </View>
  );
}
