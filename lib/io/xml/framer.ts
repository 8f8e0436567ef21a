import { MAX_NESTING, MAX_RECORD_BYTES } from '../limits';
import { tooLarge, unreadable } from '../read-error';
import { LongText } from '../text/long-text';
import { Layout, localNameOf, type Step } from './layout';
import { documentStartIn, markupAt } from './markup';
import type { Field, Shape } from './shape';
import type { PooledText, TextPool } from './text-pool';

/** What each kept value costs beside its text, as bytes toward the record's limit. */
const VALUE_BYTES = 100;
const START_TAG = /<([\w:.-]+)/y;
const LAST_TAG = /<\/?([\w:.-]+)[^<]*$/;
const ATTRIBUTES: Field = { name: '@', shape: null, defaultText: undefined };

/** The wanted children of an element: each one's field, and then its content. A string is a plain number. */
export type Kept = (Field | string | PooledText | Kept)[];

export interface FramedRecord {
  shape: Shape;
  kept: Kept;
}

interface OpenElement {
  layout: Layout;
  kept: Kept;
  /** Gathers the markup of an element that holds text. */
  text: LongText | null;
  /** What the record around it had kept before it started. */
  bytesBefore: number;
}

/** Splits a stream of XML into records and cuts out unneeded elements. Their texts go to the pool, unread. */
export class Framer {
  private text = '';
  private at = 0;
  private readonly waiting: string[] = [];
  private waitingLength = 0;
  /** The markup that was taken last, to learn what a new name follows. */
  private passed = '';
  private readonly open: OpenElement[] = [];
  private recordBytes = 0;
  private readonly records: FramedRecord[] = [];
  private isInTitle = true;
  private isRootClosed = false;

  constructor(
    private readonly rootName: string,
    private readonly root: Shape,
    private readonly pool: TextPool,
  ) {}

  push(piece: string): void {
    this.waiting.push(piece);
    this.waitingLength += piece.length;
    // Unfinished markup is searched from its start each time, so the text has to double before the next try.
    if (this.waitingLength >= this.text.length - this.at) this.scan();
  }

  end(): void {
    this.scan();
    if (!this.isRootClosed) throw unreadable('cutShort');
  }

  /** The records that have closed since the last call. */
  takeRecords(): FramedRecord[] {
    return this.records.splice(0);
  }

  private scan(): void {
    // Joining makes a flat string, where `+` would chain the pieces together.
    this.text = [this.text.slice(this.at)].concat(this.waiting.splice(0)).join('');
    this.at = this.waitingLength = 0;
    if (this.isInTitle) this.passTitle();
    if (!this.isInTitle) while (this.takeMarkup());
    if (this.text.length - this.at > MAX_RECORD_BYTES) throw tooLarge();
  }

  private passTitle(): void {
    const start = documentStartIn(this.text);
    this.isInTitle = start < 0;
    this.at = Math.max(start, 0);
  }

  /** Takes the text up to the next markup, and then that markup. False when it takes more of the file to do so. */
  private takeMarkup(): boolean {
    const { text } = this;
    const parent: OpenElement | undefined = this.open[this.open.length - 1];
    const markupStart = text.indexOf('<', this.at);
    const textEnd = markupStart < 0 ? text.length : markupStart;
    parent?.text?.add(text.slice(this.at, textEnd));
    this.at = textEnd;
    if (markupStart < 0) return false;
    if (parent?.text === null && this.takeSteps()) return true;
    const markup = markupAt(text, markupStart);
    if (markup === null) return false;
    if (markup.end - markupStart > MAX_RECORD_BYTES) throw tooLarge();
    this.at = markup.end;
    if (markup.kind === 'start') {
      this.start(markup.name, markup.attributes);
      if (markup.isEmpty) this.close(markup.name);
    } else if (markup.kind === 'end') this.close(markup.name);
    else if (markup.kind === 'cdata') parent?.text?.add(text.slice(markupStart, markup.end));
    else if (markup.kind === 'declaration' && parent) throw unreadable('damaged');
    if ('name' in markup) this.passed = text.slice(markupStart, markup.end);
    return true;
  }

