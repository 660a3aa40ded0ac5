import type {Claim, Want} from '../query';
import type {Term} from '../vocabulary';
import {isAuxiliary, isQuestionWord} from './clauses';
import type {Word} from './names';
import {is} from './tokens';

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
  'bad',
  'low',
  'good',
  'high',
  'won',
  'lost',
  'late',
  'early',
] satisfies (Claim & Term)[];

export type Has = (...anyOf: Term[]) => boolean;

export function wantOf(words: Word[], has: Has): Want {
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
      (verb?.text === 'does' && has('good', 'better')) ||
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
      (has('won', 'lost', 'die', 'kill', 'throw', 'comeback', 'strong') ||
        words.some(({text}) => /^so\b/.test(text))) &&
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

export function claimOf(words: Word[], want: Want, has: Has): Claim | null {
  if (
    words.some(isQuestionWord) ||
    has('request', 'or') ||
    /^(rank|sort)$/.test(words[0]?.text ?? '')
  ) {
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
  if (
    words.at(-1)?.text === 'right' &&
    !isAuxiliary(opening) &&
    !has('should')
  ) {
    return stated ?? 'happened';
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
  // What is said to have happened may be the very word that we do not know.
  if (
    claim === 'happened' &&
    words.some(word => !word.isKnown && word.text.length > 2)
  ) {
    return null;
  }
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
