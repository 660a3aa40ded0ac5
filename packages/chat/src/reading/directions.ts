import type {PlayerView} from '@gma/analysis';
import type {Topic} from '../query';
import type {Term} from '../vocabulary';
import type {Slots} from './slots';
import {wordOrderOf, type WordOrder} from './wordOrder';

type Rule = (clause: WordOrder) => Topic | false;

const BUILDINGS: Term[] = ['roshan', 'tower', 'barracks'];

/** "Axe killed me" is about my deaths, and "what is killing me" about the damage. */
const killedMe: Rule = c =>
  c.hitsMe('kill') &&
  (c.has('what') && !c.span && !c.place && c.want === 'fact' && !c.has('it')
    ? 'damageTaken'
    : 'deaths');

/** "How do I stop dying to Axe", "why couldn't I kill him". */
const facingAnEnemy: Rule = c =>
  c.hasEnemy &&
  (c.want === 'advice' ||
    c.has('counter') ||
    (c.has('could') && c.has('kill', 'won', 'fight'))) &&
  !(c.span && c.has('die', 'fight')) &&
  'enemy';

/** "Viper bullied me early", "how do I lane against him". */
const hardLane: Rule = c =>
  (c.has('lane') || (c.has('early', 'earlyGame') && c.hasEnemy)) &&
  (c.want === 'advice' || c.has('hurt')) &&
  'lane';

/** "Who wrecked me", "why did we get destroyed". */
const gotHurt: Rule = c => {
  if (!c.has('hurt')) {
    return false;
  }
  if (c.who === 'us' || c.says(/^us$/)) {
    return c.hasEnemy || c.has('who', 'most')
      ? 'performance'
      : c.has('fight')
        ? 'fights'
        : 'result';
  }
  return c.hasEnemy
    ? 'enemy'
    : c.want === 'why' || c.want === 'advice'
      ? 'deaths'
      : 'damageTaken';
};

/** "Who died most", but not "who killed me most" or "which death cost most". */
const ranked: Rule = c =>
  (c.rank !== null ||
    c.has('than') ||
    c.isMeOrHero ||
    (c.want === 'who' && c.has('more', 'less', 'conduct'))) &&
  c.rank !== 'worst' &&
  !c.has('firstBlood', 'what', 'where', 'when', 'fault') &&
  (c.isMeOrHero || !(c.want === 'who' && c.who === 'me')) &&
  'figure';

/** "Who threw", "did I lose us the game". */
const blamed: Rule = c =>
  (c.want === 'who'
    ? c.has('throw') || (c.has('lost', 'won') && c.has('us'))
    : c.claim !== null &&
      c.want !== 'whatIf' &&
      !c.has('nearly') &&
      (c.who === 'me' || c.who === 'hero' || c.has('mates')) &&
      (c.has('throw') ||
        (c.has('lost') && (c.has('us') || c.who === 'hero')))) && 'blame';

/** "How did we lose with more kills". */
const despite: Rule = c =>
  c.want === 'why' &&
  c.has('won', 'lost') &&
  !c.has('lane', 'fight') &&
  c.says(/^(with|despite)$/) &&
  'result';

const UNDER_ATTACK = [hardLane, facingAnEnemy, gotHurt];
const atATime: Rule = c => c.span !== null && 'moment';
const target: Rule = c => c.has('who') && c.has('should') && 'enemy';
const ownPeak: Rule = c =>
  c.has('strong') && (c.who === 'me' || c.namesOwnHero) && 'ownHero';

/**
 * By a clause's narrowest subject: where who does what to whom, or a second subject, makes it about something else.
 * The first rule that fits decides.
 */
