import {HEROES, ITEMS} from '@gma/analysis';
import MiniSearch from 'minisearch';
import {EVERYDAY, FILLER, JARGON, PLAY, type Cue} from './cues';
import {HERO_NICKNAMES, ITEM_NICKNAMES} from './nicknames';

/** All that one phrase can mean. */
export interface Meaning {
  cues: Cue[];
  heroIds: number[];
  /** Heroes that it names only when they are in the game, as `spirit` or `na`. */
  maybeHeroIds: number[];
  item: string | null;
}

export interface Word {
  text: string;
  spelling: 'known' | 'corrected' | 'unknown';
}

export interface Lexicon {
  meaningOf(words: readonly string[]): Meaning | undefined;
  /** Two words for "outfarmed", which also compares. */
  read(typed: string): Word[];
}

const LEAST_FOR_ONE_TYPO = 5;
const LEAST_FOR_TWO_TYPOS = 8;
const LEAST_FOR_A_SWAP = 3;
const KNOWN_INITIALS = new Set(
  'am cm sf pl pa ta wk dk dp wd od ck lc tb mk np ns bh sb aa ld sk es wr fv'.split(
    ' ',
  ),
);

/** Lower case, without accents or punctuation: `Nature's` is `nature`, and `didn't` is `didnt`. */
export function wordsIn(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/['’`]s\b|['’`]|\p{M}/gu, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

let built: Lexicon | undefined;

/** Built for the first question, so that nothing else pays for it. */
export function lexicon(): Lexicon {
  return (built ??= buildLexicon());
}

function buildLexicon(): Lexicon {
  const cuePhrases = Object.entries({...JARGON, ...PLAY, ...EVERYDAY});
  const filler = new Set(wordsIn(FILLER));
  const common = new Set([
    ...filler,
    ...cuePhrases.flatMap(([, phrases]) => wordsIn(phrases)),
  ]);
  const baseOf = (word: string): string =>
    formsOf(word).find(form => common.has(form)) ?? word;
  const known = new Set(common);
  const meanings = new Map<string, Meaning>();
  const entry = (phrase: string, formOf = baseOf): Meaning => {
    const words = wordsIn(phrase).map(formOf);
    words.forEach(word => known.add(word));
    const key = words.join(' ');
    const meaning = meanings.get(key) ?? {
      cues: [],
      heroIds: [],
      maybeHeroIds: [],
      item: null,
    };
    meanings.set(key, meaning);
    return meaning;
  };

  for (const [cue, phrases] of cuePhrases) {
    phrases.split(',').forEach(phrase => entry(phrase).cues.push(cue as Cue));
  }
  for (const {id, key, name, aliases} of HEROES) {
    const nicknames = HERO_NICKNAMES[key]?.split(',') ?? [];
    for (const phrase of [name, wordsIn(name).join(''), key, ...nicknames]) {
      entry(phrase).heroIds.push(id);
    }
    for (const alias of aliases.filter(word => word.toLowerCase() !== 'vs')) {
      const isClear = KNOWN_INITIALS.has(alias) || alias.length > 2;
      entry(alias)[isClear ? 'heroIds' : 'maybeHeroIds'].push(id);
    }
    for (const word of wordsIn(name).filter(part => !common.has(part))) {
      entry(word).maybeHeroIds.push(id);
    }
  }
  for (const {key, name, cost} of ITEMS) {
    if (cost > 0 && !/^(recipe|ward|tpscroll)/.test(key)) {
      const nicknames = ITEM_NICKNAMES[key]?.split(',') ?? [];
      for (const phrase of [name, key, ...nicknames]) {
        // As one word it keeps its ending, or "pers" and "bots" would be "per" and "bot".
        const isOneWord = wordsIn(phrase).length === 1;
        const meaning = entry(phrase, isOneWord ? word => word : baseOf);
        meaning.item ??= filler.has(phrase) ? null : key;
      }
    }
  }

  // Half the cost of the lexicon, and most questions have no unknown word.
  let correct: ReturnType<typeof spellerOf> | undefined;
  return {
    meaningOf(words) {
      const [phrase = '', ...bases] = formsOf(words.join(' '));
      return (
        meanings.get(phrase) ??
        bases.map(base => meanings.get(base)).find(meaning => meaning?.cues[0])
      );
    },
    read(typed) {
      const forms = formsOf(typed);
      const text = meanings.get(typed)?.item
        ? typed
        : [baseOf(typed), ...forms].find(form => known.has(form));
      // An adverb is never the topic, and is often one letter from it: "ultimately".
      if (text !== undefined || /\d|....ly$/.test(typed)) {
        return [{text: text ?? typed, spelling: 'known'}];
      }
      const root = rootsOf(typed).find(form =>
        meanings.get(form)?.cues.some(cue => cue in JARGON || cue in PLAY),
      );
      if (root !== undefined) {
        return [...(typed.startsWith('out') ? ['compare'] : []), root].map(
          word => ({text: word, spelling: 'known'}),
        );
      }
      correct ??= spellerOf(known);
      const corrected = forms.map(correct).find(word => word !== undefined);
      return [
        corrected === undefined
          ? {text: typed, spelling: 'unknown'}
          : {text: corrected, spelling: 'corrected'},
      ];
    },
  };
}

/** What "outlaned", "overfarming" or "fragger" might be made from. */
function rootsOf(word: string): string[] {
  return formsOf(
    word.replace(/^(out|over|under)(?=..)/, '').replace(/(?<=...)ers?$/, 'ed'),
  );
}

/** The word, then what it might be an inflection of. */
function formsOf(word: string): string[] {
  const stem = word.replace(/(?<=..)(ing|ed|es|s)$/, '');
  return stem === word
    ? [word]
    : [
        ...new Set([
          word,
          word.replace(/s$/, ''),
          `${stem}e`,
          stem,
          stem.replace(/(.)\1$/, '$1'),
        ]),
      ].filter(form => !/[^e]s$/.test(word) || form !== `${stem}e`);
}

/** Short words get less slack, since most of their neighbours are other real words. */
function spellerOf(known: Set<string>): (typed: string) => string | undefined {
  const index = new MiniSearch({fields: ['id']});
  index.addAll(Array.from(known, id => ({id})));
  const letters = (word: string): string => [...word].sort().join('');
  return typed => {
    const within = (fuzzy: number): string[] =>
      index
        .search(typed, {fuzzy})
        .map(({id}) => String(id))
        .filter(word => word[0] === typed[0]);
    const near = typed.length >= LEAST_FOR_A_SWAP ? within(2) : [];
    return (
      near.find(word => letters(word) === letters(typed)) ??
      within(1).find(
        word =>
          Math.max(word.length, typed.length) >= LEAST_FOR_ONE_TYPO &&
          typed.length > LEAST_FOR_A_SWAP,
      ) ??
      (typed.length >= LEAST_FOR_TWO_TYPOS ? near[0] : undefined)
    );
  };
}
