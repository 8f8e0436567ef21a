import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { XMLParser } from 'fast-xml-parser';

/** Comma, double quote, UTF-8, US English, and formulas evaluated as Excel would. */
const CSV_FILTER = '--infilter=CSV:44,34,76,1,,1033,false,true,false,false,false,0,true';

function convert(bytes, extension, target) {
  const folder = mkdtempSync(join(tmpdir(), 'spreadsheet-'));
  try {
    writeFileSync(join(folder, `table.${extension}`), bytes);
    const profile = `-env:UserInstallation=${pathToFileURL(join(folder, 'profile'))}`;
    const filter = extension === 'csv' ? [CSV_FILTER] : [];
    const args = [profile, '--headless', ...filter, '--convert-to', target, `table.${extension}`];
    try {
      execFileSync('soffice', args, { cwd: folder, stdio: 'pipe' });
    } catch (error) {
      throw error.code === 'ENOENT' ? new Error('These tests need soffice. Install libreoffice-calc.') : error;
    }
    return readFileSync(join(folder, `table.${target}`));
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

/** LibreOffice's reading of a CSV or XLSX file: rows of `{ type, value, formula, fill }`, with null for a blank cell. */
export const openInLibreOffice = (bytes, extension) => rowsOf(convert(bytes, extension, 'fods').toString());

export const printInLibreOffice = (bytes) => convert(bytes, 'xlsx', 'pdf');

function rowsOf(xml) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    isArray: (name) => ['table:table-row', 'table:table-cell', 'text:p', 'style:style'].includes(name),
  });
  // Headings that repeat in print are rows like any other, and cells under a merged one still take their columns.
  const flat = xml
    .replace(/<\/?table:table-header-rows>/g, '')
    .replaceAll('table:covered-table-cell', 'table:table-cell');
  const document = parser.parse(flat)['office:document'];
  const table = document['office:body']['office:spreadsheet']['table:table'];
  const fills = new Map(
    document['office:automatic-styles']['style:style'].map((style) => [
      style['style:name'],
      style['style:table-cell-properties']?.['fo:background-color']?.toUpperCase(),
    ]),
  );
  const repeated = (element) => Number(element['table:number-columns-repeated'] ?? 1);
  const columnStyles = [table['table:table-column']]
    .flat()
    .flatMap((column) => Array(repeated(column)).fill(column['table:default-cell-style-name']));
  const rows = table['table:table-row'].map((row) =>
    row['table:table-cell']
      .flatMap((cell) => Array(repeated(cell)).fill(cell))
      .map((cell, column) => cellOf(cell, fills.get(cell['table:style-name'] ?? columnStyles[column]))),
  );
  return rows.filter((cells) => cells.some(Boolean));
}

function cellOf(cell, fill) {
  const type = cell['office:value-type'];
  if (!type) return null;
  const number = cell['office:value'];
  const value = number === undefined ? (cell['office:date-value'] ?? cell['text:p'].join('\n')) : Number(number);
  return { type, value, formula: cell['table:formula'], fill: fill === 'TRANSPARENT' ? undefined : fill };
}
