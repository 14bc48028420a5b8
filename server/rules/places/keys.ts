/** One key for all the ways to write a place's name. */

const PLAIN_LETTERS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx'.split(' ');

const CITY = '(?<city>paris|lyon|marseille)';
const RANK = '(?<rank>\\d{1,2}|[ivx]{1,5}?)(?: ?(?:i?er|i?eme|em|e|st|nd|rd|th))?';
const SUFFIX = '(?: (?:arrondissement|arrdt|arrt|arr|ardt))?';
const ARRONDISSEMENTS = [
  new RegExp(`\\b${CITY}(?: |(?=\\d))${RANK}${SUFFIX}\\b`),
  new RegExp(`^${RANK}${SUFFIX} (?:de |of )?${CITY}\\b`),
];

/** "paris xveme" and "15e arrondissement de paris" both become "paris 15". */
function numberArrondissement(words: string, pattern: RegExp): string {
  const { city, rank = '' } = pattern.exec(words)?.groups ?? {};
  return words.replace(pattern, `${city} ${ROMAN.indexOf(rank) + 1 || rank}`);
}

export function placeKey(typed: string): string {
  const words = typed
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[^a-z]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\bs\//g, 'sur ')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
  return ARRONDISSEMENTS.reduce(numberArrondissement, words)
    .replace(/\bst(e?s?)\b/g, 'saint$1')
    .replace(/\bss\b/g, 'sous')
    .replace(/\b0(?=\d\b)/g, '');
}

/** People often leave out the article of Le Mans or La Rochelle. */
export function withoutArticle(key: string): string {
  return key.replace(/^(le|la|les|l) /, '');
}
