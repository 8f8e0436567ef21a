import { MAX_NESTING } from '../io/limits';
import type { ActivityCode } from '../model/schedule';
import type { FieldValueRecord, LookupValueRecord, ProjectRecords } from './records';
import { FIELD_NAMES, OUTLINE_CODE_FIELDS } from './vocabulary';

const NO_CODES: readonly ActivityCode[] = [];

interface CodeType {
  name: string;
  isOutlineCode: boolean;
  /** The list that it last went into. */
  lastList: ActivityCode[] | null;
  /** Null for a value that shows as nothing. */
  codes: Map<string | number, ActivityCode | null>;
}

/** Turns text and outline-code fields into codes, with one object for each distinct value. */
export class CodeBook {
  private readonly types = new Map<number, CodeType>();
  private readonly lookupValues: ProjectRecords['lookupValues'];

  constructor({ aliases, lookupValues }: ProjectRecords) {
    this.lookupValues = lookupValues;
    const taken = new Set<string>();
    FIELD_NAMES.forEach((fieldName, field) => {
      const alias = aliases.get(field)?.trim() || fieldName;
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
      codes[codes.length] = code;
    }
    return codes;
  }

  private codeFor(type: CodeType, value: string | number): ActivityCode | null {
    let code = type.codes.get(value);
    if (code === undefined) {
      if (typeof value === 'number') code = this.codeFor(type, this.lookUp(value, type.isOutlineCode));
      else code = value.trim() === '' ? null : { type: type.name, value };
      type.codes.set(value, code);
    }
    return code;
  }

  /** A text field shows the value alone, and an outline code its whole path. */
  private lookUp(uid: number, withParents: boolean): string {
    const path: LookupValueRecord[] = [];
    let entry = this.lookupValues.get(uid);
    while (entry && !path.includes(entry) && path.length < MAX_NESTING) {
      path.unshift(entry);
      entry = withParents && entry.parentUid !== null ? this.lookupValues.get(entry.parentUid) : undefined;
    }
    return path.map(({ text }) => text).join('.');
  }
}
