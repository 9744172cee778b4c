import type { ReactNode } from "react";
import { View, type TextInputProps } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Icon } from "./Icon";
import { RoundButton } from "./RoundButton";
import { TextInput } from "./TextInput";

const MAX_QUERY_LENGTH = 80;

type SearchFieldProps = Pick<TextInputProps, "autoFocus" | "onFocus"> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, value, onChangeText, ...props }: SearchFieldProps): ReactNode {
  const { tw } = useTheme();

  return (
    <View style={tw`flex-row items-center gap-2 rounded-full bg-input pl-3.5`}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={tw`flex-1`}
        {...props}
      />
      {value !== "" && (
        <RoundButton icon="close-circle" label="Clear search" color="textSecondary" onPress={() => onChangeText("")} />
      )}
    </View>
  );
}
