import {aimed, line, type HeroLines} from '../line';

export const loneDruid = (): HeroLines => ({
  playing: {
    lane: line`Send the bear at their laner to build toward ${'lone_druid_entangle'}, and take last hits with the druid.`,
    fight: [
      line`Keep the druid at the back and the bear on their supports; cast ${'lone_druid_true_form'} before you are focused.`,
      line`Save ${'lone_druid_savage_roar'} for the hero who jumps the druid.`,
    ],
    safety: line`Keep the bear near enough to ${'lone_druid_savage_roar'} for you, and play safe while ${'lone_druid_spirit_bear'} is on cooldown.`,
    lead: aimed(
      'buildings',
      line`Put the bear on buildings after every kill, and keep ${'lone_druid_spirit_bear'} ready to replace it.`,
    ),
  },
  against: {
    lane: line`Harass the druid, who is frail, and step away from the bear before ${'lone_druid_entangle'} roots you.`,
    safety: line`Do not let the bear keep hitting you: ${'lone_druid_entangle'} roots you and cancels your teleport.`,
    fight: [
      aimed(
        'jump',
        line`Go past the bear and burst the druid before he casts ${'lone_druid_true_form'}.`,
      ),
      aimed(
        'disable',
        line`Stun the druid as you arrive, or ${'lone_druid_savage_roar'} sends you running.`,
      ),
    ],
  },
});
