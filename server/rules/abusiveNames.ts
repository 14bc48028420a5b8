/**
 * Tells an abusive display name, in English or French. Refusing someone's real name is worse than
 * missing an insult, which players can report, so most terms count only as whole words.
 */
import frenchTerms from 'naughty-words/fr.json' with { type: 'json' };
import {
  assignIncrementingIds,
  collapseDuplicatesTransformer,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
} from 'obscenity';

/** French abbreviations, spellings and slurs that `naughty-words` lacks. None is a known name. */
const EXTRA_FRENCH_TERMS =
  `fdp, ntm, ftg, ta mere, ta race, niquer, niktamere, nik ta mere, sale pd,
  gros pd, enkule, conasse, petasse, poufiasse, salopard, tafiole, tarlouze, couille,
  bougnoule, youpin, chinetoque, negresse`.split(/,\s+/);
/** Caught by the lists, and also borne by real people. */
const REAL_NAME =
  /^(abo|abeed|bander|bich|bitte|bourree?|cock|dick|dyke|fack|fagg|felch|fock|gerber?|hooker|kike|negro|peter|raper|semen|tanche)s?$/;
/** These count inside a word too. */
const NEVER_IN_A_NAME =
  /fuck|nigger|faggot|bullshit|cocksucker|blowjob|connard|connasse|encule|enfoire|pouffiasse|branleur/;
const END_OF_INSULT = /^(s|ers?|ing|hole|head|face)?(?!\p{L})/u;

function unaccented(text: string): string {
  return text.normalize('NFKD').replace(/[\p{M}\p{Cf}]/gu, '');
}

const MATCHERS = [
  new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers }),
  new RegExpMatcher({
    blacklistedTerms: assignIncrementingIds(
      [...frenchTerms, ...EXTRA_FRENCH_TERMS].map((term) =>
        parseRawPattern(unaccented(term).replace(/[ -]/g, '[ ]')),
      ),
    ),
    blacklistMatcherTransformers: [
      resolveConfusablesTransformer(),
      resolveLeetSpeakTransformer(),
      collapseDuplicatesTransformer({ defaultThreshold: 2 }),
    ],
  }),
];

/** "Gros_C.O.N 75" gives "gros con". Numbers go, since 717 is not meant as a word. */
function suspectWords(name: string): string {
  return name
    .toLowerCase()
    .replace(/([aeiou])\1{2,}/g, '$1')
    .split(/[^\p{L}\p{N}@$*]+/u)
    .filter((word) => !REAL_NAME.test(word) && !/^\d*$/.test(word))
    .join(' ')
    .replace(/(?<=(?:^| )\S) (?=\S(?: |$))/g, '');
}

function holdsInsult(words: string): boolean {
  return (
    NEVER_IN_A_NAME.test(words) ||
    MATCHERS.flatMap((matcher) => matcher.getAllMatches(words)).some(
      ({ startIndex, endIndex }) =>
        !/\p{L}$/u.test(words.slice(0, startIndex)) &&
        END_OF_INSULT.test(words.slice(endIndex + 1)),
    )
  );
}

export function isAbusiveName(name: string): boolean {
  const plain = unaccented(name);
  const splitAtCapitals = plain.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ');
  return [plain, splitAtCapitals].map(suspectWords).some(holdsInsult);
}
