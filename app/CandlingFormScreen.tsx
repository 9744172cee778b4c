import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { IncubationContent } from "@/components/incubation/IncubationContent";
import { CandlingForm } from "@/components/log/CandlingForm";
import type { ScreenProps } from "@/navigation/routes";
import { ThemeProvider } from "@/theme/ThemeProvider";

/** Always dark, because candling is done in a dark room. */
export function CandlingFormScreen({ route: { params } }: ScreenProps<"CandlingForm">): ReactNode {
  return (
    <ThemeProvider scheme="dark">
      <StatusBar style="light" />
      <IncubationContent incubationId={params.incubationId}>
        {(incubation) => <CandlingForm incubation={incubation} entry={params.entry} />}
      </IncubationContent>
    </ThemeProvider>
  );
}
