import ar from './ar.json';
import de from './de.json';
import en from './en.json';
import ja from './ja.json';

export type Messages = typeof en;

// Not typed as Messages, because each language has its own plural forms.
const MESSAGES: Record<string, object | undefined> = {
  ar,
  de,
  en,
  ja,
};

export function messagesOf(language: string): object {
  return MESSAGES[language] ?? en;
}
