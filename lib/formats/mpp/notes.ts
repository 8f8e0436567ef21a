import { untilZero, type Binary } from '../../io/ole/binary';
import { decoderFor, type Decode } from '../../io/text/decoder';
import type { TaskRecord } from '../../msproject/records';
import type { ReadContext } from '../reader';
import { RtfReader, type TextRun } from './rtf';

export interface StoredNote {
  task: TaskRecord;
  bytes: Binary;
}

const BYTES_PER_STEP = 1024;
/** Project allows 64,000 characters. */
const MAX_NOTE_LENGTH = 128 * 1024;

/** Gives each task its note as plain text. A note that can't be read is counted, and costs nothing else. */
export async function readNotes(notes: readonly StoredNote[], { pacer, warnings }: ReadContext): Promise<void> {
  const decoders = new Map<number | null, Decode | null>([[null, (text) => text]]);
  const finish = (task: TaskRecord, runs: readonly TextRun[] | null): void => {
    const isReadable =
      runs !== null && lengthOf(runs) <= MAX_NOTE_LENGTH && runs.every(({ codePage }) => decoders.get(codePage));
    if (isReadable) task.notes = runs.map(({ codePage, text }) => decoders.get(codePage)!(text)).join('');
    else warnings.unreadableValues += 1;
  };

  // Most notes are short and in a code page already met. Only the others pay for awaiting.
  const waiting: { task: TaskRecord; reader: RtfReader }[] = [];
  await pacer.track(notes, ({ task, bytes }) => {
    const reader = new RtfReader(asRtf(bytes));
    const isReady = !reader.advance(BYTES_PER_STEP) && reader.runs.every(({ codePage }) => decoders.has(codePage));
    if (isReady) finish(task, reader.isTooDeep ? null : reader.runs);
    else waiting.push({ task, reader });
  });
  for (const { task, reader } of waiting) {
    do await pacer.step();
    while (reader.advance(16 * BYTES_PER_STEP) && reader.runs.length <= MAX_NOTE_LENGTH);
    for (const codePage of new Set(reader.runs.map((run) => run.codePage))) {
      if (codePage !== null && !decoders.has(codePage)) decoders.set(codePage, await decoderFor(codePage));
    }
    finish(task, reader.isTooDeep ? null : reader.runs);
  }
}

function lengthOf(runs: readonly TextRun[]): number {
  return runs.reduce((length, { text }) => length + text.length, 0);
}

/** Other tools store a note as bare text. */
function asRtf(bytes: Binary): Binary {
  if (bytes.startsWith('{\\rtf')) return bytes;
  const text = untilZero(bytes.slice(0, MAX_NOTE_LENGTH + 1));
  return /^\s*\{\s*\\/.test(text) ? text : text.replace(/\r\n?/g, '\n').replace(/[\\{}\n]/g, '\\$&');
}
