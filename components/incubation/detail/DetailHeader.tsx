import type { ReactNode } from "react";
import { View } from "react-native";
import { HeaderButton } from "@/components/ui/HeaderButton";
import { HeaderTitle } from "@/components/ui/HeaderTitle";
import { RoundButton } from "@/components/ui/RoundButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useActionMenu, type MenuAction } from "@/contexts/ActionMenuContext";
import { useShareCalendar } from "@/hooks/useFileExports";
import { formatRunName } from "@/lib/incubation/runName";
import type { Incubation } from "@/lib/incubation/schema";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { useTheme } from "@/theme/ThemeProvider";

/** The width of Edit and the menu button. */
const BUTTONS_WIDTH = 108;
const MAX_TITLE_LENGTH = 20;

/** IncubationSummary shows a variety name that does not fit. */
export function fitsInHeader(varietyName: string): boolean {
  return varietyName.length <= MAX_TITLE_LENGTH;
}

type DetailHeaderProps = { incubation: Incubation; actions: MenuAction[] };

export function DetailHeader({ incubation, actions }: DetailHeaderProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useRootNavigation();
  const showActionMenu = useActionMenu();
  const { mutate: shareCalendar, isPending: isSharing } = useShareCalendar();
  const isActive = incubation.status === "active";

  function handleMorePress(): void {
    const calendarAction = { label: "Add to calendar (.ics file)", onSelect: () => shareCalendar([incubation]) };
    showActionMenu({ title: formatRunName(incubation), actions: isActive ? [calendarAction, ...actions] : actions });
  }

  return (
    <ScreenHeader
      title={incubation.varietyName}
      center={
        <HeaderTitle sideWidth={BUTTONS_WIDTH}>
          {fitsInHeader(incubation.varietyName) ? incubation.varietyName : `Run ${incubation.runNumber}`}
        </HeaderTitle>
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
