import type { ReactNode } from "react";
import { VarietyList } from "@/components/catalog/VarietyList";
import { TabScreen } from "@/components/ui/TabScreen";
import { getVarieties } from "@/lib/catalog/catalog";
import { useRootNavigation } from "@/navigation/useRootNavigation";

export function CatalogScreen(): ReactNode {
  const navigation = useRootNavigation();

  return (
    <TabScreen title="Catalog" subtitle={`${getVarieties().length.toLocaleString()} birds · Works offline`}>
      <VarietyList onSelect={(varietyId) => navigation.navigate("VarietyDetail", { varietyId })} />
    </TabScreen>
  );
}
