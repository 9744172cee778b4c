import type { ReactNode } from "react";
import { IncubationContent } from "@/components/incubation/IncubationContent";
import { WeightLossReport } from "@/components/log/WeightLossReport";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconCircle } from "@/components/ui/IconCircle";
import { RoundButton } from "@/components/ui/RoundButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { getWeighings } from "@/lib/log/entries";
import type { ScreenProps } from "@/navigation/routes";

export function WeightLossScreen({ navigation, route }: ScreenProps<"WeightLoss">): ReactNode {
  const { incubationId } = route.params;
  const addButton = (
    <RoundButton
      icon="add"
      color="primary"
      label="Add a weighing"
      onPress={() => navigation.navigate("WeighingForm", { incubationId })}
    />
  );

  return (
    <IncubationContent incubationId={incubationId}>
      {(incubation) => (
        <>
          <ScreenHeader title="Weight loss" right={incubation.status === "active" && addButton} />
          {getWeighings(incubation.log).length > 0 ? (
            <WeightLossReport incubation={incubation} />
          ) : (
            <EmptyState
              illustration={<IconCircle icon="scale" tone="primary" size={72} />}
              title="No weighings"
              message="Tap + and weigh the eggs every few days to see whether the humidity is right."
            />
          )}
        </>
      )}
    </IncubationContent>
  );
}
