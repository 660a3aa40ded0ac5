import {at, sideOf, type Lane, type PlayerView} from '@gma/analysis';
import {mentions, type Query, type Want} from '../query';
import {MEASURES, termsOf, type Term} from '../vocabulary';
import {isAuxiliary, isQuestionWord} from './clauses';
import {wordsOf, type Word} from './names';
import {spanIn} from './times';
import {is, type Token} from './tokens';
import {claimOf, wantOf, type Has} from './wants';

/** All that one clause says by itself: a query that has no topic yet. */
export interface Slots extends Omit<Query, 'topic' | 'who'> {
  /** Null where it names nobody. */
  who: Query['who'] | null;
  words: Word[];
  namesOwnHero: boolean;
  unknownWords: number;
}

export function slotsOf(tokens: Token[], view: PlayerView): Slots {
  const {span, rest} = spanIn(tokens, view.match.durationSec);
  const words = wordsOf(rest, view);
  const terms = [
    ...new Set(
      words.flatMap((word, index) => termsInPlace(word, index, words)),
    ),
  ];
  const players = [...new Set(words.flatMap(word => word.players))];
  if (players.includes(view.player)) {
    terms.push('me');
  }
  const has = (...anyOf: Term[]): boolean => mentions({terms}, ...anyOf);
  const want = wantOf(words, has);
  const level = Number(
    words.find(
      ({text}, index) =>
        /^\d+$/.test(text) &&
        (is(words[index - 1], 'level') ||
          (index === words.length - 1 &&
            /^(hit|reach|get|got|my)/.test(words[index - 1]?.text ?? ''))),
    )?.text,
  );
  const isOneOf = (term: Term): boolean => has(term);
  const measures = termsOf(MEASURES).filter(isOneOf);
  return {
    want,
    claim: claimOf(words, want, has),
    who: whoOf(want === 'whatIf' ? conditionIn(words) : words, view),
    heroes: players.filter(player => player !== view.player),
    absentHero:
      words.find(word => word.players.length === 0 && word.heroIds.length > 0)
        ?.heroIds[0] ?? null,
    measure: measures[0] ?? (level ? 'level' : null),
    rank: rankOf(want, has),
    span,
    place: words.find(word => word.place)?.place ?? (has('last') ? -1 : null),
    level: level >= 2 && level <= 30 ? level : null,
    lane: laneOf(has, (sideOf(view.player) === 'radiant') !== has('them')),
    items: [...new Set(words.flatMap(word => word.item ?? []))],
    spells: [...new Set(words.flatMap(word => word.spell ?? []))],
    terms,
    words,
    namesOwnHero: players.includes(view.player),
    unknownWords: words.filter(word => !word.isKnown).length,
  };
}

/** Some words mean something only in some places: "ok" opens a message, or judges. */
function termsInPlace(word: Word, index: number, words: Word[]): Term[] {
  const [before, next] = [words[index - 1], words[index + 1]];
  switch (word.text) {
    case 'ok':
    case 'okay':
    case 'well':
    case 'alright':
      return words
        .slice(0, index)
        .some(each => each.terms.length > 0 || each.item)
        ? ['good']
        : [];
    case 'shit':
    case 'ass':
    case 'crap':
    case 'dumb':
    case 'stupid':
      return (next === undefined || before?.text === 'a') &&
        before?.text !== 'this'
        ? ['bad']
        : [];
    case 'right':
      // "He was feeding, right?"
      return next === undefined &&
        !isAuxiliary(words[0]) &&
        !words.some(isQuestionWord)
        ? []
        : word.terms;
    case 'on me':
      // "Is blink good on me", but "is this loss on me".
      return is(before, 'good', 'bad', 'die', 'use', 'ultimate') ||
        words.some(each => is(each, 'kill', 'heroDamage')) ||
        before?.item ||
        before?.spell
        ? ['me']
        : word.terms;
    case 'top':
      return is(next, 'heroDamage', 'netWorth', 'gpm', 'lastHits', 'kill') ||
        /^\d/.test(next?.text ?? '')
        ? ['most']
        : word.terms;
    case 'fed':
      // "Axe was fed", but "Axe fed".
      return is(before, 'verb') ||
        /^(so|that|too|this)$/.test(before?.text ?? '')
        ? ['strong']
        : word.terms;
    case 'stop':
      return /ing\b/.test(next?.text ?? '') ? ['advice'] : word.terms;
    case 'end':
      return before?.text === 'the'
        ? ['last']
        : next?.text === 'up'
          ? []
          : word.terms;
    case 'pick':
      return next?.text === 'up' ? [] : word.terms;
    case 'focus':
      return next?.text === 'on' &&
        !words.some(each => is(each, 'who', 'fight') || each.players.length > 0)
        ? ['habit']
        : word.terms;
    case 'give':
    case 'gave':
      return words.some(each => is(each, 'firstBlood')) ? ['gave'] : [];
    case 'go':
    case 'went':
    case 'take':
    case 'took':
    case 'taking':
      // "Why did it take 53 mins".
      return /^(it|game)$/.test(before?.text ?? '') &&
        /^\d/.test(next?.text ?? '')
        ? ['objective']
        : word.text.startsWith('t') &&
            words.slice(index, index + 5).some(each => is(each, 'heroDamage'))
          ? ['taken']
          : [];
    case 'miss':
    case 'missed':
      return words.slice(index).some(each => each.spell || is(each, 'ultimate'))
        ? ['aim']
        : word.terms;
    case 'rank':
    case 'sort':
      return index === 0 || is(before, 'request') ? ['most'] : [];
    case 'rate':
      return index > 1 && !is(next, 'me') ? [] : word.terms;
    default:
      return word.terms;
  }
}

function rankOf(want: Want, has: Has): Query['rank'] {
  const rank = (['least', 'worst', 'best', 'most'] as const).find(term =>
    has(term),
  );
  if (rank || want !== 'who') {
    return rank ?? null;
  }
  // "Who didn't die much" asks for the least.
  return has('high', 'more', 'low', 'less', 'not')
    ? has('low', 'less') !== has('not')
      ? 'least'
      : 'most'
    : null;
}

/** In "would we have won with BKB", it is not "we" who would have had it. */
function conditionIn(words: Word[]): Word[] {
  const start = words.findIndex(word => is(word, 'if'));
  return start < 0
    ? words.slice(words.findIndex(word => is(word, 'won', 'lost')))
    : words.slice(start);
}

function whoOf(words: Word[], {player}: PlayerView): Slots['who'] {
  const index = words.findIndex(
    word => is(word, 'me', 'us', 'them') || word.players.length > 0,
  );
  if (index < 0) {
    return null;
  }
  const word = at(words, index);
  if (
    is(word, 'me') ||
    word.players.includes(player) ||
    (word.players.length > 0 &&
      is(words[index - 1], 'against', 'than', 'counter'))
  ) {
    return 'me';
  }
  return word.players.length > 0 ? 'hero' : is(word, 'us') ? 'us' : 'them';
}

function laneOf(has: Has, isRadiant: boolean): Lane | null {
  if (has('safeLane', 'offLane')) {
    return has('safeLane') === isRadiant ? 'bottom' : 'top';
  }
  return (['top', 'middle', 'bottom'] as const).find(term => has(term)) ?? null;
}
