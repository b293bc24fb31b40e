/** A verse is quoted between ornate parentheses, and may be followed by `[surah: verse numbers]`. */
const CITED_QUOTATION_PATTERN = /﴿([^﴿﴾]+)﴾\s*\[([^[\]:]+:[^[\]]+)\][.،؛]?/;
/** Also matches the parentheses in the order that older fonts need, and a quotation that is not closed. */
const ANY_QUOTATION_PATTERN = /[﴿﴾][^﴿﴾]*[﴿﴾]?(\s*\[[^[\]]*\])?/g;

export interface Quotation {
  /** The text of each verse, with its number if there are several. */
  verses: string[];
  citation: string;
}

/** Splits `text` into its cited Quran quotations and the prose around them. */
export function splitQuotations(text: string): (string | Quotation)[] {
  const match = CITED_QUOTATION_PATTERN.exec(text);
  if (!match) return text.trim() ? [text.trim()] : [];
  const [matchedText, body = '', citation = ''] = match;
  const verses = body.replace(/(\([٠-٩]+\))\s+/g, '$1\t').split('\t');
  return [
    ...splitQuotations(text.slice(0, match.index)),
    { verses, citation },
    ...splitQuotations(text.slice(match.index + matchedText.length)),
  ];
}

export function hasQuotation(text: string): boolean {
  return text.includes('﴿');
}

/** Replaces every Quran quotation, cited or not, with a line break. */
export function removeQuotations(text: string): string {
  return text.replace(ANY_QUOTATION_PATTERN, '\n');
}
