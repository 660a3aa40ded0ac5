import {at, heroName, type PlayerView} from '@gma/analysis';
import type {Cue} from './cues';
import {isForeign} from './foreign';
import {inPlainWords} from './idioms';
import {lexicon, wordsIn, type Meaning, type Word} from './lexicon';
import {rolesIn} from './roles';
import {spanIn, type Span} from './times';

/** What a question asks about. Plain JSON, so that the next question can follow up on it. */
export interface Subject {
  cues: Cue[];
  /** Named by hero or by role. */
  players: number[];
  items: string[];
  span: Span | null;
  /** Which of a list: 1 for the first, -1 for the last. */
  place: number | null;
  /** Its words in order, corrected, with `hero` for each player named. */
  wording: string;
  /** What its answer dwelt on: the meaning of "then", "the next one" and "he" in a follow-up. */
  mentioned?: {timeSec?: number; place?: number; player?: number};
}

export interface Question {
  subject: Subject;
  /** A hero named who was not in the game: as typed, where the name fits several. */
  absentHero: {heroId: number} | {typed: string} | null;
  /** The heroes that one name could mean. */
  unclearHeroes: string[];
  /** It has words that we do not know, and nothing ties it to the game. */
  isForeign: boolean;
  hasUnknownWord: boolean;
}

const LONGEST_PHRASE = 5;
/** Also plain English, so they never name a hero who is not in the game. */
const PLAIN_WORDS =
  /^(earth|moon|kid|wolf|bear|tree|clock|sky|dawn|spider|slayer|princess|hood|bat|panda|spoon|keeper|night|dark|winter|king|queen|doctor|master|dragon|ancient|light|sand|troll|snap|spirit|hunter|beast|nature)$/;
const PLACES = [
  'first|1st|opening|earliest',
  'second|2nd',
  'third|3rd',
  'fourth|4th',
  'fifth|5th',
  'sixth|6th',
  'seventh|7th',
  'eighth|8th',
  'ninth|9th',
  'tenth|10th',
];

export function readQuestion(typed: string, view: PlayerView): Question {
  const {match} = view;
  const roles = rolesIn(inPlainWords(typed), view);
  const {span, rest} = spanIn(roles.rest, match.durationSec);
  const ordinals = new RegExp(`^(?:${PLACES.join('|')})$`);
  const words = wordsIn(rest).flatMap((word): Word[] =>
    ordinals.test(word)
      ? [{text: word, spelling: 'known'}]
      : lexicon().read(word),
  );
  const cues = new Set<Cue>();
  const sureCues = new Set<Cue>();
  const players = new Set(roles.players);
  const items = new Set<string>();
  const wording: string[] = [];
  let absentHero: Question['absentHero'] = null;
  let unclearHeroes: string[] = [];
  let namesThing = players.size > 0;

  const inGame = (heroIds: number[]): number[] =>
    match.players.flatMap((line, player) =>
      heroIds.includes(line.heroId) ? player : [],
    );
  for (const {text, meaning, isSure} of phrasesIn(words)) {
    const named = inGame(meaning?.heroIds ?? []);
    const meant =
      named.length > 0 || meaning?.item
        ? named
        : inGame(meaning?.maybeHeroIds ?? []);
    wording.push(meant.length > 0 ? 'hero' : text);
    if (meant.length > 1) {
      unclearHeroes = meant.map(player =>
        heroName(at(match.players, player).heroId),
      );
    } else if (meant.length === 1) {
      players.add(at(meant, 0));
      namesThing = true;
    } else if (meaning?.cues[0]) {
      for (const cue of meaning.cues) {
        cues.add(cue);
        if (isSure) {
          sureCues.add(cue);
        }
      }
    } else if (meaning?.item) {
      items.add(meaning.item);
      namesThing ||= isSure;
    } else if (meaning) {
      const [heroId, ...others] = new Set(
        meaning.heroIds[0] ? meaning.heroIds : meaning.maybeHeroIds,
      );
      if (
        heroId !== undefined &&
        !PLAIN_WORDS.test(text) &&
        (meaning.heroIds[0] || text.length > 2)
      ) {
        absentHero = others.length > 0 ? {typed: text} : {heroId};
      }
    }
  }
  const said = wording.join(' ');
  return {
    subject: {
      cues: [...cues],
      players: [...players],
      items: [...items],
      span,
      place: placeIn(said),
      wording: said,
    },
    absentHero,
    unclearHeroes,
    isForeign: !namesThing && isForeign(words, sureCues, span !== null),
    hasUnknownWord: words.some(word => word.spelling === 'unknown'),
  };
}

interface Phrase {
  text: string;
  meaning: Meaning | undefined;
  /** None of its words had to be corrected. */
  isSure: boolean;
}

/** Splits the words into phrases, the longest first. "I" inside a phrase still says who is meant. */
function phrasesIn(words: Word[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < words.length;) {
    let run = words.slice(start, start + LONGEST_PHRASE);
    const meaningOf = (): Meaning | undefined =>
      lexicon().meaningOf(run.map(word => word.text));
    while (run.length > 1 && !meaningOf()) {
      run = run.slice(0, -1);
    }
    const text = run.map(word => word.text).join(' ');
    const meaning = meaningOf();
    const persons: Cue[] = [
      ...(/\b(i|me|my)\b/.test(text) && !/^(tell|walk) me/.test(text)
        ? ['self' as const]
        : []),
      ...(/\b(we|us|our|teammate|ally)\b/.test(text) ? ['us' as const] : []),
      ...(/^wh.*\b(enemy|opponent|them)$/.test(text) ? ['them' as const] : []),
    ];
    const isAside =
      text === 'me' && /^(tell|show|give)$/.test(words[start - 1]?.text ?? '');
    phrases.push({
      text,
      meaning: isAside
        ? undefined
        : meaning && {...meaning, cues: [...meaning.cues, ...persons]},
      isSure: run.every(word => word.spelling === 'known'),
    });
    start += run.length;
  }
  return phrases;
}

function placeIn(wording: string): number | null {
  const index = PLACES.findLastIndex(pattern =>
    new RegExp(`\\b(?:${pattern})\\b(?! blood| in\\b)`).test(wording),
  );
  if (index !== -1) {
    return index + 1;
  }
  return /\b(last(?! hit)|final(?! score))\b(?! in\b)/.test(wording)
    ? -1
    : null;
}
