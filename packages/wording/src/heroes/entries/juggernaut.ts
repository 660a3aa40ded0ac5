import {aimed, line, type HeroLines} from '../line';

export const juggernaut = (): HeroLines => ({
  playing: {
    lane: line`Use ${'juggernaut_blade_fury'} for a kill only after your support has slowed the target; otherwise keep it as your escape.`,
    fight: [
      line`Cast ${'juggernaut_omni_slash'} on a hero away from creeps, and only after his escape or save is gone.`,
      line`Put ${'juggernaut_healing_ward'} behind the fight and move it yourself; it dies at once to their attacks.`,
    ],
    safety: line`${'juggernaut_blade_fury'} and a teleport get you out of most ganks, so do not spend it on creeps while enemies are missing.`,
    lead: aimed(
      'buildings',
      line`After a won fight, drop ${'juggernaut_healing_ward'} and push on instead of going home to heal.`,
    ),
  },
  against: {
    lane: line`Keep enough distance to outwalk ${'juggernaut_blade_fury'}, and punish him while it is on cooldown.`,
    safety: line`Stay near creeps or teammates when he has ${'juggernaut_omni_slash'}: alone, you take every slash.`,
    fight: [
      aimed(
        'damage',
        line`Only spells that pierce immunity work during ${'juggernaut_blade_fury'}; keep the rest until it ends.`,
      ),
      aimed(
        'other',
        line`Kill ${'juggernaut_healing_ward'} the moment it appears: it is frail, and it heals his whole team.`,
      ),
    ],
  },
});
