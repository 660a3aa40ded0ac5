import type {
  AnswerReason,
  Counter,
  ItemAnswer,
  SpellThreat,
} from '@gma/analysis';
import {advise, item, spell, type Advice, type Named} from './advice';

/** Where the player died, which decides what they could have done. */
export type Setting = 'fight' | 'alone';

export function defenceOf({defence, isItem}: Counter): Named {
  return {key: defence, isItem};
}

/** The player's own spell or item against the enemy's. */
export function sayCounter(
  {counter, spell: key, danger}: SpellThreat,
  hero: string,
  setting: Setting,
  goesFirst: boolean,
): Advice | null {
  if (!counter) {
    return null;
  }
  const [theirs, yours] = [spell(key), defenceOf(counter)];
  const wasUnused = counter.wasUsed === false;
  if (counter.result === 'fails') {
    if (setting === 'alone') {
      return advise`${hero}'s ${theirs} goes through ${yours}, so it is no way out: show alone only while ${hero} is on the map.`;
    }
    if (goesFirst) {
      return advise`${hero}'s ${theirs} goes through ${yours}: start on ${hero}, or wait until it is spent.`;
    }
    return danger === 'hold'
      ? advise`${hero}'s ${theirs} goes through ${yours}: wait until it has been used on someone else.`
      : advise`${yours} does not stop ${hero}'s ${theirs}, so do not spend it on that: keep your distance instead.`;
  }
  if (counter.result === 'removes') {
    return wasUnused
      ? advise`${yours} removes ${hero}'s ${theirs}, and you did not use it: press it the moment that lands.`
      : advise`${yours} removes ${hero}'s ${theirs}: hold it until that lands, instead of spending it first.`;
  }
  if (counter.result === 'reduces') {
    return advise`${yours} blunts ${hero}'s ${theirs} only if it is already on: press it while you are still healthy.`;
  }
  if (counter.protection === 'spell_block') {
    return advise`${yours} blocks ${hero}'s ${theirs}: back off whenever a cheaper spell has broken it.`;
  }
  if (wasUnused) {
    return advise`${yours} stops ${hero}'s ${theirs}, and you did not use it: press it as ${hero} comes into range.`;
  }
  if (setting === 'alone') {
    return advise`${yours} stops ${hero}'s ${theirs} only if it is on first: at the sight of ${hero}, press it and teleport.`;
  }
  return danger === 'hold'
    ? advise`${yours} stops ${hero}'s ${theirs} only while it lasts: have it on before that lands, and leave as it ends.`
    : advise`Time ${yours} for ${hero}'s ${theirs}, which it stops, and do not go back in without it.`;
}

type SayAnswer = (yours: Named, theirs: Named, hero: string) => Advice;

/** What an item does against one spell, for a player who has it or could buy it. */
const ANSWERS: Record<AnswerReason, SayAnswer> = {
  debuff_immunity: (yours, theirs, hero) =>
    advise`${yours}, pressed first, protects you from ${hero}'s ${theirs}.`,
  spell_block: (yours, theirs, hero) =>
    advise`${yours} blocks ${hero}'s ${theirs}, unless another spell breaks it first.`,
  spell_reflect: (yours, theirs, hero) =>
    advise`${yours}, put on as ${hero} steps up, sends ${theirs} back.`,
  dispel: (yours, theirs, hero) =>
    advise`${yours} removes ${hero}'s ${theirs}, if you hold it until that lands.`,
  purge: (yours, theirs, hero) =>
    advise`${yours}, used on ${hero}, strips ${theirs}.`,
  break: (yours, theirs, hero) =>
    advise`A hit from ${yours} switches off ${hero}'s ${theirs}.`,
  true_strike: (yours, theirs, hero) =>
    advise`${yours} lets you hit ${hero} through ${theirs}.`,
  anti_heal: (yours, theirs, hero) =>
    advise`${yours} cuts the healing of ${hero}'s ${theirs}.`,
  detection: (yours, theirs, hero) =>
    advise`${yours} reveals ${hero} in ${theirs}.`,
  area_damage: (yours, theirs, hero) =>
    advise`${yours} helps to clear what ${hero}'s ${theirs} makes.`,
  interrupt: (yours, theirs, hero) =>
    advise`${yours}, used on ${hero}, interrupts ${theirs}.`,
  lockdown: (yours, theirs, hero) =>
    advise`${yours}, used on ${hero} first, holds back ${theirs}.`,
  mana_burn: (yours, theirs, hero) =>
    advise`${yours} burns the mana that ${hero} needs for ${theirs}.`,
  physical_immunity: (yours, theirs, hero) =>
    advise`${yours}, pressed as ${hero} reaches you, stops the physical damage of ${theirs}.`,
  armor: (yours, theirs, hero) =>
    advise`The armor of ${yours} softens ${hero}'s ${theirs}.`,
  damage_block: (yours, theirs, hero) =>
    advise`${yours}, pressed early, blocks part of each hit from ${hero}'s ${theirs}.`,
  disarm: (yours, theirs, hero) =>
    advise`${yours} disarms ${hero}, which wastes ${theirs}.`,
  evasion: (yours, theirs, hero) =>
    advise`${yours} makes some of ${hero}'s attacks miss, and ${theirs} with them.`,
  magic_barrier: (yours, theirs, hero) =>
    advise`${yours}, pressed before it lands, soaks up part of ${hero}'s ${theirs}.`,
  hide: (yours, theirs, hero) =>
    advise`${yours} hides you from what follows ${hero}'s ${theirs}, unless they have detection.`,
  reposition: (yours, theirs, hero) =>
    advise`${yours}, used as ${hero} closes in, takes you out of reach of ${theirs}.`,
  dodge: (yours, theirs, hero) =>
    advise`${yours}, used on yourself in time, dodges ${hero}'s ${theirs}.`,
  status_resistance: (yours, theirs, hero) =>
    advise`${yours} shortens ${hero}'s ${theirs}, which no immunity stops.`,
  survive_burst: (yours, theirs, hero) =>
    advise`${yours} keeps you alive through the burst that comes with ${hero}'s ${theirs}.`,
  close_gap: (yours, theirs, hero) =>
    advise`${yours} gets you onto ${hero} without walking through ${theirs}.`,
};

/** Of these, the ones that a player presses to stay alive. */
const DEFENSIVE: readonly AnswerReason[] = [
  'spell_reflect',
  'dispel',
  'purge',
  'interrupt',
  'physical_immunity',
  'damage_block',
  'disarm',
  'magic_barrier',
  'reposition',
  'dodge',
];

export function sayAnswer(answer: ItemAnswer, hero: string): Advice {
  return ANSWERS[answer.reason](item(answer.item), spell(answer.spell), hero);
}

/** An item that the player held. */
export function sayHeldAnswer(
  {answer}: SpellThreat,
  hero: string,
): Advice | null {
  if (!answer || !DEFENSIVE.includes(answer.reason)) {
    return null;
  }
  const advice = sayAnswer(answer, hero);
  return {...advice, text: `Your ${advice.text}`};
}
