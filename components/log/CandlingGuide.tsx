import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import type { CandlingStage } from "@/lib/log/candling";
import { useTheme } from "@/theme/ThemeProvider";
import { CandledEgg } from "./CandledEgg";

const STAGE_TEXTS: Record<CandlingStage, string> = {
  early: "A dark spot with veins spreading from it. A clear egg shows only the yolk's shadow.",
  middle:
    "A dark, moving shape with sharp veins around it. A red ring or murky, veinless contents mean it has stopped.",
  late: "A dark egg with a large air cell and veins along its edge. You may see the chick move.",
};

type CandlingGuideProps = { stage: CandlingStage };

export function CandlingGuide({ stage }: CandlingGuideProps): ReactNode {
  const { tw } = useTheme();

  return (
    <View accessible style={tw`items-center px-3 pb-2`}>
      <CandledEgg stage={stage} />
      <Text variant="section">What to look for</Text>
      <Text variant="secondary" color="textSecondary" style={tw`mt-1 text-center`}>
        {STAGE_TEXTS[stage]}
      </Text>
    </View>
  );
}
