import type { Project } from '@/lib/model/schedule';
import { searchForm } from '@/lib/model/search-form';
import { PATH_SEPARATOR } from '@/lib/model/wbs-path';
import { NO_FILTER } from '@/lib/queries/filter';
import { choiceIndexOf } from '@/lib/trades/choice-index';
import {
  keyOfChoice,
  NO_TRADES,
  withChoiceToggled,
  type TradeChoice,
  type TradeChoices,
  type WhoSource,
} from '@/lib/trades/choices';
import { editOf, withEdit, withWordAdded } from '@/lib/trades/edits';
import { hasWords, wordsIn } from '@/lib/trades/word-finder';
import { COMMON_TRADES, OTHER_WORK, ownTrade, splitList, tradeName, type TradeId } from '@/lib/trades/word-lists';

import { Failure, usageFailure } from './failure';

const NEAR_NAMES_SHOWN = 8;

/** People also call the trades by these English names. */
const OTHER_SPELLINGS: Partial<Record<TradeId, string>> = {
  earthwork: 'earthworks, excavation, grading, groundwork, groundworks, sitework',
  concrete: 'concreting, formwork, rebar',
  steel: 'steelwork, structural steel, ironwork, ironworker, metals',
  masonry: 'mason, bricklayer, bricklaying, brickwork, blockwork',
  framing: 'framer, carpenter, carpentry',
  roofing: 'roof, roofs, roofer',
  drywall: 'drylining, gypsum, plaster, plasterer, plastering, ceilings',
  painting: 'paint, painter, decorating',
  flooring: 'floor, floors, tile, tiler, tiling',
  doors: 'door, glazing, glazier, glass, windows, doors and windows',
  electrical: 'electric, electrics, electrician',
  plumbing: 'plumber',
  hvac: 'mechanical, air conditioning, heating, ventilation, ductwork',
  fire: 'fire fighting, fire suppression, sprinkler, sprinklers, fire sprinklers',
  lifts: 'lift, elevator, elevators, escalators',
  landscaping: 'landscape, landscaper',
};

interface Candidate<Meaning = TradeChoice> {
  /** The first is the one to suggest. */
  names: string[];
  meaning: Meaning;
}

const choicesOf = (project: Project, kind: TradeChoice['kind']): TradeChoice[] =>
  choiceIndexOf(project, kind, NO_FILTER).entries.map(({ choice }) => choice);

/** The last name of a path, then each longer end of it. */
const endsOf = (path: string[]): string[] => path.map((_, i) => path.slice(-1 - i).join(PATH_SEPARATOR));

const CANDIDATES = {
  wbs: (project) =>
    choicesOf(project, 'branch').map((meaning, index) => ({
      names: 'path' in meaning ? [...endsOf(meaning.path), project.wbs[index].code] : [],
      meaning,
    })),
  code: (project) =>
    choicesOf(project, 'code').map((meaning) => ({
      names: meaning.kind === 'code' ? endsOf(meaning.path).map((end) => `${meaning.type}=${end}`) : [],
      meaning,
    })),
  resource: (project) =>
    choicesOf(project, 'resource').map((meaning) => ({ names: 'name' in meaning ? [meaning.name] : [], meaning })),
  trade: (_, language) =>
    [...COMMON_TRADES, OTHER_WORK].map((trade) => ({
      names: [trade, tradeName(trade, language), tradeName(trade, 'en'), ...splitList(OTHER_SPELLINGS[trade] ?? '')],
      meaning: { kind: 'trade', trade },
    })),
} satisfies Record<string, (project: Project, language: string) => Candidate[]>;

type NameOption = keyof typeof CANDIDATES;

