import type { Range } from "@/lib/incubation/limits";
import type { Offsets, Targets } from "@/lib/incubation/schema";

export const SHELL_KINDS = [
  "white",
  "cream",
  "brown",
  "darkBrown",
  "blue",
  "paleGreen",
  "olive",
  "darkGreen",
  "speckled",
  "blotched",
] as const;

export type ShellKind = (typeof SHELL_KINDS)[number];

export type Variety = Targets &
  Offsets & {
    /** Stored in incubations, so never reused. */
    id: string;
    commonName: string;
    aliases: string[];
    group: string;
    /** "anyBreed" is the generic entry of a domestic bird. */
    kind: "anyBreed" | "breed" | "species";
    /** Shown under the name in lists in place of `group`, such as "Any breed but Muscovy". */
    description: string | null;
    order: string;
    family: string;
    genus: string;
    species: string;
    clutchSize: string | null;
    eggsPerYear: number | null;
    eggWeightGrams: number | null;
    shell: ShellKind;
    incTempMinF: number;
    incTempMaxF: number;
    hatchTempMinF: number;
    hatchTempMaxF: number;
    incRHMin: number;
    incRHMax: number;
    hatchRHMin: number;
    hatchRHMax: number;
    /** Whether `periodDays` was published for kept birds or observed at wild nests. */
    periodBasis: "keeper" | "wildNest";
    /** Whether the temperatures and humidities were published for this species or for its group. */
    settingsBasis: "species" | "group";
    /** Percentage of the starting weight that an egg should have lost by hatch day. */
    weightLossTarget: Range;
    /** `names` credits the taxonomy and, for a breed, the list that names it. */
    sourceIds: { period: string[]; settings: string[]; eggs: string[]; names: string[] };
    externalTaxonId: number | null;
  };

export type CatalogSource = { id: string; citation: string; url: string | null; licence: string | null };
