import {aimed, fails, line, type HeroLines} from '../line';

export const bloodseeker = (): HeroLines => ({
  playing: {
    lane: line`Place ${'bloodseeker_blood_bath'} on the ranged creep and the hero behind it, so that he must give up one of them.`,
    fight: [
      line`Put ${'bloodseeker_rupture'} on the hero who needs to move most, and ${'bloodseeker_blood_bath'} under him so that standing hurts too.`,
      line`Join once enemies are hurt: ${'bloodseeker_thirst'} gives you the speed to pick your target and leave again.`,
    ],
    safety: line`${'bloodseeker_thirst'} is your only escape, so farm on your own side while their heroes are all healthy.`,
    lead: aimed(
      'buildings',
      line`Chase the low heroes that ${'bloodseeker_thirst'} reveals, then use ${'bloodseeker_bloodrage'} on the nearest tower.`,
    ),
  },
  against: {
    lane: line`Walk out of ${'bloodseeker_blood_bath'} before it bursts, and keep your health up: every wounded hero speeds him up.`,
    safety: line`Under ${'bloodseeker_rupture'}, stand still and teleport out unless a stun is near; running is what kills you.`,
    fight: [
      line`${'bloodseeker_rupture'} goes through ${fails('black_king_bar')}: stop moving and fight whatever is in reach.`,
      line`Do not hang around on low health: ${'bloodseeker_thirst'} reveals you and gives him the speed to finish you.`,
    ],
  },
});
