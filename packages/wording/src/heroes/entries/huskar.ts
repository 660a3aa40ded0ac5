import {aimed, line, type HeroLines} from '../line';

export const huskar = (): HeroLines => ({
  playing: {
    lane: line`Stack ${'huskar_burning_spear'} on anyone who stays in range, and keep your own health where ${'huskar_berserkers_blood'} works.`,
    fight: [
      line`Use ${'huskar_life_break'} on a healthy target with your team in reach; it takes a share of current health.`,
      line`Keep ${'huskar_inner_fire'} for when they close in to burst you.`,
    ],
    safety: line`${'huskar_berserkers_blood'} does not save you from healing reduction or break, so check their items before you farm low.`,
    lead: line`Take Roshan early on the healing of ${'huskar_berserkers_blood'}, and end before their carries catch up.`,
  },
  against: {
    lane: line`Leave after a couple of ${'huskar_burning_spear'} stacks, and get your farm elsewhere instead of contesting him.`,
    safety: line`Stay beyond the range of ${'huskar_life_break'} when alone; it takes much of your health and slows you.`,
    fight: [
      aimed(
        'damage',
        line`His low health is bait: ${'huskar_berserkers_blood'} makes him stronger, so cut his healing before you commit.`,
      ),
      aimed(
        'disable',
        line`Stun him and finish him in one burst, before ${'huskar_inner_fire'} pushes you away and silences you.`,
      ),
    ],
  },
});
