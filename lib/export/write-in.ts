/** The blank columns of the PDF and the workbook, with their least widths on each. */
export const WRITE_IN_COLUMNS = [
  { key: 'page.writeIn.crew', points: 38, characters: 7 },
  { key: 'page.writeIn.start', points: 46, characters: 9 },
  { key: 'page.writeIn.finish', points: 46, characters: 9 },
  { key: 'page.writeIn.obstacle', points: 86, characters: 17 },
] as const;
