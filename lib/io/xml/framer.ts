import { MAX_NESTING, MAX_RECORD_BYTES } from '../limits';
import { tooLarge, unreadable } from '../read-error';
import { LongText } from '../text/long-text';
import { Layout, localNameOf } from './layout';
import { documentStartIn, markupAt } from './markup';
import type { Shape } from './shape';
import type { Step } from './step';
import type { ValueBuilder, Values } from './values';

const START_TAG = /<([\w:.-]+)/y;
const LAST_TAG = /<\/?([\w:.-]+)[^<]*$/;

interface FramedRecord {
  shape: Shape;
  values: Values | null;
  groupCount: number;
}

interface OpenElement {
  layout: Layout;
  values: Values | null;
  /** Gathers the markup of an element that holds text. */
  text: LongText | null;
  /** How many groups the record around it held before it started. */
  groupsBefore: number;
}

/** Splits a stream of XML into records and cuts out unneeded elements. It reads no text. */
export class Framer {
  /** Those that have closed. Take them out. */
  readonly records: FramedRecord[] = [];
  private text = '';
  private at = 0;
  private readonly waiting: string[] = [];
  private waitingLength = 0;
  /** The markup that was taken last, to learn what a new name follows. */
  private passed = '';
  private readonly open: OpenElement[] = [];
  private isInTitle = true;
  private isRootClosed = false;

  constructor(
    private readonly rootName: string,
    private readonly root: Shape,
    private readonly builder: ValueBuilder,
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
      if (child.step !== null && this.at > from) child.noteStop();
      const match = (child.step && this.take(child.step, child)) ?? (child.entry && this.take(child.entry, child));
      name = match?.[match.length - 1];
    }
    return this.at > from;
  }

  private take(step: Step, child: Layout): RegExpExecArray | null {
    const { regExp, slots } = step.compiled();
    regExp.lastIndex = this.at;
    const match = regExp.exec(this.text);
    if (match === null || regExp.lastIndex === this.at) return null;
    this.at = regExp.lastIndex;
    this.passed = match[0];
    const element = step.opens ? this.enter(child) : this.open[this.open.length - 1];
    element.values = this.builder.withMatch(element.values, slots, match);
    if (match[match.length - 2] !== undefined) this.leave();
    return match;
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
      element.values = this.builder.ofAttributes(attributes);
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
    const element: OpenElement = { layout, values: null, text: null, groupsBefore: this.builder.groupCount };
    if (layout.field?.shape?.visit) this.builder.groupCount = 0;
    this.open.push(element);
    return element;
  }

  private leave(): void {
    const { builder, open } = this;
    const { layout, values, text, groupsBefore } = open.pop()!;
    const { field } = layout;
    const parent: OpenElement | undefined = open[open.length - 1];
    this.isRootClosed = parent === undefined;
    if (field === null) return;
    if (field.shape?.visit) {
      this.records.push({ shape: field.shape, values, groupCount: builder.groupCount });
      builder.groupCount = groupsBefore;
    } else if (text) {
      const content = text.whole();
      layout.noteText(content);
      if (content) parent.values = builder.withText(parent.values, field, content);
    } else if (parent) parent.values = builder.withGroup(parent.values, field, values);
  }
}
