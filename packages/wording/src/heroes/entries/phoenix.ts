import {aimed, line, type HeroLines} from '../line';

export const phoenix = (): HeroLines => ({
  playing: {
    lane: line`Land ${'phoenix_fire_spirits'} one at a time on their carry, so that he cannot last-hit or trade.`,
    fight: [
      line`Hit their fast attackers with ${'phoenix_fire_spirits'} before ${'phoenix_supernova'}, and place the egg behind your team.`,
      line`Aim ${'phoenix_sun_ray'} through your core and their toughest hero at once.`,
    ],
    safety: line`Keep ${'phoenix_icarus_dive'} for leaving, and start it before a stun or silence is in range.`,
    lead: line`Siege with ${'phoenix_sun_ray'} healing your core, and keep ${'phoenix_supernova'} for when they commit.`,
  },
  against: {
    lane: line`Dodge ${'phoenix_fire_spirits'}, and go on Phoenix when ${'phoenix_icarus_dive'} is on cooldown.`,
    safety: line`Do not stay to trade under ${'phoenix_fire_spirits'}: you can barely attack, and the burn adds up.`,
    fight: [
      line`Decide together at once: everyone hits ${'phoenix_supernova'}, or everyone leaves.`,
      aimed(
        'disable',
        line`Silence or stun Phoenix first, so that neither ${'phoenix_icarus_dive'} nor ${'phoenix_supernova'} gets cast.`,
      ),
    ],
  },
});
