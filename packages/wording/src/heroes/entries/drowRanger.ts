import {aimed, line, type HeroLines} from '../line';

export const drowRanger = (): HeroLines => ({
  playing: {
    lane: line`Harass with ${'drow_ranger_frost_arrows'} cast by hand, which draws no creep aggro, and use ${'drow_ranger_multishot'} once they are slowed.`,
    fight: [
      line`Stand at full range behind your team: ${'drow_ranger_marksmanship'} switches off when an enemy hero gets close.`,
      line`Keep ${'drow_ranger_wave_of_silence'} for whoever jumps you; spent on offence, it leaves you with nothing.`,
    ],
    safety: line`${'drow_ranger_wave_of_silence'} is your only defence, so do not show on a far wave while their initiator is missing.`,
    lead: aimed(
      'buildings',
      line`Hit towers from full range with your team in front, and use ${'drow_ranger_multishot'} to clear the defending wave.`,
    ),
  },
  against: {
    lane: line`Do not retreat down the open lane under ${'drow_ranger_frost_arrows'}: break her vision in the trees, or commit onto her.`,
    safety: line`Once ${'drow_ranger_frost_arrows'} lands you will not outrun her, so cross open ground only when you know where she is.`,
    fight: [
      aimed(
        'jump',
        line`Get right on top of her: ${'drow_ranger_marksmanship'} stops working with an enemy hero beside her.`,
      ),
      aimed(
        'jump',
        line`Jump her from the side or after ${'drow_ranger_wave_of_silence'} is spent; from the front you are silenced and pushed away.`,
      ),
    ],
  },
});
