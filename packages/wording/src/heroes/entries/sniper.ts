import {aimed, line, type HeroLines} from '../line';

export const sniper = (): HeroLines => ({
  playing: {
    lane: line`Use your range to hit the hero between last hits, and drop ${'sniper_shrapnel'} behind him when he commits.`,
    fight: [
      line`Stand behind everyone and hit whoever is nearest; use ${'sniper_take_aim'} only when nobody can reach you.`,
      line`Lay ${'sniper_shrapnel'} on the path that their divers must take, for the slow and the vision.`,
    ],
    safety: line`You cannot escape a jump, so scout with ${'sniper_shrapnel'} and keep a teammate between you and the fog.`,
    lead: aimed(
      'buildings',
      line`Siege from beyond the tower's reach with ${'sniper_take_aim'}, and make them come out to you.`,
    ),
  },
  against: {
    lane: line`Do not take ${'sniper_headshot'} harass for free: commit onto him together, or stay out of his range.`,
    safety: line`Leave early when you are low: ${'sniper_assassinate'} finishes you long after you think you are safe.`,
    fight: [
      aimed(
        'jump',
        line`Never walk at him through ${'sniper_shrapnel'}; smoke around and start the fight on him.`,
      ),
      aimed(
        'jump',
        line`Jump him when he uses ${'sniper_take_aim'}: he is slowed and sees only what is in front.`,
      ),
    ],
  },
});
