import {at, sideOf, type Lane, type PlayerView} from '@gma/analysis';
import {mentions, type Claim, type Query, type Want} from '../query';
import {MEASURES, termsOf, type Term} from '../vocabulary';
import {isAuxiliary, isQuestionWord} from './clauses';
import {wordsOf, type Word} from './names';
import {spanIn} from './times';
import {is, type Token} from './tokens';

/** All that one clause says by itself: a query that has no topic yet. */
export interface Slots extends Omit<Query, 'topic' | 'who'> {
  /** Null where it names nobody. */
  who: Query['who'] | null;
  words: Word[];
  namesOwnHero: boolean;
  unknownWords: number;
}

/** The first that a question has is its claim. */
const CLAIMS = [
  'fault',
  'most',
  'least',
  'best',
  'worst',
  'more',
  'less',
  'better',
  'worse',
  'late',
  'early',
  'bad',
  'low',
  'good',
  'high',
  'won',
  'lost',
] satisfies (Claim & Term)[];

export function slotsOf(tokens: Token[], view: PlayerView): Slots {
  const {span, rest} = spanIn(tokens, view.match.durationSec);
  const words = wordsOf(rest, view);
  const terms = [
    ...new Set(
      words.flatMap((word, index) => termsInPlace(word, index, words)),
    ),
  ];
  const players = [...new Set(words.flatMap(word => word.players))];
  const has = (...anyOf: Term[]): boolean => mentions({terms}, ...anyOf);
  const want = wantOf(words, has);
  const level = Number(
    words[words.findIndex(word => is(word, 'level')) + 1]?.text,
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
    measure: measures[0] ?? null,
    rank: rankOf(want, has),
    span,
    place: words.find(word => word.place)?.place ?? (has('last') ? -1 : null),
    level: has('level') && level >= 2 && level <= 30 ? level : null,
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
    case 'rate':
      return index > 1 && !is(next, 'me') ? [] : word.terms;
    default:
      return word.terms;
  }
}

type Has = (...anyOf: Term[]) => boolean;

function wantOf(words: Word[], has: Has): Want {
  const opening = words.findIndex(isQuestionWord);
  const verb = words.slice(opening + 1).find(isAuxiliary);
  const isOfSelf =
    has('me', 'us') || words.some(({text}) => text === 'you' || text === 'u');
  if (
    (has('if') && !has('request')) ||
    (has('would') && has('won', 'lost') && opening < 0)
  ) {
    return has('should') ||
      (has('what', 'how') && /^(do|can)$/.test(verb?.text ?? ''))
      ? 'advice'
      : 'whatIf';
  }
  if (has('why')) {
    return 'why';
  }
  const asksWhatToDo =
    opening >= 0 &&
    ((has('could') && !has('not')) ||
      has('would') ||
      (/^(do|am)$/.test(verb?.text ?? '') &&
        isOfSelf &&
        !has('than', 'howMany')) ||
      words[opening + 1]?.text === 'to' ||
      (words[opening + 1]?.text === 'do' && !words[opening + 2]));
  if (
    has('should', 'advice') ||
    asksWhatToDo ||
    (has('counter') && !has('verb')) ||
    (has('could') && has('better'))
  ) {
    return 'advice';
  }
  if (has('howMany')) {
    return 'count';
  }
  const asked = (['who', 'when', 'where'] as const).find(term => has(term));
  // "How did we lose" asks why; "how did I do" does not.
  const asksCause =
    has('wentWrong') ||
    (has('how') &&
      /^(did|does|could|is|was)/.test(verb?.text ?? 'did') &&
      has('won', 'lost', 'die', 'kill', 'throw', 'comeback', 'strong') &&
      !has('conduct'));
  // A complaint asks why: "lesh kept killing me".
  const complains =
    opening < 0 &&
    !isAuxiliary(words[0]) &&
    has('me', 'us') &&
    words.some(({text}) =>
      /^(keep|keeps|kept|always|cant|couldnt)$/.test(text),
    );
  return asked ?? (asksCause || complains ? 'why' : 'fact');
}

function claimOf(words: Word[], want: Want, has: Has): Claim | null {
  if (words.some(isQuestionWord) || has('request', 'or')) {
    return null;
  }
  const opening = words.find(
    word =>
      isAuxiliary(word) ||
      word.terms.some(term => !['and', 'but', 'greeting'].includes(term)) ||
      word.players.length > 0 ||
      word.item,
  );
  const stated = CLAIMS.find(term => has(term));
  if (want === 'whatIf') {
    return has('won') ? 'won' : has('lost') ? 'lost' : null;
  }
  if (!words.some(isAuxiliary) && !stated) {
    return null;
  }
  if (
    !isAuxiliary(opening) &&
    (!stated ||
      (!words.some(
        word =>
          word.text === 'right' || word.text === 'too' || word.text === 'so',
      ) &&
        words.some(isAuxiliary))) &&
    !has('should')
  ) {
    return null;
  }
  if (has('should') || (has('would') && has('help', 'good', 'better'))) {
    // "Shouldn't I have" asks the same as "should I have"; "should I not have" asks the opposite.
    return words.some(word => is(word, 'not') && word !== opening) !==
      has('avoid')
      ? 'shouldNot'
      : 'should';
  }
  if (
    has('could') ||
    words.some(({text}) => text === 'winnable' || text === 'avoidable')
  ) {
    return 'possible';
  }
  const claim = stated ?? (has('mistake') ? 'bad' : 'happened');
  // "Was it bad to skip BKB" asks whether to have bought it.
  if (
    (claim === 'bad' || claim === 'good') &&
    (has('avoid') ||
      words.some(word => is(word, 'not') && word !== opening && !has('good')))
  ) {
    return claim === 'bad' ? 'should' : 'shouldNot';
  }
  return claim === 'good' && has('high') && !has('not') ? 'good' : claim;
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
