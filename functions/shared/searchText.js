// Letters that Unicode decomposition leaves as they are, and variants that keyboards interchange.
const REPLACEMENTS = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ŧ: 't',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  '&': ' and ',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

const APOSTROPHES = /[‘’ʼʻ`´′]/g;
// Accents, Hebrew and Arabic vowel marks, tatweel, variation selectors and invisible formatting.
// Dakuten and the vowel signs of Indic scripts distinguish words, so they stay.
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u0640\ufe00-\ufe0f\p{Cf}]/gu;
const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const WORD_OR_SYMBOL = /[\p{L}\p{N}\p{M}]+|[\p{Sm}\p{Sc}\p{So}]/gu;

function toHiragana(katakana) {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

/** Removes the differences of case, accent, width and letter variant. */
export function foldText(text) {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character])
    .replace(KATAKANA, toHiragana)
    .normalize('NFC');
}

/**
 * Splits folded text into words and single symbols, such as `÷`. Punctuation counts only in a text
 * that has nothing else, such as `!!!`.
 */
export function splitWords(foldedText) {
  return foldedText.replace(/'/g, '').match(WORD_OR_SYMBOL) ?? foldedText.match(/\S/gu) ?? [];
}
