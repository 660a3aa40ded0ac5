import {aimed, line, type HeroLines} from '../line';

export const ringmaster = (): HeroLines => ({
  playing: {
    lane: line`Slow them with ${'ringmaster_impalement'} first, so that a full ${'ringmaster_tame_the_beasts'} lands.`,
    fight: [
      line`Keep ${'ringmaster_the_box'} for the core who gets caught, and cast it before the damage lands.`,
      line`Roll ${'ringmaster_wheel'} into the middle of their team, and charge ${'ringmaster_tame_the_beasts'} on whoever it draws in.`,
    ],
    safety: line`Stay at the back: you stand still during ${'ringmaster_tame_the_beasts'}, and ${'ringmaster_the_box'} spent on yourself cannot save a core.`,
    lead: line`Put ${'ringmaster_wheel'} on the defenders' ramp, and keep ${'ringmaster_the_box'} for whoever hits the tower.`,
  },
  against: {
    lane: line`Walk out of ${'ringmaster_tame_the_beasts'} while he charges it, and sidestep ${'ringmaster_impalement'}.`,
    safety: line`A hit from ${'ringmaster_impalement'} sets up ${'ringmaster_tame_the_beasts'}, so change direction at once.`,
    fight: [
      line`Turn away from ${'ringmaster_wheel'} and leave its area; facing it draws you in.`,
      aimed(
        'jump',
        line`Start on him, or ${'ringmaster_the_box'} takes your target out of reach.`,
      ),
    ],
  },
});
