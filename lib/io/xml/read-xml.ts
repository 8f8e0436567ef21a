import type { ByteSource } from '../byte-source';
import { MEGABYTE } from '../limits';
import type { Pacer } from '../pacer';
import { tooLarge } from '../read-error';
import { readPieces } from '../text/pieces';
import { XmlEncoding, type EncodingContext } from './encoding';
import { Framer, type Kept } from './framer';
import type { Field, Shape } from './shape';
import { TextPool, type PooledText } from './text-pool';

export interface XmlContext extends EncodingContext {
  pacer: Pacer;
}

/** Room for a title and the XML declaration. */
const HEAD_BYTES = 8192;

/** A rough account of what a reader holds on to, since a file within the size limit can be all rows or all notes. */
const MAX_HELD_BYTES = 400 * MEGABYTE;
const BYTES_PER_RECORD = 200;
const BYTES_PER_CHILD = 20;

/** Visits the records of `root` as each one closes. Progress fills the pacer's current stage. */
export async function readXml(source: ByteSource, context: XmlContext, rootName: string, root: Shape): Promise<void> {
  const { pacer } = context;
  const pool = new TextPool();
  const framer = new Framer(rootName, root, pool);
  const head = await source.readBinary(0, HEAD_BYTES);
  let encoding: XmlEncoding | undefined;
  let recordBytes = 0;

  const visitRecords = async (encoding: XmlEncoding): Promise<void> => {
    if (recordBytes + pool.length > MAX_HELD_BYTES) throw tooLarge();
    await pool.parseNew(encoding, pacer);
    await pacer.each(framer.takeRecords(), ({ shape, kept }) => {
      const values = valuesOf(kept, encoding) ?? {};
      if (!meetsCondition(values, shape)) return;
      recordBytes += BYTES_PER_RECORD + (kept.length / 2) * BYTES_PER_CHILD;
      shape.visit!(values);
    });
  };

  await readPieces(source, pacer, (piece, marked) => {
    encoding ??= new XmlEncoding(head, marked, context);
    framer.push(piece);
    return visitRecords(encoding);
  });
  framer.end();
  await visitRecords(encoding!);
}

interface Values {
  [name: string]: string | Values[];
}

function meetsCondition(values: Values, { condition }: Shape): boolean {
  if (!condition) return true;
  const text = values[condition.name];
  return typeof text === 'string' && condition.pattern.test(text);
}

/** Text stands by its name, and an element with children joins the list of its name. Null when there is neither. */
function valuesOf(kept: Kept, encoding: XmlEncoding): Values | null {
  let values: Values | null = null;
  for (let i = 0; i < kept.length; i += 2) {
    const field = kept[i] as Field;
    const content = kept[i + 1];
    if (typeof content === 'string') (values ??= {})[field.name] = content;
    else if (field.shape !== null) {
      const child = valuesOf(content as Kept, encoding);
      if (child !== null && meetsCondition(child, field.shape))
        (((values ??= {})[field.name] ??= []) as Values[]).push(child);
    } else {
      const { parsed, isGarbled } = content as PooledText;
      if (isGarbled) encoding.reportGarbled();
      if (typeof parsed !== 'string') Object.assign((values ??= {}), parsed);
      else if (parsed !== '' && parsed !== field.defaultText) (values ??= {})[field.name] = parsed;
    }
  }
  return values;
}
