import en from './en.json';

export type Messages = typeof en;

export function messagesOf(_language: string): object {
  return en;
}
