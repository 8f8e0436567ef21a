import type { Pacer } from '../../io/pacer';
import { xmlText } from '../../io/xml/xml-text';
import type { CustomField, LookupEntry } from '../../msproject/export-fields';
import type { FieldValueRecord } from '../../msproject/records';
import { FIELD_NAMES, TASK_FIELD_BASE } from '../../msproject/vocabulary';
import type { Content, XmlStream } from './write-stream';

const TEXT_VALUE = 21;
const ANY_CHARACTERS = 3;

/** The lookup tables of outline codes, and then the definitions of all fields. */
export async function writeCustomFields(xml: XmlStream, fields: readonly CustomField[], pacer: Pacer): Promise<void> {
  const outlineCodes = fields.filter(({ lookup }) => lookup);
  if (outlineCodes.length > 0) {
    await xml.within('OutlineCodes', async () => {
      for (const field of outlineCodes) await xml.within('OutlineCode', () => writeLookup(xml, field, pacer));
    });
  }
  const ExtendedAttribute = fields.map((field) => ({
    ...namesOf(field),
    Ltuid: field.lookup ? guidOf(field.field, 0) : undefined,
  }));
  xml.write({ ExtendedAttributes: { ExtendedAttribute } });
}

async function writeLookup(xml: XmlStream, custom: CustomField, pacer: Pacer): Promise<void> {
  let levels = 0;
  const writeEntry = ({ id, parentId, level, text }: LookupEntry): void => {
    levels = Math.max(levels, level);
    const FieldGUID = guidOf(custom.field, id);
    xml.write({ Value: { ValueID: id, FieldGUID, ParentValueID: parentId, Type: TEXT_VALUE, Value: xmlText(text) } });
  };
  xml.write({ Guid: guidOf(custom.field, 0), ...namesOf(custom) });
  await xml.within('Values', () => pacer.each(Array.from(custom.lookup!.values()), writeEntry));
  const Mask = Array.from({ length: levels }, (_, i) => ({
    Level: i + 1,
    Type: ANY_CHARACTERS,
    Length: 0,
    Separator: '.',
  }));
  xml.write({ Masks: { Mask } });
}

/** P6 rejects a field without an alias. */
function namesOf({ field, alias }: CustomField): Content {
  const FieldName = FIELD_NAMES.get(field)!;
  return { FieldID: TASK_FIELD_BASE + field, FieldName, Alias: xmlText(alias ?? FieldName) };
}

/** They need only differ within the file. Entry 0 stands for the table. */
function guidOf(field: number, entryId: number): string {
  return `${String(field).padStart(8, '0')}-0000-4000-8000-${String(entryId).padStart(12, '0')}`;
}

/** A task's `ExtendedAttribute` and `OutlineCode` elements. */
export function fieldElements(values: readonly FieldValueRecord[]): { texts: Content[]; outlineCodes: Content[] } {
  const texts: Content[] = [];
  const outlineCodes: Content[] = [];
  for (let i = 0; i < values.length; i++) {
    const { field, value } = values[i];
    const FieldID = TASK_FIELD_BASE + field;
    if (typeof value === 'number') outlineCodes.push({ FieldID, ValueID: value, ValueGUID: guidOf(field, value) });
    else if (value) texts.push({ FieldID, Value: xmlText(value) });
  }
  return { texts, outlineCodes };
}
