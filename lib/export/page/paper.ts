import type { Size } from './page';

const A4: Size = { width: 842, height: 595 };
const LETTER: Size = { width: 792, height: 612 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'VE', 'CR', 'GT', 'NI', 'PA', 'SV', 'BZ'];
/** WebKit adds a blank sheet after a page that fills its own to the last point. */
const SPARE_HEIGHT = 15;

/** Landscape, in points. */
export function sheetFor(region: string | null): Size {
  return region !== null && LETTER_REGIONS.includes(region) ? LETTER : A4;
}

export function pageSizeFor(region: string | null): Size {
  const { width, height } = sheetFor(region);
  return { width, height: height - SPARE_HEIGHT };
}
