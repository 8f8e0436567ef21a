import { XMLParser } from 'fast-xml-parser';

import { MEGABYTE } from '../limits';
import { tooLarge } from '../read-error';
import type { Batch } from './batches';
import type { Place } from './shape';
import { FORBIDDEN } from './xml-text';

/** The library's ordered form of a text, or of an element: its children under its name, and then its attributes. */
type LibraryNode = { '#text'?: string; ':@'?: Record<string, string> } & Record<string, LibraryNode[]>;

interface OpenElement {
  place: Place;
  /** Text stands by its name, and an element with children joins the list of its name. Null while there is nothing. */
  values: Record<string, string | object[]> | null;
  text: string;
}

const library = new XMLParser({
  // The ordered form is the cheaper one, and keeps each record in its turn.
  preserveOrder: true,
  // These two spare it work on every element that changes nothing here.
  jPath: false,
  tagValueProcessor: () => undefined,
  // An ID such as 0010 or 1.10 is text.
  parseTagValue: false,
  // The library would trim on each side of a CDATA section too.
  trimValues: false,
  // Without this it leaves numeric references undecoded.
  htmlEntities: true,
  ignoreAttributes: false,
  attributeNamePrefix: '@',
});

const MAX_GROUPS_PER_RECORD = 100_000;
/** A rough account of what a reader holds on to, since a file within the size limit can be all rows or all notes. */
const MAX_HELD_BYTES = 400 * MEGABYTE;
const HELD_BYTES = { record: 200, group: 50, character: 2 };
/** A text up to this long is mostly a date or a number, and weighs no more than its share of the record. */
const SHORT_TEXT = 20;

/** Has the library parse each batch, and visits the records in its result. */
export class RecordReader {
  /** The first entry stands for the document, and each later one for the element at that depth. */
  private readonly open: OpenElement[];
  private heldBytes = 0;
  private mayHoldForbidden = false;

  constructor(root: Place) {
    this.open = [{ place: root, values: null, text: '' }];
  }

  read({ xml, resumedDepth, openDepth }: Batch): void {
    // The library decodes the references to U+FFFE and U+FFFF.
    this.mayHoldForbidden = xml.includes('&#');
    this.walk(library.parse(xml), 0, resumedDepth, openDepth);
    if (this.heldBytes > MAX_HELD_BYTES) throw tooLarge();
  }

  /** The first node at each depth below `resumedDepth` is open already, and the last below `openDepth` stays open. */
  private walk(nodes: LibraryNode[], depth: number, resumedDepth: number, openDepth: number): void {
    const { open } = this;
    const parent = open[depth];
    for (let i = 0, last = nodes.length - 1; i <= last; i++) {
      const node = nodes[i];
      for (const name in node) {
        if (name === '#text') parent.text += node[name];
        else if (name !== ':@') {
          const children = node[name];
          const isResumed = i === 0 && depth < resumedDepth;
          const staysOpen = i === last && depth < openDepth;
          const place = depth === 0 ? parent.place : parent.place.child(name)!;
          if (place.shape === null && children.length === 1 && !isResumed && !staysOpen) {
            this.addText(parent, place, children[0]['#text']!);
            continue;
          }
          if (!isResumed) open[depth + 1] = { place, values: node[':@'] ?? null, text: '' };
          this.walk(children, depth + 1, isResumed ? resumedDepth : 0, staysOpen ? openDepth : 0);
          if (!staysOpen) this.close(open[depth + 1], parent);
        }
      }
    }
  }

  private close({ place, values, text }: OpenElement, parent: OpenElement): void {
    const { name, shape } = place;
    if (shape === null) this.addText(parent, place, text);
    else if (shape.visit) {
      this.heldBytes += HELD_BYTES.record;
      shape.visit(values ?? {});
    } else if (values) {
      this.heldBytes += HELD_BYTES.group;
      const list = ((parent.values ??= {})[name] ??= []) as object[];
      if (list.push(values) > MAX_GROUPS_PER_RECORD) throw tooLarge();
    }
  }

  private addText(parent: OpenElement, { name, defaultText }: Place, text: string): void {
    const value = (this.mayHoldForbidden ? text.replace(FORBIDDEN, '') : text).trim();
    if (value.length > SHORT_TEXT) this.heldBytes += value.length * HELD_BYTES.character;
    if (value !== '' && !defaultText?.test(value)) (parent.values ??= {})[name] = value;
  }
}
