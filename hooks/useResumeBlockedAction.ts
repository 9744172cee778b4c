import { StackActions } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import type { BlockedAction } from "@/navigation/routes";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { useUnarchiveIncubation } from "./useIncubationMutations";

/** Closes Upgrade and continues `blockedAction` as soon as `isUnlocked` is true. */
export function useResumeBlockedAction(blockedAction: BlockedAction | undefined, isUnlocked: boolean): void {
  const navigation = useRootNavigation();
  const { mutate: unarchiveIncubation } = useUnarchiveIncubation();

  const resumeAction = useEffectEvent((action: BlockedAction) => {
    if (action.type === "create")
      return navigation.dispatch(StackActions.replace("IncubationForm", { template: action.template }));
    if (action.type === "unarchive") unarchiveIncubation(action.incubationId);
    navigation.goBack();
  });

  useEffect(() => {
    if (isUnlocked && blockedAction) resumeAction(blockedAction);
  }, [isUnlocked, blockedAction]);
}
