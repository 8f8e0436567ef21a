import page from './en-page.json';
import screens from './en.json';

const en = { ...screens, ...page };

export type Messages = typeof en;

export function messagesOf(_language: string): object {
  return en;
}
