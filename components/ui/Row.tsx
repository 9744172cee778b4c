import type { ReactNode } from "react";
import { View, type PressableProps } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Icon, type IconName } from "./Icon";
import { RowLabel, type RowLabelProps } from "./RowLabel";
import { Touchable } from "./Touchable";

type RowProps = RowLabelProps &
  Omit<PressableProps, "onPress" | "style" | "children"> & {
    leading?: ReactNode;
    trailing?: ReactNode;
    /** Whether `trailing` is a full-height control, which needs more padding around it. */
    hasControl?: boolean;
    /** The icon at the end of a pressable row. Pass null for a row that acts without opening anything. */
    indicator?: IconName | null;
    onPress?: () => void;
  };

export function Row(props: RowProps): ReactNode {
  const {
    title,
    subtitle,
    emphasis,
    leading,
    trailing,
    hasControl,
    indicator = "chevron-forward",
    onPress,
    ...pressableProps
  } = props;
  const { tw } = useTheme();
  const rowStyle = tw.style("flex-row items-center gap-3", subtitle || hasControl ? "py-2" : "py-1");
  const content = (
    <>
      {leading}
      <View style={tw`flex-1 flex-row flex-wrap items-center justify-end gap-x-3`}>
        <RowLabel title={title} subtitle={subtitle} emphasis={emphasis} />
        {trailing}
      </View>
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;

  return (
    <Touchable onPress={() => onPress()} style={rowStyle} {...pressableProps}>
      {content}
      {indicator && <Icon name={indicator} size={18} color="textSecondary" />}
    </Touchable>
  );
}
