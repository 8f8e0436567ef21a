import crew from './crew.json';
import general from './general.json';
import intake from './intake.json';
import jobs from './jobs.json';
import lookahead from './lookahead.json';
import meaning from './meaning.json';
import phone from './phone.json';
import writers from './writers.json';

/** New messages by area and then by language, until they are folded into the languages' own files. */
const DRAFTS: Record<string, object | undefined>[] = [intake, meaning, writers, jobs, lookahead, crew, phone, general];

export type DraftMessages = typeof intake.en &
  typeof meaning.en &
  typeof writers.en &
  typeof jobs.en &
  typeof lookahead.en &
  typeof crew.en &
  typeof phone.en &
  typeof general.en;

type Tree = Record<string, unknown>;

function merged(base: Tree, added: Tree): Tree {
  const result = { ...base };
  for (const [key, value] of Object.entries(added)) {
    const isBranch = typeof value === 'object' && !('other' in value!) && typeof base[key] === 'object';
    result[key] = isBranch ? merged(base[key] as Tree, value as Tree) : value;
  }
  return result;
}

export function withDrafts(messages: object, language: string): object {
  return DRAFTS.flatMap((draft) => [draft.en, draft[language] ?? {}] as Tree[]).reduce(merged, messages as Tree);
}
