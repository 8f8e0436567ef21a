import { isDeepStrictEqual } from 'node:util';

import type { Activity, Project } from '@/lib/model/schedule';
import type { LossKind } from '@/lib/writing/losses';

import { Ledger } from './ledger';
import { lossesBetween } from './texts';

export type ExportFormat = 'MSPDI' | 'XER' | 'MPX';

/** A field without a rule must be the same, so one that is new to the model is checked too. */
export type Rules<Value> = Partial<Record<keyof Value, (source: Value, copy: Value, check: Check) => void>>;

/** A file's own keys and row places may change, and some fields are compared through what refers to them. */
export const COMPARED_ELSEWHERE = (): void => {};

/** Pairs a project with what our reader made of its export. */
export class RoundTrip {
  readonly ledger = new Ledger();
  /** Gives each source row's copy, by id. Activities and WBS nodes share the map. */
  readonly copyIds = new Map<string, string>();

  constructor(
    readonly source: Project,
    readonly copy: Project,
    readonly format: ExportFormat,
  ) {}

  compare<Value extends object>(subject: string, source: Value, copy: Value, rules: Rules<Value>): void {
    for (const field of new Set([...Object.keys(source), ...Object.keys(copy)]) as Set<keyof Value & string>) {
      const check = new Check(this, subject, field);
      const rule = rules[field];
      if (rule) rule(source, copy, check);
      else check.same(source[field] ?? null, copy[field] ?? null);
    }
  }
}

/** `causes` are the losses that would explain a difference in the field. */
export class Check {
  constructor(
    readonly trip: RoundTrip,
    private readonly subject: string,
    private readonly field: string,
  ) {}

  differ(expected: unknown, read: unknown, ...causes: LossKind[]): void {
    this.trip.ledger.differ(this.subject, this.field, expected, read, causes);
  }

  same(expected: unknown, read: unknown, ...causes: LossKind[]): void {
    if (!isDeepStrictEqual(expected, read)) this.differ(expected, read, ...causes);
  }

  near(expected: number | null, read: number | null, tolerance: number, ...causes: LossKind[]): void {
    const isNear = expected === null || read === null ? expected === read : Math.abs(expected - read) <= tolerance;
    if (!isNear) this.differ(expected, read, ...causes);
  }

  text(expected: string, read: string): void {
    const losses = lossesBetween(expected, read);
    if (losses) losses.forEach((loss) => this.differ(expected, read, loss));
    else this.differ(expected, read);
  }
}

/** The Project formats keep the order of rows. An XER has none, but numbers its activities in that order. */
export function inWrittenOrder<Row extends Pick<Activity, 'id'>>(activities: Row[], format: ExportFormat): Row[] {
  return format === 'XER' ? activities.slice().sort((a, b) => Number(a.id) - Number(b.id)) : activities;
}
