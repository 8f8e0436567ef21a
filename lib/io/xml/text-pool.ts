import type { Pacer } from '../pacer';
import { isGarbled } from '../text/decoder';
import { detached } from '../text/pieces';
import type { XmlEncoding } from './encoding';
import { attributesMarkup, parseTexts, textMarkup, type ParsedText } from './parse-texts';

/** One call of the library cannot be interrupted. This much markup takes it a few milliseconds on Hermes. */
const BATCH_LENGTH = 8 * 1024;
const REMEMBERED_TEXTS = 20_000;
const REMEMBERED_LENGTH = 1024;

export interface PooledText {
  /** Null until `parseNew`, and after it for a text that is blank or garbled. */
  value: string | null;
  parsed: ParsedText;
  isGarbled: boolean;
}

interface Batch {
  markups: string[];
  texts: PooledText[];
  length: number;
}

/** Most texts repeat an earlier one to the letter (a date, a trade, a status), and the library parses those once. */
export class TextPool {
  /** Of all the texts that were new. */
  length = 0;
  private readonly remembered = new Map<string, PooledText>();
  private readonly batches: Batch[] = [];

  /** `content` is what stands between an element's tags. */
  text(content: string): PooledText {
    if (content.length > REMEMBERED_LENGTH) return this.add(textMarkup(content));
    let text = this.remembered.get(content);
    if (text === undefined) {
      if (this.remembered.size >= REMEMBERED_TEXTS) this.remembered.clear();
      this.remembered.set(detached(content), (text = this.add(textMarkup(content))));
    }
    return text;
  }

  attributes(written: string): PooledText {
    return this.add(attributesMarkup(written));
  }

  get hasFullBatch(): boolean {
    return this.batches.length > 1;
  }

  async parseNew(encoding: XmlEncoding, pacer: Pacer): Promise<void> {
    for (const { markups, texts } of this.batches.splice(0)) {
      await pacer.step();
      const decoded = await encoding.decode(markups);
      parseTexts(decoded).forEach((parsed, index) => {
        const text = texts[index];
        text.parsed = parsed;
        text.isGarbled = isGarbled(markups[index], decoded[index]);
        if (typeof parsed === 'string' && parsed !== '' && !text.isGarbled) text.value = parsed;
      });
    }
  }

  private add(markup: string): PooledText {
    const text: PooledText = { value: null, parsed: '', isGarbled: false };
    let batch: Batch | undefined = this.batches[this.batches.length - 1];
    if (!batch || batch.length >= BATCH_LENGTH) this.batches.push((batch = { markups: [], texts: [], length: 0 }));
    batch.markups.push(markup);
    batch.texts.push(text);
    batch.length += markup.length;
    this.length += markup.length;
    return text;
  }
}
