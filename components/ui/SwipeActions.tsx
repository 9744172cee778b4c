import { useEffect, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import type { MenuAction } from "@/contexts/ActionMenuContext";
import { useTheme } from "@/theme/ThemeProvider";
import { COMPACT_MAX_FONT_SCALE } from "@/theme/typography";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type SwipeActionsProps = { itemId: string; actions: MenuAction[]; children: (isOpen: boolean) => ReactNode };

/** Reveals `actions` when a row of a GroupedList is swiped to the left. */
export function SwipeActions({ itemId, actions, children }: SwipeActionsProps): ReactNode {
  const { tw } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const isOpen = openItemId === itemId;

  // The list recycles this row for other items. Resetting it is much cheaper than mounting it again.
  if (openItemId !== null && !isOpen) setOpenItemId(null);
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  function renderActions(_progress: unknown, _translation: unknown, swipeable: SwipeableMethods): ReactNode {
    return (
      <View aria-hidden={!isOpen} style={tw`flex-row gap-px`}>
        {actions.map(({ label, isDestructive, onSelect }) => (
          <Touchable
            key={label}
            onPress={() => {
              swipeable.close();
              onSelect();
            }}
            style={tw.style("justify-center px-3.5", isDestructive ? "bg-errorSubtle" : "bg-primarySubtle")}
          >
            <Text
              variant="secondary"
              font="semibold"
              color={isDestructive ? "error" : "primary"}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderActions}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setOpenItemId(itemId)}
      onSwipeableWillClose={() => setOpenItemId(null)}
      containerStyle={tw`-mx-4`}
      childrenContainerStyle={tw`bg-surface px-4`}
    >
      {children(isOpen)}
    </Swipeable>
  );
}
