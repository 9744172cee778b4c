import type { ReactNode } from "react";
import { ErrorState } from "@/components/ui/ErrorState";
import { FreshQueryContent } from "@/components/ui/FreshQueryContent";
import { useIncubation } from "@/hooks/useIncubationQueries";
import type { Incubation } from "@/lib/incubation/schema";

type IncubationContentProps = { incubationId: string; children: (incubation: Incubation) => ReactNode };

/** Loads one run and renders `children` with it, or its loading, error or deleted state. */
export function IncubationContent({ incubationId, children }: IncubationContentProps): ReactNode {
  const query = useIncubation(incubationId);

  return (
    <FreshQueryContent query={query}>
      {(incubation) =>
        incubation ? (
          children(incubation)
        ) : (
          <ErrorState title="This run was deleted" message="Go back to see your other runs." />
        )
      }
    </FreshQueryContent>
  );
}
