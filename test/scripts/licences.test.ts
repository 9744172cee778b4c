import licences from "@/assets/licences.json";
import { readLicences } from "@/scripts/licences/readLicences";

test("assets/licences.json matches the installed dependencies", () => {
  expect(licences).toEqual(readLicences());
});
