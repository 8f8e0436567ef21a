import { MAX_NESTING, MAX_RECORD_BYTES } from '../limits';
import { tooLarge, unreadable } from '../read-error';
import { markupAt } from './markup';
import { CLOSED_NAME, OPENED_NAME, Selector, SKIPPED_LEVELS, TEXT, TEXT_NAME, type Wanted } from './selector';
import { element, type Shape } from './shape';

/** What the library spends on each kept piece beside its text, as bytes toward the record's limit. */
const PIECE_BYTES = 100;
const NOTHING_WANTED = element([]);

export interface FramedRecord {
  shape: Shape;
  /** The markup of each wanted child, without what is not wanted inside it. */
  children: string[];
}

interface OpenElement {
  /** As written, with any prefix. */
  name: string;
  /** Null for an element that is being cut out. */
  wanted: Wanted | null;
  /** Null inside a text element, where all is kept. */
  selector: Selector | null;
  kept: string[];
  /** Shared with the enclosing elements up to the nearest record. */
  record: { bytes: number };
}

/** Splits a stream of XML into records and cuts out unneeded elements. It reads no value. */
export class Framer {
  private text = '';
  private at = 0;
  private readonly waiting: string[] = [];
  private waitingLength = 0;
  private prefix = '';
  private cutter = new Selector(NOTHING_WANTED, '');
  private readonly open: OpenElement[] = [];
  private readonly records: FramedRecord[] = [];
  private isRootClosed = false;

  constructor(
    private readonly rootName: string,
    private readonly root: Shape,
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
    while (this.takePlain() || this.takeAny());
    if (this.text.length - this.at > MAX_RECORD_BYTES) throw tooLarge();
  }

  private takePlain(): boolean {
    const depth = this.open.length;
    const selector = depth > 0 && depth + SKIPPED_LEVELS <= MAX_NESTING ? this.open[depth - 1].selector : null;
    if (selector === null) return false;
    const { next } = selector;
    next.lastIndex = this.at;
    const match = next.exec(this.text)!;
    this.at = next.lastIndex;
    if (match[TEXT_NAME] !== undefined) {
      const wanted = selector.wanted.get(match[TEXT_NAME]);
      if (wanted?.selector) this.passEmpty(this.prefix + match[TEXT_NAME]);
      else if (wanted) this.keepElement(wanted, match[TEXT], match[TEXT].length);
    } else if (match[OPENED_NAME] !== undefined) this.start(this.prefix + match[OPENED_NAME], '');
    else if (match[CLOSED_NAME] !== undefined) this.close(this.prefix + match[CLOSED_NAME]);
    else return false;
    return true;
  }

  private takeAny(): boolean {
    const { text } = this;
    const markupStart = text.indexOf('<', this.at);
    const isInText = this.open[this.open.length - 1]?.selector === null;
    const textEnd = markupStart < 0 ? text.length : markupStart;
    if (isInText && textEnd > this.at) this.keep(text.slice(this.at, textEnd));
    this.at = textEnd;
    const markup = markupStart < 0 ? null : markupAt(text, markupStart);
    if (markup === null) return false;
    if (markup.end - markupStart > MAX_RECORD_BYTES) throw tooLarge();
    this.at = markup.end;
    if (markup.kind === 'start') {
      this.start(markup.name, markup.attributes);
      if (markup.isEmpty) this.close(markup.name);
    } else if (markup.kind === 'end') this.close(markup.name);
    else if (markup.kind === 'cdata' && isInText) this.keep(text.slice(markupStart, markup.end));
    else if (markup.kind === 'declaration' && this.open.length > 0) throw unreadable('damaged');
    return true;
  }

  private passEmpty(name: string): void {
    this.start(name, '');
    this.close(name);
  }

  private start(name: string, attributes: string): void {
    if (this.open.length >= MAX_NESTING) throw unreadable('nestedTooDeep');
    const localName = name.slice(name.indexOf(':') + 1);
    const parent: OpenElement | undefined = this.open[this.open.length - 1];
    if (parent?.selector === null) {
      // Markup that a writer failed to escape: its tags go and its text stays.
      this.open.push({ name, wanted: null, selector: null, kept: parent.kept, record: parent.record });
      return;
    }
    const wanted = parent ? (parent.selector.wanted.get(localName) ?? null) : this.startRoot(name, localName);
    const selector = wanted ? wanted.selector : this.cutter;
    const record = !parent || selector?.shape.visit ? { bytes: 0 } : parent.record;
    this.open.push({ name, wanted, selector, kept: [], record });
    if (attributes && selector?.wantsAttributes) this.keep(`<${localName}${attributes} />`);
  }

  private startRoot(name: string, localName: string): Wanted {
    if (this.isRootClosed) throw unreadable('damaged');
    if (localName !== this.rootName) throw unreadable('otherXml');
    const prefix = name.slice(0, -localName.length);
    this.prefix = /^\w+:$/.test(prefix) ? prefix : '';
    this.cutter = new Selector(NOTHING_WANTED, this.prefix);
    return { startTag: '', endTag: '', defaultText: undefined, selector: new Selector(this.root, this.prefix) };
  }

  private close(name: string): void {
    const closed = this.open.pop();
    if (closed?.name !== name) throw unreadable('damaged');
    const { wanted, selector, kept } = closed;
    if (selector?.shape.visit) this.records.push({ shape: selector.shape, children: kept });
    else if (wanted && this.open.length > 0) this.keepElement(wanted, kept.join(''), 0);
    this.isRootClosed = this.open.length === 0;
  }

  private keepElement(wanted: Wanted, content: string, newBytes: number): void {
    if (content && content !== wanted.defaultText) this.keep(wanted.startTag + content + wanted.endTag, newBytes);
  }

  private keep(markup: string, newBytes = markup.length): void {
    const { kept, record } = this.open[this.open.length - 1];
    record.bytes += newBytes + PIECE_BYTES;
    if (record.bytes > MAX_RECORD_BYTES) throw tooLarge();
    kept.push(markup);
  }
}
