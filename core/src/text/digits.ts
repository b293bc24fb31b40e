const ARABIC_INDIC_ZERO = 0x0660;

/** Converts Arabic-Indic (U+0660) and Persian (U+06F0) digits; the low nibble is the value in both. */
export function toWesternDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) & 0xf));
}

export function toArabicIndicDigits(text: string): string {
  return toWesternDigits(text).replace(/\d/g, (digit) =>
    String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)),
  );
}
