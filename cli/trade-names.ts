import type { Project } from '@/lib/model/schedule';
import { NO_TRADES, type TradeChoices } from '@/lib/queries/filter';
import { pathText } from '@/lib/queries/place';
import { searchForm } from '@/lib/model/search-form';
import { isChosen, withChoiceToggled, type TradeChoice } from '@/lib/queries/trade-options';

import type { Options } from './arguments';
import { Failure } from './failure';

const NEAR_NAMES_SHOWN = 8;

interface Candidate {
  /** The first is the one to suggest. */
  names: string[];
  choice: TradeChoice;
}

const CANDIDATES: Record<'resource' | 'code' | 'wbs', (project: Project) => Candidate[]> = {
  resource: ({ resources }) =>
    resources.flatMap(({ id, name, trade }): Candidate[] => [
      { names: [name], choice: { kind: 'resourceIds', value: id } },
      ...(trade === null ? [] : [{ names: [trade], choice: { kind: 'trades', value: trade } } satisfies Candidate]),
    ]),
  code: ({ activities }) =>
    Array.from(new Set(activities.flatMap(({ codes }) => codes)), (value) => ({
      names: [`${value.type}=${value.value}`],
      choice: { kind: 'codes', value },
    })),
  wbs: (project) =>
    project.wbs.map(({ id, name, code }) => ({
      names: [name || code, code, pathText(project, id, 2), pathText(project, id)],
      choice: { kind: 'wbsIds', value: id },
    })),
};

/** A name that the project lacks is an error, since an empty look-ahead would say that the trade has no work. */
export function tradeChoicesOf(project: Project, options: Options): TradeChoices {
  let choices = NO_TRADES;
  for (const option of ['resource', 'code', 'wbs'] as const) {
    const wanted = options[option] ?? [];
    const candidates = wanted.length > 0 ? CANDIDATES[option](project) : [];
    for (const name of wanted) {
      const found = matchesOf(name, candidates);
      if (found.length === 0) throw new Failure(unknownNameMessage(option, name, candidates));
      for (const { choice } of found) if (!isChosen(choices, choice)) choices = withChoiceToggled(choices, choice);
    }
  }
  return choices;
}

const looseForm = (name: string): string =>
  searchForm(name)
    .trim()
    .replace(/ ?[>›] ?/g, '>')
    .replace(/ ?= ?/, '=');

/** Letter case and accents count only where the name as typed exists. */
function matchesOf(wanted: string, candidates: Candidate[]): Candidate[] {
  if (wanted.trim() === '') return [];
  const exact = candidates.filter(({ names }) => names.includes(wanted));
  const loose = looseForm(wanted);
  return exact.length > 0 ? exact : candidates.filter(({ names }) => names.some((name) => looseForm(name) === loose));
}

function unknownNameMessage(option: string, wanted: string, candidates: Candidate[]): string {
  const opening = `Unknown --${option} "${wanted}".`;
  if (candidates.length === 0) return `${opening} This project has none.`;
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
