import type { ByteSource } from '../byte-source';
import type { Pacer } from '../pacer';
import { readPieces } from '../text/pieces';
import { Batches } from './batches';
import { xmlDecoderFor, type EncodingContext } from './encoding';
import { Framer, type Vocabulary } from './framer';
import { RecordReader } from './records';
import { Place, type Shape } from './shape';

/** Visits the records of `shape` as each one closes. Progress fills the pacer's current stage. */
export async function readXml(
  source: ByteSource,
  context: EncodingContext & { pacer: Pacer },
  vocabulary: Vocabulary,
  shape: Shape,
): Promise<void> {
  const root = new Place('', shape);
  const batches = new Batches();
  const records = new RecordReader(root);
  const readBatches = async (): Promise<void> => {
    for (const batch of batches.ready.splice(0)) {
      await context.pacer.step();
      records.read(batch);
    }
  };
  let framer: Framer | undefined;
  await readPieces(source, context.pacer, async (piece, marked) => {
    framer ??= new Framer(vocabulary, root, await xmlDecoderFor(source, marked, context), batches);
    framer.push(piece);
    await readBatches();
  });
  framer!.end();
  await readBatches();
}
