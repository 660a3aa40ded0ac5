import {aimed, line, type HeroLines} from '../line';

export const morphling = (): HeroLines => ({
  playing: {
    lane: line`Shift into agility for last hits, but start ${'morphling_morph_str'} as soon as they go on you.`,
    fight: [
      line`Start ${'morphling_morph_str'} before the stun lands; once you are disabled it is too late.`,
      line`Pick your ${'morphling_morph_replicate'} target before the fight, for the stun or save that your team lacks.`,
    ],
    safety: line`Do not farm on minimum health with ${'morphling_waveform'} down while their burst is missing.`,
    lead: aimed(
      'roshan',
      line`Take Roshan next: with an Aegis you can ${'morphling_waveform'} forward and stay in agility while you siege.`,
    ),
  },
  against: {
    lane: aimed(
      'other',
      line`His low health is bait, because ${'morphling_morph_str'} refills it; drain his mana with steady harass instead.`,
    ),
    safety: line`Do not farm on half health near him: ${'morphling_waveform'} into ${'morphling_adaptive_strike_agi'} kills from a long way off.`,
    fight: [
      aimed(
        'disable',
        line`Silence or stun him before he starts ${'morphling_morph_str'}, and burst him inside that one disable.`,
      ),
      aimed(
        'jump',
        line`Wait until he has used ${'morphling_waveform'} forward; it is his only way back out.`,
      ),
    ],
  },
});
