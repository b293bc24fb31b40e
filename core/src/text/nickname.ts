import { normalizeText } from './arabic';

function toWordSequence(text: string): string {
  const words = normalizeText(text.replace(/(\p{Ll})(\p{Lu}\p{Ll})/gu, '$1 $2')).match(/\p{L}+/gu);
  return words ? ` ${words.join(' ')} ` : '';
}

/** Reports whether `nickname` would reveal `firstName` on a leaderboard. */
export function containsFirstName(nickname: string, firstName: string): boolean {
  const nameSequence = toWordSequence(firstName.toLowerCase());
  if (nameSequence === '') return false;
  return [nickname, nickname.toLowerCase()].some((variant) => toWordSequence(variant).includes(nameSequence));
}
