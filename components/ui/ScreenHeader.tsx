import { useLayoutEffect, type ReactNode } from "react";
import { useRootNavigation } from "@/navigation/useRootNavigation";

type ScreenHeaderProps = {
  title: string;
  backgroundColor?: string;
  center?: ReactNode;
  left?: ReactNode;
  right?: ReactNode;
};

/** Sets the title and the buttons of the current screen's native header. Renders nothing itself. */
export function ScreenHeader({ title, backgroundColor, center, left, right }: ScreenHeaderProps): ReactNode {
  const navigation = useRootNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({ title, headerRight: right ? () => right : undefined });
    if (left) navigation.setOptions({ headerLeft: () => left });
    if (backgroundColor) navigation.setOptions({ headerStyle: { backgroundColor } });
    if (center) navigation.setOptions({ headerTitle: () => center });
  }, [navigation, title, backgroundColor, center, left, right]);

  return null;
}
