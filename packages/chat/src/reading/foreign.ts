import {JARGON, PLAY, type Cue} from './cues';
import {lexicon, type Word} from './lexicon';

const DETERMINER = /^(my|our|an?|the|some|which|what)$/;
const BEFORE_A_THING =
  /^(good|best|new|at|in|on|for|about|with|buy|play|learn|practi[cs]e)$/;
/** Endings of verbs and adjectives, which name no thing. */
const DESCRIBES = /(ed|ing|ous|ful|less|ish|ble|ive|est|ic|al)$/;

/** Whether a question that names no hero or item is about something else. `cues` are those spelled right. */
export function isForeign(
  words: Word[],
  cues: ReadonlySet<Cue>,
  hasTime: boolean,
): boolean {
  const has = (...anyOf: Cue[]): boolean => anyOf.some(cue => cues.has(cue));
  const isOfPlay = [...cues].some(cue => cue in PLAY);
  if (
    [...cues].some(cue => cue in JARGON) ||
    (has('game') && (has('self', 'us') || isOfPlay)) ||
    (hasTime && (isOfPlay || has('happen')))
  ) {
    return false;
  }
  // In a question about oneself, an unknown word matters only where it names a thing.
  return has('self', 'us', 'them', 'game')
    ? words.some((_, index) => isStrangeThing(words, index))
    : words.some(
        ({spelling}, index) =>
          spelling === 'unknown' || isStrangeThing(words, index),
      );
}

/** "Which laptop", "my job interview", "at chess"; but not "my shameful deaths". */
function isStrangeThing(words: Word[], index: number): boolean {
  const textAt = (shift: number): string => words[index + shift]?.text ?? '';
  const hasMeaning = (shift: number): boolean =>
    lexicon().meaningOf([textAt(shift)]) !== undefined;
  if (words[index]?.spelling === 'known' || hasMeaning(0)) {
    return false;
  }
  const isLast = index === words.length - 1;
  return (
    (isLast || !DESCRIBES.test(textAt(0))) &&
    (DETERMINER.test(textAt(-1)) ||
      BEFORE_A_THING.test(textAt(-1)) ||
      (/^(my|our|an?)$/.test(textAt(-2)) && !hasMeaning(-1)))
  );
}
