import type { Pacer } from '../io/pacer';
import type { Activity } from '../model/schedule';
import type { ExportRow } from './export-rows';
import { UniqueNames, type TextFitter } from './export-text';
import { FIELD_NAMES } from './vocabulary';

const ACTIVITY_ID = 'Activity ID';
/** Project's limit is 50, and a number may be added. */
const MAX_ALIAS_LENGTH = 44;

export interface TextField {
  /** 0 for Text1. */
  slot: number;
  alias: string | null;
}

/** Gives activity IDs and code types a place in Project's text fields. */
export class TextFields {
  /** In the order of their slots. */
  readonly fields: TextField[] = [];
  lostTypes = 0;
  private idSlot = -1;
  private readonly slotByType = new Map<string, number>();
  private readonly fitted = new Map<string, string>();

  private constructor(private readonly texts: TextFitter) {}

  /**
   * A type that is called `Text3` keeps that field. Activity IDs take the first free one, unless they are the row
   * numbers. The other types follow, the most used first.
   */
  static async of(rows: readonly ExportRow[], slotCount: number, texts: TextFitter, pacer: Pacer): Promise<TextFields> {
    const uses = new Map<string, number>();
    let hasOwnIds = false;
    await pacer.each(rows, ({ id, activity }) => {
      if (!activity) return;
      hasOwnIds ||= activity.code !== '' && activity.code !== String(id);
      activity.codes.forEach(({ type }) => uses.set(type, (uses.get(type) ?? 0) + 1));
    });

    const plan = new TextFields(texts);
    const free: number[] = [];
    for (let slot = 0; slot < slotCount; slot++) {
      if (uses.delete(`Text${slot + 1}`)) plan.assign(`Text${slot + 1}`, slot, null);
      else free.push(slot);
    }
    const aliases = new UniqueNames(Array.from(FIELD_NAMES.values()));
    if (hasOwnIds && free.length === 0) plan.lostTypes++;
    else if (hasOwnIds) plan.fields.push({ slot: (plan.idSlot = free.shift()!), alias: aliases.claim(ACTIVITY_ID) });
    const types = Array.from(uses.keys()).sort((a, b) => uses.get(b)! - uses.get(a)!);
    types.slice(0, free.length).forEach((type, index) => {
      plan.assign(type, free[index], aliases.claim(texts.fit(type, MAX_ALIAS_LENGTH)));
    });
    plan.lostTypes += Math.max(0, types.length - free.length);
    plan.fields.sort((a, b) => a.slot - b.slot);
    return plan;
  }

  /** By slot, with gaps where the activity has no value. */
  valuesOf({ code, codes }: Activity): (string | undefined)[] {
    const values: (string | undefined)[] = [];
    if (this.idSlot >= 0 && code !== '') values[this.idSlot] = this.texts.fit(code);
    for (let i = 0; i < codes.length; i++) {
      const { type, value } = codes[i];
      const slot = this.slotByType.get(type);
      if (slot === undefined) continue;
      let text = this.fitted.get(value);
      if (text === undefined) this.fitted.set(value, (text = this.texts.fit(value)));
      values[slot] = text;
    }
    return values;
  }

  private assign(type: string, slot: number, alias: string | null): void {
    this.slotByType.set(type, slot);
    this.fields.push({ slot, alias });
  }
}
