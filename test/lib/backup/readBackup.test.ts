import { buildIncubation } from "@/dev/scenarios/factories";
import { readBackup } from "@/lib/backup/readBackup";
import { BACKUP_PREFERENCES, createBackupText, createPickedFile } from "../../support/backups";

const run = buildIncubation();
const backupText = createBackupText([run]);

function editBackup(changes) {
  return JSON.stringify({ ...JSON.parse(backupText), ...changes });
}

test.each([
  ["a byte order mark", `\uFEFF${backupText}`],
  ["indentation and CRLF line ends", JSON.stringify(JSON.parse(backupText), null, 2).replaceAll("\n", "\r\n")],
])("reads a backup saved with %s", async (_description, text) => {
  expect(await readBackup(createPickedFile(text))).toEqual({
    ok: true,
    backup: { preferences: BACKUP_PREFERENCES, incubations: [run] },
  });
});

test.each([
  ["an empty file", "", /empty/],
  ["a truncated file", backupText.slice(0, -20), /incomplete/],
  ["a CSV file", "Bird,Run\nChicken,1", /isn't a Pipwell backup/],
  ["another app's JSON", '{"version":1}', /isn't a Pipwell backup/],
  ["a newer version", editBackup({ version: 2 }), /newer Pipwell/],
  ["invalid preferences", editBackup({ preferences: {} }), /settings/],
  ["a missing list", editBackup({ incubations: null }), /list of runs/],
  ["a null record", editBackup({ incubations: [null] }), /record 1/],
  [
    "an invalid value",
    createBackupText([run, buildIncubation({ incTempF: 37.5 })]),
    /“incTempF” isn't valid in record 2/,
  ],
  ["a repeated id", createBackupText([run, run]), /same run twice/],
])("names the cause when it refuses %s", async (_description, text, expectedMessage) => {
  expect(await readBackup(createPickedFile(text))).toEqual({
    ok: false,
    message: expect.stringMatching(expectedMessage),
  });
});

test("refuses a file over 50 MB without reading it", async () => {
  const readText = jest.fn();

  const result = await readBackup({ byteCount: 50_000_001, readText });

  expect(result.message).toMatch(/over 50 MB/);
  expect(readText).not.toHaveBeenCalled();
});
