import type { ByteSource } from '../byte-source';
import { MEGABYTE } from '../limits';
import type { Pacer } from '../pacer';
import { tooLarge } from '../read-error';
import { readPieces } from '../text/pieces';
import { XmlEncoding, type EncodingContext } from './encoding';
import { Framer, type FramedRecord } from './framer';
import { addTo, parseElements, type ElementValues, type ParsedElement } from './parse-elements';
import type { Shape } from './shape';

export interface XmlContext extends EncodingContext {
  pacer: Pacer;
}

/** Room for the XML declaration. */
const HEAD_BYTES = 4096;
/** One call of the library cannot be interrupted. This much markup takes it a few milliseconds on Hermes. */
const BATCH_LENGTH = 12 * 1024;
const REMEMBERED_ELEMENTS = 20_000;
const REMEMBERED_LENGTH = 1024;

/** A rough account of what a reader holds on to, since a file within the size limit can be all rows or all notes. */
const MAX_HELD_BYTES = 400 * MEGABYTE;
const BYTES_PER_RECORD = 200;
const BYTES_PER_CHILD = 20;

/** Visits the records of `root` as each one closes. Progress fills the pacer's current stage. */
export async function readXml(source: ByteSource, context: XmlContext, rootName: string, root: Shape): Promise<void> {
  const framer = new Framer(rootName, root);
  const head = await source.readBinary(0, HEAD_BYTES);
  let parser: RecordParser | undefined;
  await readPieces(source, context.pacer, (piece, marked) => {
    parser ??= new RecordParser(context.pacer, new XmlEncoding(head, marked, context));
    framer.push(piece);
    return parser.visit(framer.takeRecords());
  });
  framer.end();
  await parser?.visit(framer.takeRecords());
}

/** A child of one or more records. */
interface Child {
  markup: string;
  parsed: ParsedElement | null;
  isGarbled: boolean;
}

/** Most children repeat an earlier one to the letter (a flag, a date, a code), and the library parses those once. */
class RecordParser {
  private readonly remembered = new Map<string, Child>();
  private batches: Child[][] = [];
  private roomInBatch = 0;
  private heldBytes = 0;

  constructor(
    private readonly pacer: Pacer,
    private readonly encoding: XmlEncoding,
  ) {}

  async visit(records: FramedRecord[]): Promise<void> {
    const childrenOfEach = records.map(this.childrenOf);
    if (this.heldBytes > MAX_HELD_BYTES) throw tooLarge();
    for (const batch of this.batches) {
      await this.pacer.step();
      const written = batch.map((child) => child.markup);
      const markups = await this.encoding.decode(written);
      parseElements(markups).forEach((parsed, index) => {
        batch[index].parsed = parsed;
        batch[index].isGarbled = this.encoding.isGarbled(written[index], markups[index]);
      });
    }
    this.batches = [];
    this.roomInBatch = 0;
    await this.pacer.each(records, ({ shape }, index) => shape.visit?.(this.valuesOf(childrenOfEach[index])));
  }

  private readonly childrenOf = ({ children }: FramedRecord): Child[] => {
    this.heldBytes += BYTES_PER_RECORD + children.length * BYTES_PER_CHILD;
    return children.map(this.childFor);
  };

  private readonly childFor = (markup: string): Child => {
    let child = this.remembered.get(markup);
    if (child) return child;
    child = { markup, parsed: null, isGarbled: false };
    if (this.remembered.size >= REMEMBERED_ELEMENTS) this.remembered.clear();
    if (markup.length <= REMEMBERED_LENGTH) this.remembered.set(markup, child);
    if (this.roomInBatch <= 0) {
      this.batches.push([]);
      this.roomInBatch = BATCH_LENGTH;
    }
    this.batches[this.batches.length - 1].push(child);
    this.roomInBatch -= markup.length;
    this.heldBytes += markup.length;
    return child;
  };

  private valuesOf(children: Child[]): ElementValues {
    const values: ElementValues = {};
    for (let i = 0; i < children.length; i++) {
      addTo(values, children[i].parsed!);
      if (children[i].isGarbled) this.encoding.reportGarbled();
    }
    return values;
  }
}
