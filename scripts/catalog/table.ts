import Papa from "papaparse";
import type { z } from "zod";

/** `location` is the file name and line number, such as "species.csv row 12". */
export type Located<Row> = Row & { location: string };

/** Rows in file order, keyed by the first column. */
export type Table<Row> = { fileName: string; rows: Map<string, Located<Row>> };

/** Throws on the first row that is malformed, fails `rowSchema` or repeats a key. */
export function parseTable<Row>(fileName: string, csv: string, rowSchema: z.ZodType<Row>): Table<Row> {
  const { data, errors } = Papa.parse<Record<string, string>>(csv.trimEnd(), { header: true, delimiter: "," });
  const rows = new Map<string, Located<Row>>();

  for (const [index, cells] of data.entries()) {
    const location = `${fileName} row ${index + 2}`;
    const [key = ""] = Object.values(cells);

    const syntaxError = errors.find((error) => error.row === index);
    if (syntaxError) throw new Error(`${location}: "${key}": ${syntaxError.message}`);
    if (rows.has(key)) throw new Error(`${location}: duplicate key "${key}"`);

    const result = rowSchema.safeParse(cells);
    if (!result.success) throw new Error(`${location}: ${formatIssues(result.error, cells)}`);
    rows.set(key, { ...result.data, location });
  }
  return { fileName, rows };
}

/** Returns the row of `table` that `referrer` names by `key`. Throws when there is none. */
export function getReferencedRow<Row>(table: Table<Row>, key: string, referrer: Located<object>): Located<Row> {
  const row = table.rows.get(key);
  if (!row) throw new Error(`${referrer.location}: "${key}" is not in ${table.fileName}`);
  return row;
}

function formatIssues(error: z.ZodError, cells: Record<string, string>): string {
  return error.issues
    .map(({ path: [column], message }) =>
      typeof column === "string" ? `${column} is "${cells[column]}"; ${message}` : message,
    )
    .join(", ");
}
