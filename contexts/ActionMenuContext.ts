import { createContext } from "react";
import { useRequiredContext } from "./useRequiredContext";

export type MenuAction = { label: string; isDestructive?: boolean; onSelect: () => void };
export type ActionMenu = { title?: string; message?: string; actions: MenuAction[]; cancelLabel?: string };

export const ActionMenuContext = createContext<((menu: ActionMenu) => void) | null>(null);

/** Returns a function that shows an action sheet, with a cancel option after the menu's actions. */
export function useActionMenu(): (menu: ActionMenu) => void {
  return useRequiredContext(ActionMenuContext, "ActionMenuContext");
}
