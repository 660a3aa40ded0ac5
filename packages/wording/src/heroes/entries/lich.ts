import {aimed, line, type HeroLines} from '../line';

export const lich = (): HeroLines => ({
  playing: {
    lane: line`Use ${'lich_frost_nova'} on cooldown, and put ${'lich_frost_shield'} on your partner whenever he trades.`,
    fight: [
      line`Throw ${'lich_chain_frost'} when two heroes stand together away from creeps, and hold one there with ${'lich_sinister_gaze'}.`,
      line`Put ${'lich_frost_shield'} on whoever their carry is hitting, before the damage lands.`,
    ],
    safety: line`${'lich_sinister_gaze'} holds only one hero and holds you too, so stay at cast range behind your cores.`,
    lead: line`Put ${'lich_frost_shield'} on the core who hits the tower, and keep ${'lich_chain_frost'} for the defenders.`,
  },
  against: {
    lane: line`Do not trade attacks into ${'lich_frost_shield'}, and bring regeneration for ${'lich_frost_nova'}.`,
    safety: line`${'lich_sinister_gaze'} drags you toward him and cancels a teleport, so keep your distance when his team is near.`,
    fight: [
      line`When ${'lich_chain_frost'} flies, move away from teammates, never toward them.`,
      aimed(
        'damage',
        line`Change target or dispel it when ${'lich_frost_shield'} goes on: attacks into it are mostly wasted.`,
      ),
    ],
  },
});
