import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { HeaderButton } from "@/components/ui/HeaderButton";
import { RoundButton } from "@/components/ui/RoundButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { useActionMenu, type MenuAction } from "@/hooks/useActionMenu";
import { useShareCalendar } from "@/hooks/useFileExports";
import { formatRunName } from "@/lib/incubation/runName";
import type { Incubation } from "@/lib/incubation/schema";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { useTheme } from "@/theme/ThemeProvider";

/** The width of Edit and the menu button. A centred title does not shrink to avoid them, so it gets a maximum width. */
const BUTTONS_WIDTH = 108;

type DetailHeaderProps = { incubation: Incubation; actions: MenuAction[] };

export function DetailHeader({ incubation, actions }: DetailHeaderProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useRootNavigation();
  const showActionMenu = useActionMenu();
  const { mutate: shareCalendar, isPending: isSharing } = useShareCalendar();
  const maxTitleWidth = useWindowDimensions().width - 2 * BUTTONS_WIDTH;
  const isActive = incubation.status === "active";

  function handleMorePress(): void {
    const calendarAction = { label: "Add to calendar", onSelect: () => shareCalendar([incubation]) };
    showActionMenu({ title: formatRunName(incubation), actions: isActive ? [calendarAction, ...actions] : actions });
  }

  return (
    <ScreenHeader
      title={incubation.varietyName}
      center={
        <Text
          variant="section"
          role="heading"
          numberOfLines={2}
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={[tw`text-center`, { maxWidth: maxTitleWidth, lineHeight: 20 }]}
        >
          {incubation.varietyName}
        </Text>
      }
      right={
        <View style={tw`flex-row items-center`}>
          {isActive && (
            <HeaderButton
              label="Edit"
              variant="action"
              onPress={() => navigation.navigate("IncubationForm", { incubationId: incubation.id })}
            />
          )}
          <RoundButton
            icon="ellipsis-horizontal"
            label="More actions"
            isDisabled={isSharing}
            onPress={handleMorePress}
          />
        </View>
      }
    />
  );
}
