import {
  at,
  heroName,
  type Viewpoint,
  type AnswerReason,
  type Counter,
  type ItemAnswer,
  type SpellThreat,
} from '@gma/analysis';
import {sayAnswer as sayEffect} from '../../builds/answers';
import {advise, item, spell, type Advice, type Named} from './advice';

/** Where the player died, which decides what they could have done. */
type Setting = 'fight' | 'alone';

function defenceOf({defence, isItem}: Counter): Named {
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
  // Any other block is pressed, and lasts its time.
  if (counter.defence === 'sphere') {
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
    : advise`${yours} stops ${hero}'s ${theirs} while it lasts: press it as ${hero} commits, not at low health.`;
}

type SayAnswer = (yours: Named, theirs: Named, hero: string) => Advice;

/** When to press each kind of item that keeps its holder alive. */
const PRESSED: Partial<Record<AnswerReason, SayAnswer>> = {
  spell_reflect: (yours, theirs, hero) =>
    advise`${yours}, put on as ${hero} steps up, sends ${theirs} back.`,
  dispel: (yours, theirs, hero) =>
    advise`${yours} removes ${hero}'s ${theirs}, if you hold it until that lands.`,
  purge: (yours, theirs, hero) =>
    advise`${yours}, used on ${hero}, strips ${theirs}.`,
  interrupt: (yours, theirs, hero) =>
    advise`${yours}, used on ${hero}, interrupts ${theirs}.`,
  physical_immunity: (yours, _, hero) =>
    advise`${yours}, pressed as ${hero} reaches you, stops all physical damage.`,
  damage_block: (yours, _, hero) =>
    advise`${yours}, pressed early, blocks part of each hit from ${hero}.`,
  disarm: (yours, theirs, hero) =>
    advise`${yours} disarms ${hero}, which wastes ${theirs}.`,
  magic_barrier: (yours, theirs, hero) =>
    advise`${yours}, pressed before it lands, soaks up part of ${hero}'s ${theirs}.`,
  reposition: (yours, _, hero) =>
    advise`${yours}, used as ${hero} closes in, takes you out of reach.`,
  dodge: (yours, theirs, hero) =>
    advise`${yours}, used on yourself in time, dodges ${hero}'s ${theirs}.`,
};

/** What an item does against one hero, for a player who has it or could buy it. */
export function sayAnswer(
  {item: key, reason, spell: theirs}: ItemAnswer,
  enemy: number,
  you: Viewpoint,
): Advice {
  const heroId = at(you.heroIds, enemy);
  const effect = sayEffect({
    reason,
    dangers: [{enemy, heroId, key: theirs, isItem: false}],
  });
  return (
    PRESSED[reason]?.(item(key), spell(theirs), heroName(heroId)) ?? {
      ...advise`${item(key)} ${effect}.`,
      pattern: reason,
    }
  );
}

/** An item that the player held. */
export function sayHeldAnswer(
  {answer}: SpellThreat,
  hero: string,
): Advice | null {
  const advice =
    answer &&
    PRESSED[answer.reason]?.(item(answer.item), spell(answer.spell), hero);
  return advice ? {...advice, text: `Your ${advice.text}`} : null;
}
