import {line, type HeroLines} from '../line';

export const kunkka = (): HeroLines => ({
  playing: {
    lane: line`Line up ${'kunkka_tidebringer'} so that each last hit cleaves the hero behind the wave.`,
    fight: [
      line`Mark with ${'kunkka_x_marks_the_spot'}, then time the return so that ${'kunkka_torrent'} and ${'kunkka_ghostship'} land on the spot.`,
      line`Sail ${'kunkka_ghostship'} through your own team: the rum matters as much as the stun.`,
    ],
    safety: line`Put ${'kunkka_x_marks_the_spot'} on yourself before you step up to a dangerous wave, so that you can snap back.`,
    lead: line`Keep hunting with ${'kunkka_x_marks_the_spot'}: it brings back even a hero who blinks or teleports away.`,
  },
  against: {
    lane: line`Stand to the side of your creeps, not behind them, when ${'kunkka_tidebringer'} is ready.`,
    safety: line`Running or teleporting does not beat ${'kunkka_x_marks_the_spot'}; stay out of its range while his team is near.`,
    fight: [
      line`When ${'kunkka_x_marks_the_spot'} is on you, use immunity or a dodge just before the return, when the combo lands.`,
      line`Hold your burst while his team has the rum from ${'kunkka_ghostship'}, and step out of where it crashes.`,
    ],
  },
});
