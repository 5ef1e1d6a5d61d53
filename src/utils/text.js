const numberFormat = new Intl.NumberFormat('en-CA');

/** Counts Unicode code points after NFC normalization, as the server does. */
export const countCodePoints = text => Array.from(text.normalize('NFC')).length;

/** "1,500" */
export const formatNumber = number => numberFormat.format(number);

/** "1 person", "2 people" */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** Returns the first letters of the first and last words of name. */
export const getInitials = name => {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .filter(Boolean)
    .map(word => Array.from(word)[0]);
  const initials = letters.length > 2 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
};

/** "PDF · 184 KB". Empty details are left out. */
export const joinDetails = (...details) => details.filter(Boolean).join(' · ');
