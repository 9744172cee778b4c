import { createCachedSpeciesExtras } from "@/lib/catalog/speciesExtras";
import { openTestConnection } from "../../support/database";

test.each([
  [1001, { commonName: "Red junglefowl", photoUrl: "file:///photo.jpg" }],
  [1002, null],
])("reads taxon %i from the cache as %j", async (externalTaxonId, expected) => {
  const { connection, database } = await openTestConnection();
  await database.execAsync(
    "INSERT INTO speciesExtras VALUES (1001, 'Red junglefowl', 'file:///photo.jpg', '2025-03-01T00:00:00Z')",
  );

  expect(await createCachedSpeciesExtras(connection).getSpeciesExtra(externalTaxonId)).toEqual(expected);
});
