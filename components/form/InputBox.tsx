import { useRef, useState, type ComponentProps, type ReactNode } from "react";
import { Platform, Pressable, type TextInput as NativeTextInput, type StyleProp, type ViewStyle } from "react-native";
import { Text } from "@/components/ui/Text";
import { TextInput } from "@/components/ui/TextInput";
import { useTheme } from "@/theme/ThemeProvider";

type InputBoxProps = Omit<ComponentProps<typeof TextInput>, "onBlur"> & {
  boxStyle: StyleProp<ViewStyle>;
  prefix?: string;
  suffix?: string;
  onBlur: () => void;
};

/** A one-line input in a box. A press anywhere in the box focuses the input. */
export function InputBox({ boxStyle, prefix, suffix, style, onBlur, ...inputProps }: InputBoxProps): ReactNode {
  const { tw } = useTheme();
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  // On Android a right-aligned or centred input captures any drag that starts on it, which stops the screen scrolling.
  const pointerEvents = Platform.OS === "android" && !isFocused ? "box-only" : "auto";

  function handleBlur(): void {
    setIsFocused(false);
    onBlur();
  }

  function renderAffix(text: string | undefined): ReactNode {
    return (
      text !== undefined && (
        <Text color="textSecondary" aria-hidden>
          {text}
        </Text>
      )
    );
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[tw`flex-row items-center`, boxStyle, { pointerEvents }]}
    >
      {renderAffix(prefix)}
      <TextInput
        ref={inputRef}
        // iOS number pads have no return key; with this, React Native adds a Done button above them.
        returnKeyType="done"
        selectTextOnFocus
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[tw`flex-1 text-right`, style]}
        {...inputProps}
      />
      {renderAffix(suffix)}
    </Pressable>
  );
}