  /** Nearly all of a large file goes by in here. False when no step fits the markup that comes next. */
  private takeSteps(): boolean {
    const { text, open, at: from } = this;
    START_TAG.lastIndex = from;
    let name = START_TAG.exec(text)?.[1];
    while (name !== undefined && open.length > 0) {
      const child = open[open.length - 1].layout.children.get(name);
      if (!child) break;
      const match = this.take(child.skip, child) ?? this.take(child.step, child);
      name = match?.[match.length - 1];
    }
    return this.at > from;
  }

  private take(step: Step | null, child: Layout): RegExpExecArray | null {
    if (step === null) return null;
    const { pattern } = step;
    pattern.lastIndex = this.at;
    const match = pattern.exec(this.text);
    if (match === null || pattern.lastIndex === this.at) return null;
    this.at = pattern.lastIndex;
    this.passed = match[0];
    const { kept } = step.opens ? this.enter(child) : this.open[this.open.length - 1];
    this.keepTexts(kept, step.fields, match);
    if (match[match.length - 2] !== undefined) this.leave();
    return match;
  }

  private keepTexts(kept: Kept, fields: Field[], match: RegExpExecArray): void {
    for (let i = 0; i < fields.length; i++) {
      const number = match[2 * i + 1];
      if (number === undefined) this.keepText(kept, fields[i], match[2 * i + 2]);
      else if (number !== fields[i].defaultText) this.keep(kept, fields[i], number, number.length);
    }
  }

  private start(name: string, attributes: string): void {
    if (this.open.length >= MAX_NESTING) throw unreadable('nestedTooDeep');
    const parent: OpenElement | undefined = this.open[this.open.length - 1];
    if (parent?.text) {
      // Markup that a writer failed to escape: its tags go and its text stays.
      this.enter(new Layout(name, null)).text = parent.text;
      return;
    }
    const layout = parent ? parent.layout.meet(name, this.lastTagName) : this.rootLayout(name);
    const element = this.enter(layout);
    const shape = layout.field?.shape;
    if (shape === null) element.text = new LongText();
    else if (attributes && shape?.texts.some((text) => text.startsWith('@')))
      this.keep(element.kept, ATTRIBUTES, this.pool.attributes(attributes), attributes.length);
  }

  private readonly lastTagName = (): string => LAST_TAG.exec(this.passed)?.[1] ?? '';

  private rootLayout(name: string): Layout {
    if (this.isRootClosed) throw unreadable('damaged');
    if (localNameOf(name) !== this.rootName) throw unreadable('otherXml');
    return new Layout(name, { name, shape: this.root, defaultText: undefined });
  }

  private close(name: string): void {
    if (this.open[this.open.length - 1]?.layout.name !== name) throw unreadable('damaged');
    this.leave();
  }

  private enter(layout: Layout): OpenElement {
    const element: OpenElement = { layout, kept: [], text: null, bytesBefore: this.recordBytes };
    if (layout.field?.shape?.visit) this.recordBytes = 0;
    this.open.push(element);
    return element;
  }

  private leave(): void {
    const { layout, kept, text, bytesBefore } = this.open.pop()!;
    const { field } = layout;
    const parent: OpenElement | undefined = this.open[this.open.length - 1];
    this.isRootClosed = parent === undefined;
    if (field === null) return;
    if (field.shape?.visit) {
      this.records.push({ shape: field.shape, kept });
      this.recordBytes = bytesBefore;
    } else if (text) this.keepText(parent.kept, field, text.whole());
    else if (parent && kept.length > 0) this.keep(parent.kept, field, kept, 0);
  }

  private keepText(kept: Kept, field: Field, markup: string | undefined): void {
    if (markup && markup !== field.defaultText) this.keep(kept, field, this.pool.text(markup), markup.length);
  }

  private keep(kept: Kept, field: Field, content: Kept[number], bytes: number): void {
    this.recordBytes += bytes + VALUE_BYTES;
    if (this.recordBytes > MAX_RECORD_BYTES) throw tooLarge();
    kept.push(field, content);
  }
}
