import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Egg } from "./Egg";

export function ClutchIllustration(): ReactNode {
  const { tw } = useTheme();

  return (
    <View aria-hidden style={tw`h-48 w-48 rounded-full bg-primarySubtle`}>
      <View style={[tw`absolute top-[76px] left-0.5`, { transform: [{ rotate: "-14deg" }] }]}>
        <Egg shell="blue" height={92} />
      </View>
      <View style={tw`absolute top-[50px] left-[56px]`}>
        <Egg shell="brown" height={122} />
      </View>
      <View style={[tw`absolute top-[106px] left-[134px]`, { transform: [{ rotate: "14deg" }] }]}>
        <Egg shell="blotched" height={68} />
      </View>
    </View>
  );
}
