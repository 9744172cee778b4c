import { z } from "zod";
import { SHELL_KINDS } from "@/lib/catalog/variety";
import { DAY_LIMITS, HUMIDITY_LIMITS, isInRange, type Range, TEMPERATURE_LIMITS_F } from "@/lib/incubation/limits";

const textCell = z.string().trim().min(1, "expected a value");
const idCell = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "expected a kebab-case id");
const scientificNameCell = z.string().regex(/^[A-Z][a-z]+ [a-z]+$/, "expected a binomial name");
const listCell = z.string().transform((cell) => (cell === "" ? [] : cell.split(";")));
const requiredListCell = textCell.pipe(listCell);
const numberCell = z
  .string()
  .regex(/^\d+(\.\d+)?$/, "expected a number")
  .transform(Number);
const integerCell = numberCell.pipe(z.int("expected an integer"));
const rangeCell = z
  .string()
  .regex(/^\d+(\.\d+)?(-\d+(\.\d+)?)?$/, "expected a number or min-max")
  .transform(parseRange)
  .refine(({ min, max }) => min <= max, "expected min <= max");
const integerRangeCell = z
  .string()
  .regex(/^[\d-]+$/, "expected an integer or min-max")
  .pipe(rangeCell);
const temperatureCell = numberCell.pipe(createLimitsSchema(TEMPERATURE_LIMITS_F));
const humidityCell = integerCell.pipe(createLimitsSchema(HUMIDITY_LIMITS));
const dayCell = integerCell.pipe(createLimitsSchema(DAY_LIMITS));

const RANGE_COLUMNS = [
  ["incTempF", "incTempRangeF"],
  ["incRH", "incRHRange"],
  ["hatchTempF", "hatchTempRangeF"],
  ["hatchRH", "hatchRHRange"],
] as const;

export const groupRowSchema = z.strictObject({ name: textCell });

export const familyRowSchema = z.strictObject({ name: textCell, order: textCell });

export const sourceRowSchema = z.strictObject({
  id: idCell,
  citation: textCell,
  url: allowEmpty(z.url()),
  licence: allowEmpty(textCell),
});

export const profileRowSchema = z
  .strictObject({
    id: idCell,
    incTempF: temperatureCell,
    incTempRangeF: rangeCell,
    incRH: humidityCell,
    incRHRange: integerRangeCell,
    hatchTempF: temperatureCell,
    hatchTempRangeF: rangeCell,
    hatchRH: humidityCell,
    hatchRHRange: integerRangeCell,
    weightLossRange: rangeCell,
    sources: requiredListCell,
    /** Ids of the species that `sources` name. For any other species the settings are those of its group. */
    publishedFor: listCell,
  })
  .superRefine((row, context) => {
    for (const [valueColumn, rangeColumn] of RANGE_COLUMNS) {
      if (isInRange(row[valueColumn], row[rangeColumn])) continue;
      context.addIssue({ code: "custom", path: [valueColumn], message: `expected a value in ${rangeColumn}` });
    }
  });

export const speciesRowSchema = z
  .strictObject({
    id: idCell,
    name: textCell,
    aliases: listCell,
    description: allowEmpty(textCell),
    group: textCell,
    family: textCell,
    scientificName: scientificNameCell,
    profile: idCell,
    periodDays: dayCell,
    shortestPeriodDays: dayCell,
    periodBasis: z.enum(["keeper", "wildNest"]),
    periodSources: requiredListCell,
    clutchSize: integerRangeCell,
    eggWeightGrams: allowEmpty(numberCell),
    eggSources: requiredListCell,
    shell: z.enum(SHELL_KINDS),
  })
  .refine((row) => row.shortestPeriodDays <= row.periodDays, {
    path: ["shortestPeriodDays"],
    error: "expected at most periodDays",
  });

/** An empty `shell`, `scientificName` or `periodDays` is inherited from the row that `species` names. */
export const breedRowSchema = z
  .strictObject({
    id: idCell,
    name: textCell,
    aliases: listCell,
    species: idCell,
    eggsPerYear: allowEmpty(integerCell),
    eggWeightGrams: allowEmpty(numberCell),
    shell: allowEmpty(z.enum(SHELL_KINDS)),
    sources: requiredListCell,
    scientificName: allowEmpty(scientificNameCell),
    periodDays: allowEmpty(dayCell),
    periodSources: listCell,
  })
  .refine((row) => row.periodDays === null || row.periodSources.length > 0, {
    path: ["periodSources"],
    error: "expected a value when periodDays is set",
  });

export type ProfileRow = z.infer<typeof profileRowSchema>;
export type SpeciesRow = z.infer<typeof speciesRowSchema>;
export type BreedRow = z.infer<typeof breedRowSchema>;

/** Returns a schema that parses an empty cell as null and any other cell with `schema`. */
function allowEmpty<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return z.preprocess((cell) => (cell === "" ? null : cell), schema.nullable());
}

function createLimitsSchema({ min, max }: Range): z.ZodNumber {
  const message = `expected ${min} to ${max}`;
  return z.number().min(min, message).max(max, message);
}

function parseRange(cell: string): Range {
  const [min, max = min] = cell.split("-");
  return { min: Number(min), max: Number(max) };
}
