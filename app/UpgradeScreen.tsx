import type { ReactNode } from "react";
import { View } from "react-native";
import { ClutchIllustration } from "@/components/egg/ClutchIllustration";
import { Button } from "@/components/ui/Button";
import { IconCircle } from "@/components/ui/IconCircle";
import { RoundButton } from "@/components/ui/RoundButton";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Text } from "@/components/ui/Text";
import { PurchaseControls } from "@/components/upgrade/PurchaseControls";
import { useIsUnlocked } from "@/hooks/useEntitlement";
import { useResumeBlockedAction } from "@/hooks/useResumeBlockedAction";
import type { ScreenProps } from "@/navigation/routes";
import { useTheme } from "@/theme/ThemeProvider";

const BENEFITS = [
  { icon: "infinite", title: "Unlimited incubations", subtitle: "Every incubator and broody bird at once" },
  { icon: "calendar", title: "Staggered hatches", subtitle: "All due dates on one calendar" },
  { icon: "heart", title: "Pay once", subtitle: "No subscription, no account, no ads" },
] as const;

export function UpgradeScreen({ navigation, route }: ScreenProps<"Upgrade">): ReactNode {
  const { tw } = useTheme();
  const isUnlocked = useIsUnlocked();
  useResumeBlockedAction(route.params.blockedAction, isUnlocked);

  return (
    <ScrollScreen>
      <ScreenHeader title="" right={<RoundButton icon="close" label="Close" onPress={navigation.goBack} />} />
      <View style={tw`items-center gap-2 pb-2`}>
        <ClutchIllustration />
        <Text variant="title" role="heading" style={tw`mt-3 text-center`}>
          {isUnlocked ? "You're unlocked" : "Room for every clutch"}
        </Text>
        <Text color="textSecondary" style={tw`text-center`}>
          {isUnlocked ? "Thank you for supporting Pipwell." : "The free version tracks one incubation at a time."}
        </Text>
      </View>
      <RowGroup>
        {BENEFITS.map(({ icon, title, subtitle }) => (
          <Row
            key={title}
            title={title}
            subtitle={subtitle}
            emphasis="strong"
            leading={<IconCircle icon={icon} tone="primary" size={40} />}
          />
        ))}
      </RowGroup>
      {isUnlocked ? <Button label="Done" onPress={navigation.goBack} style={tw`mt-2`} /> : <PurchaseControls />}
    </ScrollScreen>
  );
}
