import type { Connection } from "@/lib/database/connection";

export type SpeciesExtra = { commonName: string; photoUrl: string };

export type SpeciesExtras = {
  /** Resolves to null when the extra is unavailable. */
  getSpeciesExtra(externalTaxonId: number): Promise<SpeciesExtra | null>;
};

/** The shipped implementation. It reads the SQLite cache and has no remote source, so it makes no network call. */
export function createCachedSpeciesExtras(connection: Connection): SpeciesExtras {
  return {
    async getSpeciesExtra(externalTaxonId) {
      const [extra] = await connection.runQuery((database) =>
        database.getAllAsync<SpeciesExtra>("SELECT commonName, photoUrl FROM speciesExtras WHERE externalTaxonId = ?", [
          externalTaxonId,
        ]),
      );
      return extra ?? null;
    },
  };
}
