export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const TYPE_SIZE = { caption: 12, small: 14, body: 16, lead: 18, title: 24, figure: 32 } as const;

export const WEIGHT = { regular: '400', medium: '600', bold: '800', heavy: '900' } as const;

export const BORDER = { hair: 1, rule: 2, frame: 4 } as const;

export const RADIUS = { tag: 2, button: 4, panel: 8 } as const;

export const SHADOW_OFFSET = 4;

/** Reading columns stop growing here, on tablets and in a desktop browser. */
export const COLUMN_WIDTH = 720;

export interface Sizes {
  /** The least height and width of anything that can be tapped. */
  target: number;
  smallestText: number;
  hasLargeText: boolean;
}

export const STANDARD_SIZES: Sizes = { target: 48, smallestText: TYPE_SIZE.caption, hasLargeText: false };

/** Site is sized for gloves and sunlight. */
export const SITE_SIZES: Sizes = { target: 56, smallestText: TYPE_SIZE.body, hasLargeText: true };
