import type { ReactNode } from "react";
import { IncubationRow } from "@/components/incubation/IncubationRow";
import { RowValue } from "@/components/ui/RowValue";
import { SwipeActions } from "@/components/ui/SwipeActions";
import { useActionMenu, type MenuAction } from "@/contexts/ActionMenuContext";
import { calculateRates, formatPercentage } from "@/lib/incubation/rates";
import { formatRunName } from "@/lib/incubation/runName";
import type { Incubation } from "@/lib/incubation/schema";
import { useRootNavigation } from "@/navigation/useRootNavigation";

type ArchivedRunRowProps = { incubation: Incubation; actions: MenuAction[] };

/** A press opens the run. `actions` are offered by a swipe, a long press and the screen reader's action menu. */
export function ArchivedRunRow({ incubation, actions }: ArchivedRunRowProps): ReactNode {
  const navigation = useRootNavigation();
  const showActionMenu = useActionMenu();
  const { id, eggsSet, eggsHatched } = incubation;

  return (
    <SwipeActions itemId={id} actions={actions}>
      {(isSwipedOpen) => (
        <IncubationRow
          incubation={incubation}
          referenceDate={incubation.setDate}
          trailing={
            <RowValue
              value={formatPercentage(calculateRates(incubation).hatchOfSet)}
              detail={eggsHatched === null ? `${eggsSet} set` : `${eggsHatched} of ${eggsSet}`}
            />
          }
          indicator={null}
          onPress={() => !isSwipedOpen && navigation.navigate("IncubationDetail", { incubationId: id })}
          onLongPress={() => showActionMenu({ title: formatRunName(incubation), actions })}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onSelect()
          }
        />
      )}
    </SwipeActions>
  );
}
