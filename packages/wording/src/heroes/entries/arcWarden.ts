import {aimed, line, type HeroLines} from '../line';

export const arcWarden = (): HeroLines => ({
  playing: {
    lane: line`Cast ${'arc_warden_flux'} when the enemy is away from his creeps, and put ${'arc_warden_spark_wraith'} on his way back.`,
    fight: [
      line`Send ${'arc_warden_tempest_double'} in first, and keep the real hero at the edge.`,
      line`Fight from inside ${'arc_warden_magnetic_field'}, and move if they step into it with you.`,
    ],
    safety: line`Let ${'arc_warden_tempest_double'} take the dangerous farm, and guard your own approaches with ${'arc_warden_spark_wraith'}.`,
    lead: line`Push one lane with ${'arc_warden_tempest_double'} and another with your team, so that they cannot hold both.`,
  },
  against: {
    lane: line`Stay next to your creeps: ${'arc_warden_flux'} does no damage while another unit is near you.`,
    safety: line`With ${'arc_warden_flux'} on you, run to a creep or teammate, not away through open ground.`,
    fight: [
      aimed(
        'damage',
        line`Step inside ${'arc_warden_magnetic_field'} to hit him; attacks from outside it miss.`,
      ),
      aimed(
        'other',
        line`Do not spend big spells on ${'arc_warden_tempest_double'}: find the real one, who has no escape.`,
      ),
    ],
  },
});
