import {sideOf, type PlayerView} from '@gma/analysis';
import {mentions, type Topic} from '../query';
import type {Term} from '../vocabulary';
import type {Slots} from './slots';
import {is} from './tokens';

/** Where who does what to whom, or two subjects together, make another topic than the narrowest. */
export function directedTopicOf(
  slots: Slots,
  subjects: Topic[],
  view: PlayerView,
): Topic | null {
  const {words, want, heroes, who, measure} = slots;
  const has = (...anyOf: Term[]): boolean => mentions(slots, ...anyOf);
  const [narrowest] = subjects;
  const hasEnemy =
    slots.absentHero !== null ||
    heroes.some(hero => sideOf(hero) !== view.side);
  const hitsMe = (...verbs: Term[]): boolean => {
    const index = words.findIndex(word => is(word, ...verbs));
    return (
      index >= 0 &&
      words.slice(index + 1, index + 5).some(({text}) => text === 'me')
    );
  };
  const isAboutEnemy =
    hasEnemy &&
    (want === 'advice' ||
      has('counter') ||
      (has('could') && has('kill', 'won', 'fight')));
  const isRanked =
    slots.rank !== null ||
    has('than') ||
    (want === 'who' && has('more', 'less'));
  if (
    narrowest === 'figure' &&
    has('ahead', 'behind') &&
    has('gpm', 'netWorth') &&
    who !== 'me' &&
    who !== 'hero'
  ) {
    return 'chance';
  }
  if (
    (narrowest === 'mistakes' || narrowest === 'habit') &&
    hasEnemy &&
    who === 'me'
  ) {
    return 'enemy';
  }
  const feeds = words.findIndex(({text}) => /^(feed|fed|feeding)$/.test(text));
  if (narrowest === 'deaths' && want === 'who' && feeds >= 0 && hasEnemy) {
    return 'kills';
  }
  if (
    narrowest === 'kills' &&
    want === 'why' &&
    who === 'hero' &&
    !has('me', 'not')
  ) {
    return 'performance';
  }
  if (
    narrowest === 'result' &&
    has('won') &&
    has('what') &&
    who === 'me' &&
    want === 'fact'
  ) {
    return 'strengths';
  }
  if (
    narrowest === 'unrecorded' &&
    has('aim') &&
    (slots.spells.length > 0 || has('ultimate', 'spell', 'disables'))
  ) {
    return 'spell';
  }
  if (
    slots.span &&
    ['lobby', 'performance', 'strengths', 'blame', 'habit'].includes(
      narrowest ?? '',
    ) &&
    (narrowest !== 'performance' || !hasEnemy)
  ) {
    return 'moment';
  }
  if (narrowest === 'unrecorded') {
    return has('teleport') && has('fight')
      ? 'fights'
      : has('teleport') && (want === 'count' || has('use'))
        ? 'item'
        : null;
  }
  if (
    narrowest === 'build' &&
    measure === 'gpm' &&
    !has('should') &&
    want === 'why'
  ) {
    return 'figure';
  }
  if (narrowest === 'spell' && has('level') && slots.level === null) {
    return 'skills';
  }
  if (
    [
      'buybacks',
      'skills',
      'item',
      'wards',
      'build',
      'spell',
      'damageTaken',
    ].includes(narrowest ?? '')
  ) {
    return null;
  }
  if (has('magic', 'physical') && want !== 'advice' && !has('counter')) {
    return 'damageTaken';
  }
  if (narrowest === 'enemy') {
    return has('disables') &&
      want !== 'advice' &&
      who !== 'them' &&
      !has('hurt', 'die', 'counter') &&
      !hitsMe('disables') &&
      !words.some(({text}) =>
        /^(get|got|getting|was|perma|chain)/.test(text),
      ) &&
      want !== 'why' &&
      !hasEnemy
      ? 'figure'
      : null;
  }
  if (
    hitsMe('heroDamage') ||
    (measure === 'heroDamage' &&
      has('me') &&
      words.some(({text}) => /^(take|took|taking|receive)/.test(text)))
  ) {
    return 'damageTaken';
  }
  if (
    (has('lane') || (has('early', 'earlyGame') && hasEnemy)) &&
    (want === 'advice' || has('hurt')) &&
    !has('die') &&
    measure === null
  ) {
    return 'lane';
  }
  if (
    isAboutEnemy &&
    measure === null &&
    !has('draft') &&
    narrowest !== 'objectives' &&
    !(slots.span && has('die', 'fight'))
  ) {
    return 'enemy';
  }
  if (hitsMe('kill')) {
    return has('what') &&
      slots.span === null &&
      slots.place === null &&
      want === 'fact' &&
      !has('it')
      ? 'damageTaken'
      : 'deaths';
  }
  if (
    has('hurt') &&
    (!narrowest || ['fights', 'result', 'performance'].includes(narrowest))
  ) {
    return who === 'us' || words.some(({text}) => text === 'us')
      ? hasEnemy
        ? 'performance'
        : (narrowest ?? 'result')
      : hasEnemy
        ? 'enemy'
        : want === 'why' || want === 'advice'
          ? 'deaths'
          : 'damageTaken';
  }
  if (
    narrowest === 'deaths' &&
    has('fight') &&
    has('conduct') &&
    !has('alone') &&
    (want === 'advice' || has('how'))
  ) {
    return 'fights';
  }
  if (
    narrowest === 'deaths' &&
    has('roshan', 'tower', 'barracks') &&
    words.findIndex(word => is(word, 'die')) >
      words.findIndex(word => is(word, 'roshan', 'tower', 'barracks')) &&
    !has('after')
  ) {
    return 'objectives';
  }
  if (
    (narrowest === 'deaths' || narrowest === 'kills') &&
    !has('firstBlood') &&
    slots.rank !== 'worst' &&
    (isRanked || (want === 'who' && has('conduct'))) &&
    !(narrowest === 'kills' && want === 'who' && who === 'me') &&
    !(
      narrowest === 'deaths' &&
      (has('what', 'where', 'when', 'fault') ||
        (want === 'who' && who === 'me'))
    )
  ) {
    return 'figure';
  }
  if (
    narrowest === 'objectives' &&
    has('fight') &&
    !has('after') &&
    words.findIndex(word => is(word, 'fight')) <=
      words.findIndex(word => is(word, 'roshan', 'barracks')) + 1 &&
    !has('objective')
  ) {
    return 'fights';
  }
  if (narrowest === 'figure' && has('fight') && measure === 'heroDamage') {
    return 'fights';
  }
  if (
    narrowest === 'lane' &&
    has('throw', 'lost') &&
    has('won') &&
    want === 'why'
  ) {
    return 'result';
  }
  if (narrowest === 'mistakes' && who !== 'me' && who !== null) {
    return who === 'hero' ? 'performance' : 'result';
  }
  if (
    narrowest === 'strengths' &&
    (who === 'hero' ||
      who === 'us' ||
      (slots.claim !== null && !words.some(({text}) => /thing/.test(text))))
  ) {
    return 'performance';
  }
  if (
    narrowest === 'blame' &&
    (has('what') || want === 'why') &&
    heroes.length === 0 &&
    !has('mates')
  ) {
    return who === 'me' ? (has('what') ? 'habit' : null) : 'result';
  }
  if (
    (narrowest === 'result' || narrowest === 'chance') &&
    (want === 'who'
      ? has('throw') || (has('lost', 'won') && has('us'))
      : slots.claim !== null &&
        !has('nearly') &&
        has('throw', 'lost') &&
        want !== 'whatIf' &&
        (who === 'me' || who === 'hero' || has('mates')) &&
        (has('throw') || has('us') || who === 'hero'))
  ) {
    return 'blame';
  }
  if (
    narrowest === 'result' &&
    (want === 'when' ||
      want === 'where' ||
      (slots.span && want !== 'why' && want !== 'advice'))
  ) {
    return 'chance';
  }
  if (narrowest === 'result' && slots.span) {
    return 'moment';
  }
  if (narrowest === 'habit' && slots.namesOwnHero) {
    return 'ownHero';
  }
  return (narrowest === 'performance' || narrowest === undefined) &&
    has('strong') &&
    (who === 'me' || slots.namesOwnHero)
    ? 'ownHero'
    : null;
}
