/** Covers both clock-change directions, a change at midnight, a fractional offset and both sides of the date line. */
export const TIME_ZONES = [
  "UTC",
  "America/New_York",
  "America/Santiago",
  "Europe/Berlin",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];

/** Changes the process's time zone until the end of the current test. */
export function setTimeZone(name: string) {
  globalThis.setTimeZone(name);
}
