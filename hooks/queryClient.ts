import { QueryClient } from "@tanstack/react-query";

export const queryKeys = {
  connection: ["connection"],
  /** The prefix of every query that reads the incubations table. */
  incubations: ["incubations"],
  activeIncubations: ["incubations", "active"],
  archivedIncubations: ["incubations", "archived"],
  incubationById: ["incubations", "byId"],
  usageHistory: ["incubations", "usageHistory"],
  entitlement: ["entitlement"],
  product: ["product"],
  speciesExtra: ["speciesExtra"],
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local: no query pauses offline, and a result is current until a mutation invalidates it.
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always" },
    },
  });
}
