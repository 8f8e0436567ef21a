import { parseArgs } from 'node:util';

import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';

import { CODE_PAGES } from '@/lib/io/text/code-pages';

import { usageFailure } from './failure';

const OPTIONS = {
  out: { type: 'string' },
  project: { type: 'string' },
  start: { type: 'string' },
  today: { type: 'string' },
  shift: { type: 'string' },
  language: { type: 'string' },
  encoding: { type: 'string' },
  resource: { type: 'string', multiple: true },
  code: { type: 'string', multiple: true },
  wbs: { type: 'string', multiple: true },
  trade: { type: 'string', multiple: true },
  word: { type: 'string', multiple: true },
  entry: { type: 'string' },
  since: { type: 'string' },
  job: { type: 'string' },
  card: { type: 'string' },
  by: { type: 'string' },
  'write-in': { type: 'boolean' },
  json: { type: 'boolean' },
  changed: { type: 'boolean' },
  overdue: { type: 'boolean' },
  late: { type: 'boolean' },
  critical: { type: 'boolean' },
  milestones: { type: 'boolean' },
  query: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
} as const;

type Parsed = ReturnType<typeof parseArgs<{ options: typeof OPTIONS; allowPositionals: true }>>;

export type Options = Parsed['values'];

export function parseArguments(given: readonly string[]): Parsed {
  // parseArgs takes the "-1" of "--shift -1" for an option.
  const args: string[] = [];
  for (const arg of given) args.push(args.at(-1) === '--shift' && /^-\d/.test(arg) ? `${args.pop()}=${arg}` : arg);
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw usageFailure((error as Error).message.replace(/ To specify a positional.*/s, ''));
  }
}

export function encodingOf({ encoding }: Options): string | null {
  if (encoding === undefined) return null;
  const label = normalizeEncoding(encoding);
  if (label !== null && CODE_PAGES.includes(label)) return label;
  throw usageFailure(`Unknown --encoding "${encoding}". Use one of: ${CODE_PAGES.join(', ')}.`);
}

export function refuseOtherOptions(command: string, options: Options, taken: (keyof Options)[]): void {
  const stray = (Object.keys(options) as (keyof Options)[]).find((name) => !taken.includes(name));
  if (stray) throw usageFailure(`${command} takes no --${stray}.`);
}
