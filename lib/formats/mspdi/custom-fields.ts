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

/** What one project says of its text and outline-code fields. */
export interface FieldTables {
  aliases: Map<number, string>;
  /** A table names its field, or has a GUID that the field's definition names. */
  tables: Map<number | string | undefined, Entry[]>;
  tableGuids: Map<number, string>;
  allEntries: Entry[];
  outlineCodesInUse: Set<number>;
}

function noTables(): FieldTables {
  return { aliases: new Map(), tables: new Map(), tableGuids: new Map(), allEntries: [], outlineCodesInUse: new Set() };
}

/** Text and outline-code fields: their aliases, their lookup tables and their values on tasks. */
export class CustomFields {
  private open = noTables();

  constructor(private readonly read: MspdiValues) {}

  definitionShape(): Shape {
    return record(element(['FieldID', 'Alias', 'Ltuid']), ({ FieldID, Alias, Ltuid }) => {
      const field = fieldOf(FieldID);
      if (field !== null && Alias) this.open.aliases.set(field, Alias);
      if (field !== null && Ltuid) this.open.tableGuids.set(field, Ltuid.toLowerCase());
    });
  }

  tableShape(): Shape {
    const { read } = this;
    const pending: Entry[] = [];
    const entry = record(element(['ValueID', 'ParentValueID', 'Value']), ({ ValueID, ParentValueID, Value = '' }) => {
      const id = read.number(ValueID);
      if (id !== null) pending.push({ id, parentId: read.number(ParentValueID) || null, text: Value });
    });
    return record(element(['Guid', 'FieldID', 'Alias'], { Values: element([], { Value: entry }) }), (table) => {
      const { aliases, tables, allEntries } = this.open;
      const entries = pending.splice(0);
      entries.forEach((one) => allEntries.push(one));
      const field = fieldOf(table.FieldID);
      if (table.Guid) tables.set(table.Guid.toLowerCase(), entries);
      if (field === null) return;
      tables.set(field, entries);
      if (table.Alias && !aliases.has(field)) aliases.set(field, table.Alias);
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
      this.open.outlineCodesInUse.add(field);
      fields.push({ field, value: lookupUid(field, id) });
    });
    texts?.forEach((text) => {
      const field = fieldOf(text.FieldID);
      if (field !== null && text.Value) fields.push({ field, value: text.Value });
    });
    return fields;
  }

  /** Call this as a project closes. */
  take(): FieldTables {
    const { open } = this;
    this.open = noTables();
    return open;
  }
}

/** This waits for the end of the project, since the tables need not come before the tasks. */
export async function fillLookups(
  { tables, tableGuids, allEntries, outlineCodesInUse }: FieldTables,
  { lookupValues }: ProjectRecords,
  pacer: Pacer,
): Promise<void> {
  for (const field of Array.from(outlineCodesInUse)) {
    const entries = tables.get(tableGuids.get(field)) ?? tables.get(field) ?? allEntries;
    await pacer.each(entries, ({ id, parentId, text }) => {
      const parentUid = parentId === null ? null : lookupUid(field, parentId);
      lookupValues.set(lookupUid(field, id), { parentUid, text });
    });
  }
}

/** Null for a field of any other kind, such as a number or one of a resource. */
function fieldOf(fieldId: string | undefined): number | null {
  const field = Number(fieldId) - TASK_FIELD_BASE;
  return FIELD_NAMES.has(field) ? field : null;
}