const RULES: Partial<Record<Topic | 'none', Rule[]>> = {
  unrecorded: [
    c =>
      c.has('aim') &&
      (c.spells.length > 0 || c.has('ultimate', 'spell', 'disables')) &&
      'spell',
    c => c.has('teleport') && c.has('fight') && 'fights',
    c => c.has('teleport') && (c.want === 'count' || c.has('use')) && 'item',
  ],
  // "Snake wards".
  wards: [c => c.spells.length > 0 && 'spell'],
  spell: [c => c.has('level') && c.level === null && 'skills'],
  enemy: [
    c =>
      c.has('magic', 'physical') &&
      c.want !== 'advice' &&
      !c.has('counter') &&
      'damageTaken',
    // "Who stunned most", but not "I kept getting stunned".
    c =>
      c.has('disables') &&
      !['advice', 'why'].includes(c.want) &&
      c.who !== 'them' &&
      !c.hasEnemy &&
      !c.has('hurt', 'die', 'counter') &&
      !c.hitsMe('disables') &&
      !c.says(/^(get|got|getting|was|perma|chain)/) &&
      'figure',
  ],
  deaths: [
    c =>
      c.want === 'who' &&
      c.hasEnemy &&
      c.says(/^(feed|fed|feeding)$/) &&
      'kills',
    facingAnEnemy,
    killedMe,
    c =>
      c.want === 'who' &&
      c.place === 1 &&
      c.who !== 'me' &&
      (c.span || c.has('fight') ? 'fights' : 'kills'),
    c =>
      c.has('fight') &&
      c.has('conduct') &&
      !c.has('alone') &&
      (c.want === 'advice' || c.has('how')) &&
      'fights',
    c =>
      c.has(...BUILDINGS) && c.has('after') && c.span !== null && 'objectives',
    // "When did our tower die".
    c =>
      c.has(...BUILDINGS) &&
      c.indexOf('die') > c.indexOf(...BUILDINGS) &&
      !c.has('after') &&
      'objectives',
    ranked,
  ],
  objectives: [
    killedMe,
    // "What level did I end".
    c => c.has('level') && c.level === null && c.says(/^end/) && 'figure',
    c =>
      c.has('fight') &&
      !c.has('after', 'objective') &&
      c.indexOf('fight') <= c.indexOf('roshan', 'barracks') + 1 &&
      'fights',
    c => c.has('avoid', 'fault', 'mistake', 'bad') && atATime(c),
    c => c.has('tower') && c.who === 'me' && c.says(/^hit/) && 'figure',
  ],
  figure: [
    despite,
    c =>
      c.has('ahead', 'behind') &&
      c.has('gpm', 'netWorth') &&
      c.who !== 'me' &&
      c.who !== 'hero' &&
      'chance',
    c => c.hitsMe('heroDamage') && 'damageTaken',
    c => c.has('heroDamage') && c.has('fight') && 'fights',
    // "Should I have kept farming at 30" is about what went on then.
    c =>
      c.has('should') &&
      !c.has('howMany', 'what') &&
      c.span?.fromSec === c.span?.toSec &&
      atATime(c),
  ],
  kills: [
    despite,
    c =>
      c.who === 'me' &&
      !c.hasEnemy &&
      c.want !== 'who' &&
      c.says(/^gank/) &&
      'figure',
    target,
    hardLane,
    facingAnEnemy,
    killedMe,
    c =>
      c.want === 'why' &&
      c.who === 'hero' &&
      !c.has('me', 'not') &&
      'performance',
    ranked,
  ],
  fights: [
    target,
    c =>
      c.has('after') && c.want === 'advice' && !c.has('lost') && 'objectives',
    ...UNDER_ATTACK,
  ],
  draft: [
    c => c.want === 'who' && c.who === 'me' && !c.has('ban') && 'enemy',
    c =>
      c.want === 'advice' &&
      c.has('won', 'counter') &&
      !c.says(/pick|ban|draft/) &&
      'enemy',
  ],
  lobby: [atATime],
  lane: [
    hardLane,
    // "Was my Marci mid bad" names the role.
    c =>
      c.namesOwnHero &&
      c.has('good', 'bad') &&
      !c.has('lane', 'against', 'draft') &&
      'performance',
    c => c.has('throw', 'lost') && c.has('won') && c.want === 'why' && 'result',
  ],
  mistakes: [
    c => c.hasEnemy && c.who === 'me' && 'enemy',
    c => c.who === 'hero' && 'performance',
    c => (c.who === 'us' || c.who === 'them') && !c.span && 'result',
  ],
  blame: [
    atATime,
    c =>
      (c.has('what') || c.want === 'why') &&
      c.heroes.length === 0 &&
      !c.has('mates') &&
      (c.who === 'me' ? c.has('what') && 'habit' : 'result'),
  ],
  strengths: [
    atATime,
    c =>
      (c.who === 'hero' ||
        c.who === 'us' ||
        (c.claim !== null && !c.says(/thing/))) &&
      'performance',
  ],
  habit: [
    atATime,
    c => c.hasEnemy && 'enemy',
    c => c.namesOwnHero && 'ownHero',
  ],
  ownHero: [facingAnEnemy],
  chance: [
    facingAnEnemy,
    c => !!blamed(c) && (atATime(c) || 'blame'),
    c => c.heroes.length > 0 && c.has('ahead', 'behind') && 'figure',
  ],
  performance: [
    c => c.hasEnemy && c.says(/^(unkillable|tanky)$| to kill$/) && 'enemy',
    ...UNDER_ATTACK,
    c => !c.hasEnemy && atATime(c),
    ownPeak,
    c =>
      c.want === 'advice' &&
      c.claim === null &&
      c.heroes.length === 0 &&
      'habit',
  ],
  result: [
    c => c.has('earlyGame') && 'lane',
    ...UNDER_ATTACK,
    blamed,
    c => c.has('could') && c.has('lost') && c.claim !== null && 'chance',
    c =>
      c.has('won') &&
      c.has('what') &&
      c.who === 'me' &&
      c.want === 'fact' &&
      'strengths',
    c =>
      (c.want === 'when' ||
        c.want === 'where' ||
        (c.span !== null && c.want !== 'why' && c.want !== 'advice')) &&
      'chance',
    atATime,
  ],
  none: UNDER_ATTACK,
};

/** The topic of a clause whose narrowest subject is this one. */
export function topicOf(
  slots: Slots,
  narrowest: Topic | undefined,
  view: PlayerView,
): Topic | undefined {
  const clause = wordOrderOf(slots, view);
  return (
    RULES[narrowest ?? 'none']
      ?.map(rule => rule(clause))
      .find(topic => topic !== false) ?? narrowest
  );
}
