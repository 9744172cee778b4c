import type { SpeciesExtras } from "@/lib/catalog/speciesExtras";
import type { OutcomeStore } from "./outcomes";

const TIMEOUT_MS = 10_000;
const PHOTO_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 160 90"><path fill="#CFE6EE" d="M0 0h160v90H0z"/>' +
  '<circle cx="124" cy="24" r="10" fill="#FBBF4D"/><path fill="#5FA886" d="M0 70Q40 30 90 62T160 56V90H0z"/></svg>';

export function createFakeSpeciesExtras(outcomes: OutcomeStore): SpeciesExtras {
  return {
    async getSpeciesExtra() {
      const { speciesExtra } = outcomes.getState();
      if (speciesExtra === "unavailable") return null;
      if (speciesExtra === "found")
        return { commonName: "Red junglefowl", photoUrl: `data:image/svg+xml;base64,${btoa(PHOTO_SVG)}` };
      if (speciesExtra === "timeout") await new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS));
      throw new Error(`Simulated failure: ${speciesExtra}`);
    },
  };
}
