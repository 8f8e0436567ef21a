import type { Pacer } from '../../io/pacer';
import { element, record, type Shape, type ValuesOf } from '../../io/xml/shape';
import type { FieldValueRecord, ProjectRecords } from '../../msproject/records';
import { FIELD_NAMES, OUTLINE_CODE_FIELDS, TASK_FIELD_BASE } from '../../msproject/vocabulary';
import type { MspdiValues } from './values';

export const TEXT_FIELD = element(['FieldID', 'Value']);
export const OUTLINE_CODE = element(['FieldID', 'ValueID']);

interface Entry {
  id: number;
  parentId: number | null;
  text: string;
}

/** Older versions number each table's entries from 1, so an entry's key holds its field too. */
function lookupUid(field: number, id: number): number {
  return id * OUTLINE_CODE_FIELDS.length + OUTLINE_CODE_FIELDS.indexOf(field);
}

/** Text and outline-code fields: their aliases, their lookup tables and their values on tasks. */
export class CustomFields {
  /** A table names its field, or has a GUID that the field's definition names. */
  private readonly tables = new Map<number | string | undefined, Entry[]>();
  private readonly tableGuids = new Map<number, string>();
  private readonly allEntries: Entry[] = [];
  private readonly outlineCodesInUse = new Set<number>();

  constructor(
    private readonly records: ProjectRecords,
    private readonly read: MspdiValues,
  ) {}

  definitionShape(): Shape {
    return record(element(['FieldID', 'Alias', 'Ltuid']), ({ FieldID, Alias, Ltuid }) => {
      const field = fieldOf(FieldID);
      if (field !== null && Alias) this.records.aliases.set(field, Alias);
      if (field !== null && Ltuid) this.tableGuids.set(field, Ltuid.toLowerCase());
    });
  }

  tableShape(): Shape {
    const { read, allEntries } = this;
    const entry = record(element(['ValueID', 'ParentValueID', 'Value']), ({ ValueID, ParentValueID, Value = '' }) => {
      const id = read.number(ValueID);
      if (id !== null) allEntries.push({ id, parentId: read.number(ParentValueID) || null, text: Value });
    });
    let firstEntry = 0;
    return record(element(['Guid', 'FieldID', 'Alias'], { Values: element([], { Value: entry }) }), (table) => {
      const entries = allEntries.slice(firstEntry);
      firstEntry = allEntries.length;
      const field = fieldOf(table.FieldID);
      if (table.Guid) this.tables.set(table.Guid.toLowerCase(), entries);
      if (field === null) return;
      this.tables.set(field, entries);
      if (table.Alias && !this.records.aliases.has(field)) this.records.aliases.set(field, table.Alias);
    });
  }

  fieldsOf(
    texts: readonly ValuesOf<typeof TEXT_FIELD>[] | undefined,
    outlineCodes: readonly ValuesOf<typeof OUTLINE_CODE>[] | undefined,
  ): FieldValueRecord[] {
    const fields: FieldValueRecord[] = [];
    outlineCodes?.forEach((code) => {
      const field = fieldOf(code.FieldID);
      const id = this.read.number(code.ValueID);
      if (field === null || id === null || !OUTLINE_CODE_FIELDS.includes(field)) return;
      this.outlineCodesInUse.add(field);
      fields.push({ field, value: lookupUid(field, id) });
    });
    texts?.forEach((text) => {
      const field = fieldOf(text.FieldID);
      if (field !== null && text.Value) fields.push({ field, value: text.Value });
    });
    return fields;
  }

  /** Call this at the end of the file, since the tables need not come before the tasks. */
  async fillLookups(pacer: Pacer): Promise<void> {
    for (const field of Array.from(this.outlineCodesInUse)) {
      const entries = this.tables.get(this.tableGuids.get(field)) ?? this.tables.get(field) ?? this.allEntries;
      await pacer.each(entries, ({ id, parentId, text }) => {
        const parentUid = parentId === null ? null : lookupUid(field, parentId);
        this.records.lookupValues.set(lookupUid(field, id), { parentUid, text });
      });
    }
  }
}

/** Null for a field of any other kind, such as a number or one of a resource. */
function fieldOf(fieldId: string | undefined): number | null {
  const field = Number(fieldId) - TASK_FIELD_BASE;
  return FIELD_NAMES.has(field) ? field : null;
}
