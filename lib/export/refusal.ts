import { TooManyRowsError } from '../formats/writer';
import type { Wording } from '../wording/wording';
import { TooManyPagesError } from './page/print-limit';

/** Words the refusal of an export that is past a stated limit. Any other error gives null. */
export function refusalText(error: unknown, { t, number }: Wording): string | null {
  if (error instanceof TooManyRowsError) return t('export.tooManyRows', { limit: number(error.limit) });
  if (error instanceof TooManyPagesError) return t('export.tooManyPages', { limit: number(error.limit) });
  return null;
}
