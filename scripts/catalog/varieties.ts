import type { Variety } from "@/lib/catalog/variety";
import type { Range } from "@/lib/incubation/limits";
import { deriveOffsets } from "./offsets";
import type { Tables } from "./readTables";
import type { BreedRow, SpeciesRow } from "./rowSchemas";
import { getReferencedRow, type Located } from "./table";
import { calculateTaxonId } from "./taxonId";

const TAXONOMY_SOURCE_ID = "avilist";

/** Joins `tables` into varieties in display order. Throws on an unknown reference or a duplicate id. */
export function buildVarieties(tables: Tables): Variety[] {
  for (const profile of tables.profiles.rows.values()) {
    for (const speciesId of profile.publishedFor) getReferencedRow(tables.species, speciesId, profile);
  }

  const groupNames = [...tables.groups.rows.keys()];
  return [
    ...[...tables.species.rows.values()].map((row) => buildSpecies(row, tables)),
    ...[...tables.breeds.rows.values()].map((row) => buildBreed(row, tables)),
  ].sort(
    (left, right) =>
      groupNames.indexOf(left.group) - groupNames.indexOf(right.group) ||
      Number(right.kind === "anyBreed") - Number(left.kind === "anyBreed") ||
      left.commonName.localeCompare(right.commonName, "en"),
  );
}

function buildSpecies(row: Located<SpeciesRow>, tables: Tables): Variety {
  const profile = getReferencedRow(tables.profiles, row.profile, row);
  const [genus = "", species = ""] = row.scientificName.split(" ");
  return {
    id: row.id,
    commonName: row.name,
    aliases: row.aliases,
    group: getReferencedRow(tables.groups, row.group, row).name,
    kind: row.description === null ? "species" : "anyBreed",
    description: row.description,
    order: getReferencedRow(tables.families, row.family, row).order,
    family: row.family,
    genus,
    species,
    clutchSize: formatRange(row.clutchSize),
    eggsPerYear: null,
    eggWeightGrams: row.eggWeightGrams,
    shell: row.shell,
    incTempF: profile.incTempF,
    incTempMinF: profile.incTempRangeF.min,
    incTempMaxF: profile.incTempRangeF.max,
    hatchTempF: profile.hatchTempF,
    hatchTempMinF: profile.hatchTempRangeF.min,
    hatchTempMaxF: profile.hatchTempRangeF.max,
    incRH: profile.incRH,
    incRHMin: profile.incRHRange.min,
    incRHMax: profile.incRHRange.max,
    hatchRH: profile.hatchRH,
    hatchRHMin: profile.hatchRHRange.min,
    hatchRHMax: profile.hatchRHRange.max,
    ...deriveOffsets(row.periodDays, row.shortestPeriodDays),
    periodBasis: row.periodBasis,
    settingsBasis: profile.publishedFor.includes(row.id) ? "species" : "group",
    weightLossTarget: profile.weightLossRange,
    sourceIds: {
      period: resolveSourceIds(row.periodSources, row, tables),
      settings: resolveSourceIds(profile.sources, profile, tables),
      eggs: resolveSourceIds(row.eggSources, row, tables),
      names: resolveSourceIds([TAXONOMY_SOURCE_ID], row, tables),
    },
    externalTaxonId: calculateTaxonId(row.scientificName),
  };
}

function buildBreed(row: Located<BreedRow>, tables: Tables): Variety {
  if (tables.species.rows.has(row.id)) {
    throw new Error(`${row.location}: id "${row.id}" is also in ${tables.species.fileName}`);
  }
  const parent = buildSpecies(applyBreedOverrides(getReferencedRow(tables.species, row.species, row), row), tables);
  const breedSourceIds = resolveSourceIds(row.sources, row, tables);
  const hasEggFigures = row.eggsPerYear !== null || row.eggWeightGrams !== null;
  const inheritsClutchSize = row.eggsPerYear === null;
  return {
    ...parent,
    id: row.id,
    commonName: row.name,
    aliases: row.aliases,
    kind: "breed",
    description: null,
    clutchSize: inheritsClutchSize ? parent.clutchSize : null,
    eggsPerYear: row.eggsPerYear,
    eggWeightGrams: row.eggWeightGrams,
    sourceIds: {
      ...parent.sourceIds,
      eggs: [...(hasEggFigures ? breedSourceIds : []), ...(inheritsClutchSize ? parent.sourceIds.eggs : [])],
      names: [...breedSourceIds, ...parent.sourceIds.names],
    },
  };
}

function applyBreedOverrides(speciesRow: SpeciesRow, breedRow: Located<BreedRow>): Located<SpeciesRow> {
  const { location, shell, scientificName, periodDays, periodSources } = breedRow;
  return {
    ...speciesRow,
    location,
    shell: shell ?? speciesRow.shell,
    scientificName: scientificName ?? speciesRow.scientificName,
    ...(periodDays !== null && { periodDays, shortestPeriodDays: periodDays, periodSources }),
  };
}

function resolveSourceIds(sourceIds: string[], referrer: Located<object>, tables: Tables): string[] {
  return sourceIds.map((sourceId) => getReferencedRow(tables.sources, sourceId, referrer).id);
}

function formatRange({ min, max }: Range): string {
  return min === max ? `${min}` : `${min}–${max}`;
}
