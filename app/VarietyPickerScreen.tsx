import type { ReactNode } from "react";
import { VarietyList } from "@/components/catalog/VarietyList";
import type { ScreenProps } from "@/navigation/routes";

export function VarietyPickerScreen({ navigation }: ScreenProps<"VarietyPicker">): ReactNode {
  return (
    <VarietyList
      onSelect={(varietyId) => navigation.popTo("IncubationForm", { template: { varietyId } }, { merge: true })}
    />
  );
}
