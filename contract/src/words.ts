/** Splits text into lower-case words, without fadas, punctuation or the possessive 's. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFD')
    .replace(/([a-z])[\u0300-\u036f]+/gi, '$1')
    .normalize('NFC')
    .toLowerCase()
    .replace(/['’]s\b/g, '');
  return plain.match(/[\p{Ll}\p{Lo}\p{Nd}]+/gu) ?? [];
}
