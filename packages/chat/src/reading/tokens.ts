import {GRAMMAR, SHORTHAND, type Term} from '../vocabulary';
import type {Lexicon, Meaning} from './lexicon';
import {isEnglish, spellingsOf, stemOf, wordsIn} from './spelling';

/** One phrase of a question, with all that it can mean. */
export interface Token extends Meaning {
  text: string;
  isKnown: boolean;
}

const LONGEST_PHRASE = 5;
/** Correcting is the slow part, and a message with more typos than this is no question. */
const MOST_CORRECTIONS = 10;
/** Dropped first, since they turn up in the middle of phrases. */
const EMPHASIS =
  /^(tf|fuck|fucking|fuckin|fkn|fking|fckin|freaking|hell|heck|damn|goddamn|actually|literally|really|honestly|ever|just|still|exactly|very)$/;

export function is(token: Token | undefined, ...anyOf: Term[]): boolean {
  return anyOf.some(term => token?.terms.includes(term));
}

const WRITTEN_OUT = new Map(
  SHORTHAND.split(', ').map(pair => pair.split(' ') as [string, string]),
);

function spelledOut(word: string, index: number, words: string[]): string {
  const [before = '', next = ''] = [words[index - 1], words[index + 1]];
  if (
    word === 'wtf' &&
    /^(do|did|should|was|is|am|are|can|happened|went|killed)$/.test(next) &&
    !/^(how|why)$/.test(before)
  ) {
    return 'what';
  }
  if (
    word === '2' &&
    (before === 'how' ||
      /^(late|early|much|many|slow|low|long|greedy|passive)$/.test(next))
  ) {
    return before === 'how' ? 'to' : 'too';
  }
  // "2 nd" is no "and".
  return /^\d/.test(before) ? word : (WRITTEN_OUT.get(word) ?? word);
}

export function tokensIn(text: string, lexicon: Lexicon): Token[] {
  let corrections = 0;
  const words = wordsIn(text.replace(/\bb4\b/gi, 'before'))
    .map(spelledOut)
    .filter(
      (word, index, all) => !EMPHASIS.test(word) || all[index + 1] === 'up',
    )
    .flatMap(word =>
      isKnown(word, lexicon) ||
      /[^a-z]/.test(word) ||
      isEnglish(word) ||
      ++corrections > MOST_CORRECTIONS
        ? word
        : corrected(word, lexicon),
    );
  const tokens: Token[] = [];
  for (let index = 0; index < words.length;) {
    const phrase = words.slice(index, index + LONGEST_PHRASE);
    let meaning = meaningOf(phrase, lexicon);
    while (!meaning && phrase.length > 1) {
      phrase.pop();
      meaning = meaningOf(phrase, lexicon);
    }
    const typed = phrase.join(' ');
    tokens.push({
      terms: [],
      heroIds: [],
      ...meaning,
      text: typed,
      isKnown: !!meaning || !/\p{L}{2}/u.test(typed),
    });
    index += phrase.length;
  }
  return tokens;
}

function meaningOf(
  words: string[],
  {general, inGame}: Lexicon,
): Meaning | undefined {
  const typed = words.join(' ');
  // A plain plural goes first, since "runs" and "runes" have one stem.
  const singular = typed.replace(/(?<=..[^s])s$/, '');
  const phrase =
    !general.find(typed) &&
    !inGame.find(typed) &&
    general.find(singular)?.terms.every(term => !(term in GRAMMAR)) &&
    !inGame.find(singular)
      ? singular
      : typed;
  const stems = words.map(stemOf).join(' ');
  // "Bane" is no form of "ban": a single word has a stem only if it has an ending.
  const mayInflect = words.length > 1 || /(s|ed|ing)$/.test(phrase);
  const isExact = general.find(phrase) ?? inGame.find(phrase);
  const [anywhere, here] = [general, inGame].map(phrases =>
    phrases.find(phrase, isExact || !mayInflect ? undefined : stems),
  );
  return here
    ? {
        terms: anywhere?.terms ?? [],
        item: anywhere?.item,
        heroIds: here.heroIds,
        spell: here.spell,
      }
    : anywhere;
}

function isKnown(word: string, lexicon: Lexicon): boolean {
  return (
    lexicon.general.words.has(word) ||
    lexicon.inGame.words.has(word) ||
    meaningOf([word], lexicon) !== undefined
  );
}

/** Two words where a space was left out. */
function corrected(typed: string, lexicon: Lexicon): string[] {
  const {general, inGame} = lexicon;
  // "SF's" has lost its apostrophe by now.
  const owner = typed.replace(/s$/, '');
  if (inGame.find(owner)) {
    return [owner];
  }
  let otherwise: string | undefined;
  for (const word of spellingsOf(typed)) {
    const meaning = inGame.find(word) ?? general.find(word);
    const isName =
      !inGame.find(word) &&
      !!(meaning?.heroIds.length || meaning?.spell || meaning?.item);
    if (isName) {
      // A short typo is far more often a plain word than an item or a hero from another game.
      otherwise ??= typed.length > 4 ? word : undefined;
    } else if (
      meaning ||
      (/(s|ed|ing)$/.test(word) && isEnglish(word) && isKnown(word, lexicon))
    ) {
      return [word];
    } else if (general.words.has(word) || inGame.words.has(word)) {
      otherwise ??= word;
    }
  }
  const splits = [...typed].map((_, index) => [
    typed.slice(0, index),
    typed.slice(index),
  ]);
  return otherwise
    ? [otherwise]
    : (splits.find(parts =>
        parts.every(
          part => (part.length > 1 || part === 'i') && general.find(part),
        ),
      ) ?? [typed]);
}
