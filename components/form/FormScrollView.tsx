import { createContext, useEffect, useRef, useState, type ReactNode } from "react";
import type { View } from "react-native";
import { KeyboardController, type KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { ScrollScreen } from "@/components/ui/ScrollScreen";

/** The space above an error message after scrolling, which keeps the message's field visible. */
const FIELD_CLEARANCE = 140;

/** The error messages that are on screen. FieldMessage adds itself to the set. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

type FormScrollViewProps = { submitCount: number; children: ReactNode };

/** Scrolls to the topmost error message each time `submitCount` changes. */
export function FormScrollView({ submitCount, children }: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  useEffect(() => {
    const frameId = requestAnimationFrame(async () => {
      const content = contentRef.current;
      if (!content || errorViews.size === 0) return;
      // The scroll view adjusts its own offset until the keyboard is hidden.
      await KeyboardController.dismiss();
      const offsets = await Promise.all([...errorViews].map((view) => measureTopOffset(view, content)));
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - FIELD_CLEARANCE) });
    });
    return () => cancelAnimationFrame(frameId);
  }, [submitCount, errorViews]);

  return (
    <ErrorViewsContext value={errorViews}>
      <ScrollScreen scrollRef={scrollRef} contentRef={contentRef}>
        {children}
      </ScrollScreen>
    </ErrorViewsContext>
  );
}

function measureTopOffset(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}
