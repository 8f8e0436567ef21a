import type { Pacer } from '../../io/pacer';
import type { Decode } from '../../io/text/decoder';
import type { NameSample } from '../../io/text/name-sample';
import { fold, NO_VALUE_WORDS } from './languages';

/** One way of writing a value, shared by all the fields that use it. */
export interface Spelling<Value> {
  text: string;
  uses: number;
  /** Null until the whole file is read, and then where the text means nothing. */
  value: Value | null;
}

/**
 * The distinct texts of one kind of value. What they mean depends on the language, the code page and the date order,
 * which only the whole file shows. Reading each text once is also far less work than reading each field.
 */
export class Spellings<Value> {
  private readonly byText = new Map<string, Spelling<Value>>();
  private readonly none: Spelling<Value> = { text: '', uses: 0, value: null };

  constructor(private readonly sample: NameSample) {}

  of(field: string | undefined): Spelling<Value> {
    if (!field) return this.none;
    let spelling = this.byText.get(field);
    if (spelling === undefined) {
      spelling = { text: this.sample.add(field), uses: 0, value: null };
      this.byText.set(field, spelling);
    }
    spelling.uses++;
    return spelling;
  }

  /** Decodes and folds each text, and leaves out those that say "no value". */
  async decoded(decode: Decode, pacer: Pacer): Promise<Spelling<Value>[]> {
    const stated: Spelling<Value>[] = [];
    await pacer.each(Array.from(this.byText.values()), (spelling) => {
      spelling.text = fold(decode(spelling.text));
      if (!NO_VALUE_WORDS.has(spelling.text)) stated.push(spelling);
    });
    return stated;
  }
}

/** Gives each spelling its value, and counts the fields whose text made no sense. */
export async function interpret<Value>(
  spellings: readonly Spelling<Value>[],
  valueOf: (text: string, index: number) => Value | null,
  pacer: Pacer,
): Promise<number> {
  let unreadableFields = 0;
  await pacer.each(spellings, (spelling, index) => {
    spelling.value = valueOf(spelling.text, index);
    if (spelling.value === null) unreadableFields += spelling.uses;
  });
  return unreadableFields;
}
