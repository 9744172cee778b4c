import { createContext } from "react";
import type { Connection } from "@/lib/database/connection";
import { useRequiredContext } from "./useRequiredContext";

export const ConnectionContext = createContext<Connection | null>(null);

export function useConnection(): Connection {
  return useRequiredContext(ConnectionContext, "ConnectionContext");
}
