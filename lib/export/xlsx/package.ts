import { xmlText } from '../../io/xml/xml-text';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const SHEET_PATH = 'xl/worksheets/sheet1.xml';
export const STRINGS_PATH = 'xl/sharedStrings.xml';
export const STYLES_PATH = 'xl/styles.xml';

export function openingOf(root: string, namespace = `${SCHEMAS}/spreadsheetml/2006/main`, more = ''): string {
  return `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n<${root} xmlns="${namespace}"${more}>`;
}

const CONTENT_TYPES = `${openingOf('Types', `${SCHEMAS}/package/2006/content-types`)}
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE}.sheet.main+xml"/>
<Override PartName="/${STYLES_PATH}" ContentType="${CONTENT_TYPE}.styles+xml"/>
<Override PartName="/${SHEET_PATH}" ContentType="${CONTENT_TYPE}.worksheet+xml"/>
<Override PartName="/${STRINGS_PATH}" ContentType="${CONTENT_TYPE}.sharedStrings+xml"/>
</Types>`;

function relationships(targets: Record<string, string>): string {
  const items = Object.entries(targets).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  return `${openingOf('Relationships', `${SCHEMAS}/package/2006/relationships`)}${items.join('')}</Relationships>`;
}

/** Gives every part but the sheet, its strings and its styles. `range` is the filtered one, such as `A1:Q20`. */
export function packageParts(sheetName: string, range: string, printedHeadingRows: number): Record<string, string> {
  const definedName = (name: string, cells: string, more = ''): string => {
    const reference = `'${sheetName.replace(/'/g, "''")}'!${cells.replace(/[A-Z]+|\d+/g, '$$$&')}`;
    return `<definedName name="_xlnm.${name}" localSheetId="0"${more}>${xmlText(reference)}</definedName>`;
  };
  return {
    '[Content_Types].xml': CONTENT_TYPES,
    '_rels/.rels': relationships({ officeDocument: 'xl/workbook.xml' }),
    'xl/_rels/workbook.xml.rels': relationships({
      worksheet: 'worksheets/sheet1.xml',
      styles: 'styles.xml',
      sharedStrings: 'sharedStrings.xml',
    }),
    'xl/workbook.xml': `${openingOf('workbook', undefined, ` xmlns:r="${RELATIONSHIPS}"`)}
<bookViews><workbookView/></bookViews>
<sheets><sheet name="${xmlText(sheetName)}" sheetId="1" r:id="rId1"/></sheets>
<definedNames>
${definedName('_FilterDatabase', range, ' hidden="1"')}
${printedHeadingRows > 0 ? definedName('Print_Titles', `1:${printedHeadingRows}`) : ''}
</definedNames>
</workbook>`,
  };
}
