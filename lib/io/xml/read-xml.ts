import type { ByteSource } from '../byte-source';
import { MEGABYTE } from '../limits';
import type { Pacer } from '../pacer';
import { tooLarge } from '../read-error';
import { readPieces } from '../text/pieces';
import { XmlEncoding, type EncodingContext } from './encoding';
import { Framer } from './framer';
import type { Shape } from './shape';
import { TextPool } from './text-pool';
import { ValueBuilder } from './values';

export interface XmlContext extends EncodingContext {
  pacer: Pacer;
}

/** Room for a title and the XML declaration. */
const HEAD_BYTES = 8192;
/** Each call of the library has a cost of its own, so this many records and values may wait for one. */
const BACKLOG = 1000;

/** A rough account of what a reader holds on to, since a file within the size limit can be all rows or all notes. */
const MAX_HELD_BYTES = 400 * MEGABYTE;
const BYTES_PER_RECORD = 200;
const BYTES_PER_GROUP = 20;
const BYTES_PER_CHARACTER = 2;

/** Visits the records of `root` as each one closes. Progress fills the pacer's current stage. */
export async function readXml(source: ByteSource, context: XmlContext, rootName: string, root: Shape): Promise<void> {
  const { pacer } = context;
  const pool = new TextPool();
  const builder = new ValueBuilder(pool);
  const framer = new Framer(rootName, root, builder);
  const head = await source.readBinary(0, HEAD_BYTES);
  let encoding: XmlEncoding | undefined;
  let recordBytes = 0;

  const visitRecords = async (encoding: XmlEncoding): Promise<void> => {
    if (recordBytes + pool.length * BYTES_PER_CHARACTER > MAX_HELD_BYTES) throw tooLarge();
    await pool.parseNew(encoding, pacer);
    encoding.reportGarbled(builder.resolve());
    await pacer.each(framer.records.splice(0), ({ shape, values, groupCount }) => {
      const finished = builder.finished(values, shape);
      if (finished === null) return;
      recordBytes += BYTES_PER_RECORD + groupCount * BYTES_PER_GROUP;
      shape.visit!(finished);
    });
  };

  await readPieces(source, pacer, (piece, marked) => {
    encoding ??= new XmlEncoding(head, marked, context);
    framer.push(piece);
    const isDue = pool.hasFullBatch || framer.records.length + builder.pendingCount >= BACKLOG;
    return isDue ? visitRecords(encoding) : undefined;
  });
  framer.end();
  await visitRecords(encoding!);
}
