import type { ReactNode } from "react";
import { SeasonCalendar } from "@/components/calendar/SeasonCalendar";
import { QueryContent } from "@/components/ui/QueryContent";
import { RoundButton } from "@/components/ui/RoundButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useShareCalendar } from "@/hooks/useFileExports";
import { useActiveIncubations } from "@/hooks/useIncubationQueries";

export function CalendarScreen(): ReactNode {
  const query = useActiveIncubations();
  const { mutate: shareCalendar, isPending: isSharing } = useShareCalendar();

  return (
    <QueryContent query={query}>
      {(runs) => (
        <>
          <ScreenHeader
            title="Calendar"
            right={
              <RoundButton
                icon="share-outline"
                label="Add all to calendar"
                isDisabled={isSharing || runs.length === 0}
                onPress={() => shareCalendar(runs)}
              />
            }
          />
          <SeasonCalendar runs={runs} />
        </>
      )}
    </QueryContent>
  );
}
