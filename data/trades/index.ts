import ar from './ar.json';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import hi from './hi.json';
import it from './it.json';
import ja from './ja.json';
import ko from './ko.json';
import nl from './nl.json';
import pl from './pl.json';
import ptBR from './pt-BR.json';
import ru from './ru.json';
import tr from './tr.json';
import zhHans from './zh-Hans.json';

/** Lists are separated by commas. docs/trades.md says how words, hints and misleading terms are matched. */
export type WordList = typeof en;

export const WORD_LISTS: Record<string, WordList> = {
  ar,
  de,
  en,
  'en-US': { ...en, trades: { ...en.trades, lifts: { ...en.trades.lifts, name: 'Elevators' } } },
  es,
  fr,
  hi,
  it,
  ja,
  ko,
  nl,
  pl,
  'pt-BR': ptBR,
  ru,
  tr,
  'zh-Hans': zhHans,
};
