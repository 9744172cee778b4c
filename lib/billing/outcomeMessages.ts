import type { UpgradeOutcome } from "./entitlement";

export type OutcomeMessage = { type: "success" | "info" | "error"; text: string };

/** Returns what to tell the keeper about `outcome`, or null after they cancelled. */
export function getOutcomeMessage(outcome: UpgradeOutcome): OutcomeMessage | null {
  switch (outcome.status) {
    case "purchased":
      return { type: "success", text: "Unlimited incubations unlocked" };
    case "alreadyOwned":
      return { type: "success", text: "You already own the upgrade, so it's unlocked at no charge." };
    case "restored":
      return { type: "success", text: "Purchase restored" };
    case "nothingToRestore":
      return {
        type: "info",
        text: "No purchase was found. Check that you're signed in to the store account you bought it with.",
      };
    case "pending":
      return {
        type: "info",
        text: "Your purchase is waiting for approval. Pipwell unlocks as soon as it goes through.",
      };
    case "unreachable":
      return { type: "error", text: "Couldn't reach the store. Check your connection and try again." };
    case "failed":
      return { type: "error", text: outcome.message };
    case "cancelled":
      return null;
  }
}
