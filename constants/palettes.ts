export interface Palette {
  isDark: boolean;
  page: string;
  band: string;
  text: string;
  muted: string;
  /** Borders and hard shadows. */
  frame: string;
  normal: string;
  critical: string;
  late: string;
  complete: string;
  milestone: string;
  /** A main button, a chosen chip and the open tab. */
  button: string;
  onButton: string;
  buttonFrame: string;
  /** It dims what lies behind a sheet or a dialog. */
  scrim: string;
}

export type Ink = Exclude<keyof Palette, 'isDark'>;

export const PALETTES = {
  LIGHT: {
    isDark: false,
    page: '#FFFFFF',
    band: '#F1F3F4',
    text: '#000000',
    muted: '#666666',
    frame: '#007AFF',
    normal: '#0056CC',
    critical: '#C81E14',
    late: '#9A5200',
    complete: '#1B7433',
    milestone: '#4A4AB8',
    button: '#0056CC',
    onButton: '#FFFFFF',
    buttonFrame: '#000000',
    scrim: '#00000099',
  },
  DARK: {
    isDark: true,
    page: '#000000',
    band: '#1C1C1E',
    text: '#FFFFFF',
    muted: '#B0B0B5',
    frame: '#3395FF',
    normal: '#3395FF',
    critical: '#FF6B61',
    late: '#FF9500',
    complete: '#34C759',
    milestone: '#9D9CF5',
    button: '#3395FF',
    onButton: '#000000',
    buttonFrame: '#FFFFFF',
    scrim: '#000000BB',
  },
  SITE: {
    isDark: false,
    page: '#FFFFFF',
    band: '#E5E5EA',
    text: '#000000',
    muted: '#333333',
    frame: '#000000',
    normal: '#003D99',
    critical: '#8F0A00',
    late: '#6B3500',
    complete: '#0B5020',
    milestone: '#3C3C9A',
    button: '#FFD60A',
    onButton: '#000000',
    buttonFrame: '#000000',
    scrim: '#00000099',
  },
} satisfies Record<string, Palette>;

export type ThemeName = keyof typeof PALETTES;
export const THEMES = Object.keys(PALETTES) as ThemeName[];

/** Paper is white whatever the screen shows, and a site office's printer loses grey. */
export const PRINT_PALETTE: Palette = { ...PALETTES.LIGHT, muted: '#000000' };
