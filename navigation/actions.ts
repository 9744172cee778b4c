import { CommonActions, type NavigationAction, type NavigationState } from "@react-navigation/native";

/**
 * Returns an action that shows a run directly above the tabs. It closes every other screen, because iOS presents a
 * screen that is pushed above a modal as another modal, without a back button.
 */
export function createShowIncubationAction(rootState: NavigationState, incubationId: string): NavigationAction {
  const detailRoute = { key: `IncubationDetail-${incubationId}`, name: "IncubationDetail", params: { incubationId } };
  return CommonActions.reset({ ...rootState, index: 1, routes: [...rootState.routes.slice(0, 1), detailRoute] });
}
