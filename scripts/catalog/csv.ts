import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

function parseRecords(filePath: string): string[][] {
  const bytes = readFileSync(filePath);
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(
      filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes,
    );
    return parse(text, {
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
    });
  } catch (cause) {
    throw new Error(
      `${filePath} is not comma-separated UTF-8 with one header row: ${String(cause)}`,
    );
  }
}

/** Reads `columns` of a CSV file, which is gzipped if its name ends in ".gz". */
export function readCsvRows<Column extends string>(
  filePath: string,
  columns: readonly Column[],
): Record<Column, string>[] {
  const [header = [], ...records] = parseRecords(filePath);
  const headerNames = header.map(name => name.trim().toLowerCase());
  const columnIndexes = columns.map(column => {
    const index = headerNames.indexOf(column.toLowerCase());
    if (index === -1) {
      throw new Error(
        `${filePath} has no column "${column}"; its first row is ${JSON.stringify(header)}`,
      );
    }
    return { column, index };
  });
  if (records.length === 0) {
    throw new Error(`${filePath} has no rows after its header`);
  }
  return records.map(record => {
    const cells = columnIndexes.map(({ column, index }) => [
      column,
      (record[index] ?? '').trim(),
    ]);
    return Object.fromEntries(cells);
  });
}

/** An empty cell is a missing value. `cellName` identifies the cell in an error. */
export function parseNumberCell(text: string, cellName: string): number | null {
  if (text === '') {
    return null;
  }
  const value = Number(text);
  if (!Number.isFinite(value) || value < 0) {
    throw new Error(
      `${cellName} must be a non-negative number such as 12.5, got "${text}"`,
    );
  }
  return value;
}
