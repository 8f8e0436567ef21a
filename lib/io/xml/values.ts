import { tooLarge } from '../read-error';
import type { Field, Shape } from './shape';
import type { Slot } from './step';
import type { PooledText, TextPool } from './text-pool';

/** Text stands by its name, and an element with children joins the list of its name. */
export interface Values {
  [name: string]: string | PooledText | Values[] | undefined;
}

/** A text that stands in for its value until the library has parsed it. */
interface Pending {
  values: Values;
  /** Null for the element's attributes. */
  field: Field | null;
  text: PooledText;
  /** The value of an earlier child of that name. */
  before: Values[string];
}

const MAX_GROUPS_PER_RECORD = 100_000;

/** Fills in the values of elements. */
export class ValueBuilder {
  /** How many elements with children the innermost record holds. The framer keeps it across nested records. */
  groupCount = 0;
  private readonly pending: Pending[] = [];
  private hasEmptiedGroup = false;

  constructor(private readonly pool: TextPool) {}

  get pendingCount(): number {
    return this.pending.length;
  }

  /** Adds what a step has matched. Null when there is still nothing. */
  withMatch(values: Values | null, slots: Slot[], match: RegExpExecArray): Values | null {
    for (let i = 0, count = slots.length; i < count; i++) {
      const slot = slots[i];
      const content = match[slot.index];
      if (!content) continue;
      const { field } = slot;
      if (slot.isNumber) {
        if (content !== field.defaultText) (values ??= {})[field.name] = content;
      } else if (slot.inner === null) values = this.withText(values, field, content);
      else values = this.withGroup(values, field, this.withMatch(null, slot.inner, match));
    }
    return values;
  }

  /** `content` is what stands between the child's tags. */
  withText(values: Values | null, field: Field, content: string): Values | null {
    if (content === field.defaultText) return values;
    const text = this.pool.text(content);
    const { value } = text;
    if (value === field.defaultText) return values;
    values ??= {};
    if (value === null) this.pending.push({ values, field, text, before: values[field.name] });
    values[field.name] = value ?? text;
    return values;
  }

  withGroup(values: Values | null, { name }: Field, group: Values | null): Values | null {
    if (group === null) return values;
    if (++this.groupCount > MAX_GROUPS_PER_RECORD) throw tooLarge();
    const list = (values ??= {})[name] as Values[] | undefined;
    if (list === undefined) values[name] = [group];
    else list[list.length] = group;
    return values;
  }

  ofAttributes(written: string): Values {
    const values = {};
    this.pending.push({ values, field: null, text: this.pool.attributes(written), before: undefined });
    return values;
  }

  /** Call this once the pool has parsed its new texts. Returns how many values were garbled. */
  resolve(): number {
    let garbledCount = 0;
    // Last first, so that a text that proves blank hands its place back to the one before it.
    for (let next = this.pending.pop(); next; next = this.pending.pop()) {
      const { values, field, text, before } = next;
      const { parsed } = text;
      if (text.isGarbled) garbledCount++;
      if (field === null) Object.assign(values, parsed);
      else if (values[field.name] !== text) continue;
      else if (parsed !== '' && parsed !== field.defaultText) values[field.name] = parsed as string;
      else if (before !== undefined) values[field.name] = before;
      else {
        delete values[field.name];
        this.hasEmptiedGroup ||= Object.keys(values).length === 0;
      }
    }
    return garbledCount;
  }

  /** What a record's visitor gets. Null for one that fails its condition. */
  finished(values: Values | null, { condition }: Shape): Values | null {
    const whole = values ?? {};
    if (this.hasEmptiedGroup) dropEmptyGroups(whole);
    if (!condition) return whole;
    const text = whole[condition.name];
    return typeof text === 'string' && condition.pattern.test(text) ? whole : null;
  }
}

/** Says whether anything is left. */
function dropEmptyGroups(values: Values): boolean {
  for (const [name, value] of Object.entries(values)) {
    if (!Array.isArray(value)) continue;
    const groups = value.filter(dropEmptyGroups);
    if (groups.length > 0) values[name] = groups;
    else delete values[name];
  }
  return Object.keys(values).length > 0;
}
