import type { Size } from './page';

export type Paper = 'A4' | 'Letter';

const SHEETS: Record<Paper, Size> = { A4: { width: 842, height: 595 }, Letter: { width: 792, height: 612 } };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'VE', 'CR', 'GT', 'NI', 'PA', 'SV', 'BZ'];
/** WebKit adds a blank sheet after a page that fills its own to the last point. */
const SPARE_HEIGHT = 15;

export function paperFor(region: string | null): Paper {
  return region !== null && LETTER_REGIONS.includes(region) ? 'Letter' : 'A4';
}

/** Pages are landscape, and measured in points. */
export function sheetFor(region: string | null): Size {
  return SHEETS[paperFor(region)];
}

export function pageSizeFor(region: string | null): Size {
  const { width, height } = sheetFor(region);
  return { width, height: height - SPARE_HEIGHT };
}
