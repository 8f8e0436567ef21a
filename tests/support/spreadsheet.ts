import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { XMLParser } from 'fast-xml-parser';

/** Comma, double quote, UTF-8, US English, and formulas evaluated as Excel would. */
const CSV_FILTER = '--infilter=CSV:44,34,76,1,,1033,false,true,false,false,false,0,true';

/** LibreOffice's reading of a CSV or XLSX file: rows of `{ type, value, formula }`, with null for a blank cell. */
export function openInLibreOffice(bytes, extension) {
  const folder = mkdtempSync(join(tmpdir(), 'spreadsheet-'));
  try {
    writeFileSync(join(folder, `table.${extension}`), bytes);
    const profile = `-env:UserInstallation=${pathToFileURL(join(folder, 'profile'))}`;
    const filter = extension === 'csv' ? [CSV_FILTER] : [];
    const args = [profile, '--headless', ...filter, '--convert-to', 'fods', `table.${extension}`];
    try {
      execFileSync('soffice', args, { cwd: folder, stdio: 'pipe' });
    } catch (error) {
      throw error.code === 'ENOENT' ? new Error('These tests need soffice. Install libreoffice-calc.') : error;
    }
    return rowsOf(readFileSync(join(folder, 'table.fods'), 'utf8'));
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

function rowsOf(xml) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    isArray: (name) => ['table:table-row', 'table:table-cell', 'text:p'].includes(name),
  });
  const table = parser.parse(xml)['office:document']['office:body']['office:spreadsheet']['table:table'];
  const rows = table['table:table-row'].map((row) =>
    row['table:table-cell'].flatMap((cell) =>
      Array(Number(cell['table:number-columns-repeated'] ?? 1)).fill(cellOf(cell)),
    ),
  );
  return rows.filter((cells) => cells.some(Boolean));
}

function cellOf(cell) {
  const type = cell['office:value-type'];
  if (!type) return null;
  const value =
    type === 'float' ? Number(cell['office:value']) : (cell['office:date-value'] ?? cell['text:p'].join('\n'));
  return { type, value, formula: cell['table:formula'] };
}
