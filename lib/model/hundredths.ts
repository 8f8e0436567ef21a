export const toHundredths = (value: number): number => Math.round(value * 100) / 100;
