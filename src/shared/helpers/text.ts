import { formatNumber } from './numbers';

/** "1 court", "8 courts" or, with `plural`, "3 coaches". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${Math.abs(count) === 1 ? singular : plural}`;
}

/** "Sam", "Sam and Leo" or "Sam, Priya and Leo". */
export function formatNameList(names: string[]): string {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** Joins the parts that are present: "1.2 mi · 6 courts". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

// Array.from splits by code point, which keeps a surrogate pair intact.
function getFirstCharacter(word = ''): string {
  return (Array.from(word)[0] ?? '').toUpperCase();
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? '';
}

/** "Sam Kim" becomes "Sam K." */
export function formatShortName(name: string): string {
  const [firstName = '', ...otherNames] = splitWords(name);
  const lastInitial = getFirstCharacter(otherNames.at(-1));
  return lastInitial ? `${firstName} ${lastInitial}.` : firstName;
}

export function getInitials(name: string): string {
  const [firstName, ...otherNames] = splitWords(name);
  return getFirstCharacter(firstName) + getFirstCharacter(otherNames.at(-1));
}
