import { MAX_NESTING } from '../io/limits';
import type { CodePool } from '../model/code-pool';
import type { ActivityCode } from '../model/schedule';
import type { FieldValueRecord, LookupValueRecord, ProjectRecords } from './records';
import { ACTIVITY_ID_ALIAS, FIELD_NAMES, OUTLINE_CODE_FIELDS } from './vocabulary';

const NO_CODES: readonly ActivityCode[] = [];

interface CodeType {
  name: string;
  isOutlineCode: boolean;
  /** A type remembers the list that it last went into, so that an activity gets it only once. */
  lastList: ActivityCode[] | null;
  /** Null for a value that shows as nothing. */
  codes: Map<string | number, ActivityCode | null>;
}

/** Turns text and outline-code fields into codes, with one object for each distinct value. */
export class CodeBook {
  private readonly types = new Map<number, CodeType>();
  private readonly lookupValues: ProjectRecords['lookupValues'];
  private activityIdField: number | null = null;

  constructor(
    { aliases, lookupValues }: ProjectRecords,
    private readonly pool: CodePool,
  ) {
    this.lookupValues = lookupValues;
    const taken = new Set<string>();
    FIELD_NAMES.forEach((fieldName, field) => {
      const alias = aliases.get(field)?.trim() || fieldName;
      if (alias === ACTIVITY_ID_ALIAS && this.activityIdField === null) {
        this.activityIdField = field;
        return;
      }
      const name = taken.has(alias) ? `${alias} (${fieldName})` : alias;
      taken.add(name);
      this.types.set(field, {
        name,
        isOutlineCode: OUTLINE_CODE_FIELDS.includes(field),
        lastList: null,
        codes: new Map(),
      });
    });
  }

  /** Of two values for one field, the first counts. */
  codesOf(fields: readonly FieldValueRecord[]): readonly ActivityCode[] {
    if (fields.length === 0) return NO_CODES;
    const codes: ActivityCode[] = [];
    for (let i = 0; i < fields.length; i++) {
      const type = this.types.get(fields[i].field);
      const code = type && type.lastList !== codes ? this.codeFor(type, fields[i].value) : null;
      if (!type || !code) continue;
      type.lastList = codes;
      codes.push(code);
    }
    return codes;
  }

  /** The P6 activity ID that an export of this app kept. */
  activityIdOf(fields: readonly FieldValueRecord[]): string | null {
    if (this.activityIdField === null) return null;
    const value = fields.find(({ field }) => field === this.activityIdField)?.value;
    return (typeof value === 'string' && value.trim()) || null;
  }

  private codeFor(type: CodeType, stored: string | number): ActivityCode | null {
    let code = type.codes.get(stored);
    if (code === undefined) {
      code = typeof stored === 'string' ? { type: type.name, value: stored } : this.lookUp(type, stored);
      code = code.value.trim() === '' ? null : this.pool.share(code);
      type.codes.set(stored, code);
    }
    return code;
  }

  /** A text field shows the value alone, and an outline code its whole path. */
  private lookUp({ name, isOutlineCode }: CodeType, uid: number): ActivityCode {
    const path: LookupValueRecord[] = [];
    let entry = this.lookupValues.get(uid);
    while (entry && !path.includes(entry) && path.length < MAX_NESTING) {
      path.unshift(entry);
      entry = isOutlineCode && entry.parentUid !== null ? this.lookupValues.get(entry.parentUid) : undefined;
    }
    const values: string[] = [];
    path.forEach(({ text }, depth) => values.push(depth === 0 ? text : `${values[depth - 1]}.${text}`));
    const value = values.pop() ?? '';
    return values.length > 0 ? { type: name, value, parents: values } : { type: name, value };
  }
}
