import {aimed, line, type HeroLines} from '../line';

export const invoker = (): HeroLines => ({
  playing: {
    lane: line`Use ${'invoker_cold_snap'} when you can follow it with attacks or a summon; alone it does little.`,
    fight: [
      line`Have two spells invoked before the fight, and time ${'invoker_chaos_meteor'} or ${'invoker_emp'} for the landing from ${'invoker_tornado'}.`,
      line`Keep ${'invoker_deafening_blast'} for their carry once his immunity has ended.`,
    ],
    safety: line`Keep ${'invoker_ghost_walk'} invoked while you farm alone; there is no time to find it once they jump.`,
    lead: line`Watch your teammates' stuns for a ${'invoker_sun_strike'}, and clear the defending wave with ${'invoker_tornado'}.`,
  },
  against: {
    lane: line`Back away when ${'invoker_cold_snap'} is on you: every hit stuns you again.`,
    safety: line`When you are low, do not run in a straight line or stand still; ${'invoker_sun_strike'} reaches anywhere.`,
    fight: [
      line`Spread out against ${'invoker_tornado'}, and walk out of ${'invoker_emp'} before it takes your mana.`,
      aimed(
        'jump',
        line`Jump him with detection: he needs time and distance, and ${'invoker_ghost_walk'} is his way out.`,
      ),
    ],
  },
});
