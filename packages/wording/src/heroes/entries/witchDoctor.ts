import {aimed, fails, line, type HeroLines} from '../line';

export const witchDoctor = (): HeroLines => ({
  playing: {
    lane: line`Throw ${'witch_doctor_paralyzing_cask'} when the two laners stand together away from creeps, then add ${'witch_doctor_maledict'} and hit.`,
    fight: [
      line`Land ${'witch_doctor_maledict'} before the damage, not after: it bursts for the health lost since the curse.`,
      line`Channel ${'witch_doctor_death_ward'} from trees or high ground, once their stuns are spent.`,
    ],
    safety: line`Stay behind your cores and keep ${'witch_doctor_paralyzing_cask'} for the dive; you have no other way to leave.`,
    lead: aimed(
      'buildings',
      line`Keep the push going with ${'witch_doctor_voodoo_restoration'}, and hunt with a stunner whenever ${'witch_doctor_death_ward'} is ready.`,
    ),
  },
  against: {
    lane: line`Stand apart from your partner so that ${'witch_doctor_paralyzing_cask'} cannot bounce between you.`,
    safety: line`With ${'witch_doctor_maledict'} on you, stop trading and heal at once: every hit that you take makes its bursts worse.`,
    fight: [
      line`${'witch_doctor_death_ward'} goes through ${fails('black_king_bar')}: interrupt the channel or leave its range.`,
      line`Spread out when ${'witch_doctor_paralyzing_cask'} is in the air; two heroes side by side are stunned again and again.`,
    ],
  },
});
