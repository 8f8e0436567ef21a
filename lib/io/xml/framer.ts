import { MAX_NESTING, MAX_RECORD_BYTES } from '../limits';
import { tooLarge, unreadable } from '../read-error';
import type { Decode } from '../text/decoder';
import { LongText } from '../text/long-text';
import type { Batches } from './batches';
import { cutsFor, type Cuts } from './cuts';
import { documentStartIn, markupAt, namespacesIn, prefixOf, type Namespaces } from './markup';
import type { Place } from './shape';
import { FORBIDDEN } from './xml-text';

/** What a format's documents are known by. */
export interface Vocabulary {
  /** Matches the root's local name. */
  root: RegExp;
  /** An element is foreign where its namespace is neither one of these nor the root's. Some tools give none. */
  namespace: RegExp;
}

interface OpenElement {
  name: string;
  /** Null for an element that is cut out. */
  place: Place | null;
  namespaces: Namespaces;
  /** Null where the children have to be taken one by one. */
  cuts: Cuts | null;
  /** Gathers the content of an element that holds text. */
  text: LongText | null;
}

/** The root's prefix goes into patterns, whose size is limited. */
const LONGEST_PREFIX = 100;

/** Splits a stream of XML into records and cuts out the elements that nobody needs. It reads no values. */
export class Framer {
  private text = '';
  private at = 0;
  private readonly waiting: string[] = [];
  private waitingLength = 0;
  private readonly open: OpenElement[] = [];
  private readonly cutsByPlace = new Map<Place | null, Cuts>();
  private rootTag: { prefix: string; namespace: string | undefined } | null = null;
  private isInTitle = true;

  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly root: Place,
    private readonly decode: Decode,
    private readonly batches: Batches,
  ) {}

  push(piece: string): void {
    this.waiting.push(piece);
    this.waitingLength += piece.length;
    // Unfinished markup is searched from its start each time, so the text has to double before the next try.
    if (this.waitingLength >= this.text.length - this.at) this.scan();
  }

  end(): void {
    this.scan();
    if (this.rootTag === null || this.open.length > 0) throw unreadable('cutShort');
  }

  private scan(): void {
    // Joining makes a flat string, where `+` would chain the pieces together.
    this.text = [this.text.slice(this.at)].concat(this.waiting.splice(0)).join('');
    this.at = this.isInTitle ? documentStartIn(this.text) : 0;
    this.waitingLength = 0;
    this.isInTitle = this.at < 0;
    if (this.isInTitle) this.at = 0;
    else while (this.takePlainMarkup() || this.takeMarkup());
    if (this.text.length - this.at > MAX_RECORD_BYTES) throw tooLarge();
  }

  /** Nearly all of a large file goes by in here. Where this finds nothing, `takeMarkup` gives the same result. */
  private takePlainMarkup(): boolean {
    const { open, at: from } = this;
    const parent: OpenElement | undefined = open[open.length - 1];
    if (!parent?.cuts) return false;
    const pattern = parent.cuts.children;
    pattern.lastIndex = from;
    const { 2: leaf, 3: leafName, 4: endName, 5: startName } = pattern.exec(this.text)!;
    this.at = pattern.lastIndex;
    if (leaf !== undefined && parent.place?.child(leafName)) this.batches.add(leaf);
    if (endName !== undefined) this.close(endName);
    else if (startName !== undefined) this.startPlain(parent, startName);
    return this.at > from;
  }

  private startPlain(parent: OpenElement, name: string): void {
    const place = parent.place?.child(name) ?? null;
    const siblings = place?.shape?.neededIf && this.open.length + 1 < MAX_NESTING && this.cutsOf(place).siblings;
    if (siblings) siblings.lastIndex = this.at - name.length - '<>'.length;
    if (siblings && siblings.test(this.text)) this.at = siblings.lastIndex;
    else this.start(name, '');
  }

  /** Takes the text up to the next markup, and then that markup. Returns false when that needs more of the file. */
  private takeMarkup(): boolean {
    const { text } = this;
    const parent: OpenElement | undefined = this.open[this.open.length - 1];
    const markupStart = text.indexOf('<', this.at);
    const textEnd = markupStart < 0 ? text.length : markupStart;
    parent?.text?.add(text.slice(this.at, textEnd));
    this.at = textEnd;
    const match = markupStart < 0 ? null : markupAt(text, markupStart);
    if (match === null) return false;
    const { 0: markup, 1: slash, 2: name, 3: attributes, 4: declaration } = match;
    if (markup.length > MAX_RECORD_BYTES) throw tooLarge();
    if (declaration && parent) throw unreadable('damaged');
    this.at += markup.length;
    if (markup.startsWith('<![')) parent?.text?.add(markup);
    if (name && !slash) this.start(name, attributes);
    if (name && (slash || attributes.endsWith('/'))) this.close(name);
    return true;
  }

  private start(name: string, attributes: string): void {
    const { open } = this;
    if (open.length >= MAX_NESTING) throw unreadable('nestedTooDeep');
    const parent: OpenElement | undefined = open[open.length - 1];
    const namespaces = namespacesIn(attributes, parent?.namespaces);
    const prefix = prefixOf(name);
    if (!parent) this.noteRoot(name, prefix, namespaces);
    const place = !parent ? this.root : this.isOwn(namespaces[prefix]) ? (parent.place?.child(name) ?? null) : null;
    // Inside a text, an element is markup that a writer failed to escape. Its tags go and its text stays.
    const text = parent?.text ?? (place?.shape === null ? new LongText() : null);
    const hasCuts = !text && open.length + 1 < MAX_NESTING && this.isOwn(namespaces[this.rootTag!.prefix]);
    open.push({ name, place, namespaces, text, cuts: hasCuts ? this.cutsOf(place) : null });
    const needsAttributes = attributes !== '' && place?.shape?.texts.some((own) => own.startsWith('@'));
    if (place?.shape) this.batches.start(name.slice(prefix.length), needsAttributes ? this.decode(attributes) : '');
  }

  private close(name: string): void {
    const element = this.open.pop();
    if (element?.name !== name) throw unreadable('damaged');
    const { place, text } = element;
    if (place?.shape) this.batches.end(place.shape.visit !== undefined);
    else if (place) this.batches.addText(place.name, this.decode(text!.whole()).replace(FORBIDDEN, ''));
  }

  private noteRoot(name: string, prefix: string, namespaces: Namespaces): void {
    if (this.rootTag || prefix.length > LONGEST_PREFIX) throw unreadable('damaged');
    if (!this.vocabulary.root.test(name.slice(prefix.length))) throw unreadable('otherXml');
    this.rootTag = { prefix, namespace: namespaces[prefix] };
  }

  private isOwn(namespace: string | undefined): boolean {
    return !namespace || namespace === this.rootTag!.namespace || this.vocabulary.namespace.test(namespace);
  }

  private cutsOf(place: Place | null): Cuts {
    let cuts = this.cutsByPlace.get(place);
    if (!cuts) this.cutsByPlace.set(place, (cuts = cutsFor(place, this.rootTag!.prefix)));
    return cuts;
  }
}