/** A name that the project lacks is an error, since an empty look-ahead would say that the trade has no work. */
export function tradeChoicesOf(
  project: Project,
  options: Partial<Record<NameOption | 'word', string[]>>,
  language: string,
): TradeChoices & { language: string } {
  const chosen = (Object.keys(CANDIDATES) as NameOption[]).flatMap((option) => {
    const wanted = options[option] ?? [];
    const candidates: Candidate[] = wanted.length > 0 ? CANDIDATES[option](project, language) : [];
    return wanted.flatMap((name) => meaningsOf(option, name, candidates));
  });

  // A word joins the one trade that is picked. Beside none or several, it is a trade of its own.
  const trades = chosen.flatMap((choice) => (choice.kind === 'trade' ? [choice.trade] : []));
  let { edits } = NO_TRADES;
  for (const word of options.word ?? []) {
    if (!hasWords(word)) throw usageFailure(`--word takes a word, not "${word}".`);
    const trade = trades.length === 1 && trades[0] !== OTHER_WORK ? trades[0] : ownTrade(word.trim());
    edits = withEdit(edits, withWordAdded(editOf(edits, trade), word));
    chosen.push({ kind: 'trade', trade });
  }
  const distinct = new Map(chosen.map((choice) => [keyOfChoice(choice), choice]));
  return Array.from(distinct.values()).reduce(withChoiceToggled, { ...NO_TRADES, edits, language });
}

/** `--by` takes trade, resource, group or code:TYPE. */
export function whoSourceNamed(project: Project, name: string): WhoSource {
  if (name === 'trade' || name === 'resource' || name === 'group') return { kind: name };
  if (!name.startsWith('code:')) throw usageFailure(`--by takes trade, resource, group or code:TYPE, not "${name}".`);
  const types = new Set(choicesOf(project, 'code').flatMap((choice) => (choice.kind === 'code' ? [choice.type] : [])));
  const candidates = Array.from(types, (type) => ({ names: [`code:${type}`], meaning: type }));
  return { kind: 'code', type: meaningsOf('by', name, candidates)[0] };
}

const looseForm = (name: string): string =>
  searchForm(name)
    .trim()
    .replace(/ ?[>›] ?/g, '>')
    .replace(/ ?= ?/, '=');

/** "fire-protection" and "doors & glazing" are spelled well enough. */
const wordsForm = (name: string): string =>
  wordsIn(searchForm(name))
    .filter((word) => word !== 'and')
    .join('');

/** Letter case and accents count only where the name as typed exists. */
function meaningsOf<Meaning>(option: string, wanted: string, candidates: Candidate<Meaning>[]): Meaning[] {
  const exact = candidates.filter(({ names }) => names.includes(wanted));
  const formOf = option === 'trade' ? wordsForm : looseForm;
  const loose = formOf(wanted);
  const found =
    exact.length > 0 ? exact : candidates.filter(({ names }) => names.some((name) => formOf(name) === loose));
  if (loose === '' || found.length === 0) throw new Failure(unknownNameMessage(option, wanted, candidates));
  return found.map(({ meaning }) => meaning);
}

function unknownNameMessage(option: string, wanted: string, candidates: Candidate<unknown>[]): string {
  const opening = `Unknown --${option} "${wanted}".`;
  if (candidates.length === 0) return `${opening} This project has none.`;
  if (option === 'trade') return `${opening} Use one of: ${candidates.map(({ names }) => names[0]).join(', ')}.`;
  const nearest = Array.from(new Set(candidates.map(({ names }) => names[0])))
    .map((name) => ({ name, likeness: likenessOf(wanted, name) }))
    .sort((a, b) => b.likeness - a.likeness)
    .slice(0, NEAR_NAMES_SHOWN);
  return [`${opening} The nearest names are:`, ...nearest.map(({ name }) => `  ${name}`)].join('\n');
}

/** The share of letter pairs that two names have in common. */
function likenessOf(a: string, b: string): number {
  const [first, second] = [a, b].map((name) => {
    const text = ` ${looseForm(name)} `;
    return new Set(Array.from({ length: text.length - 1 }, (_, i) => text.slice(i, i + 2)));
  });
  return [...first].filter((pair) => second.has(pair)).length / (first.size + second.size);
}
