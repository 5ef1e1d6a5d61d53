import {chooseFile} from './posts';

export const ROSTER_ROUTE = '/admin/roster-import';

/** Chooses a CSV file of `lines` on the open import screen. */
export const chooseRoster = (page, lines, encoding = 'utf8') =>
  chooseFile(page, 'Choose a spreadsheet', {
    name: 'Band membership list January 2027.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n'), encoding),
  });
