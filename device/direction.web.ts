import { isRightToLeft } from '@/lib/wording/languages';

/** A page turns round without a reload. */
export async function applyDirection(language: string): Promise<boolean> {
  document.documentElement.lang = language;
  document.documentElement.dir = isRightToLeft(language) ? 'rtl' : 'ltr';
  return false;
}
