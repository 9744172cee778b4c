import { createHash } from "node:crypto";

/** The widest value that `Buffer.readUIntBE` reads; it is a safe integer. */
const BYTE_COUNT = 6;

/** Returns the first 48 bits of the SHA-256 digest of `scientificName`. */
export function calculateTaxonId(scientificName: string): number {
  return createHash("sha256").update(scientificName).digest().readUIntBE(0, BYTE_COUNT);
}
