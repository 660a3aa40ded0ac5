import {aimed, fails, held, line, type HeroLines} from '../line';

export const batrider = (): HeroLines => ({
  playing: {
    lane: line`Build ${'batrider_sticky_napalm'} stacks first, and commit with ${'batrider_firefly'} only when the target can no longer turn away.`,
    fight: [
      line`Turn on ${'batrider_firefly'} before you jump, and drag the ${'batrider_flaming_lasso'} target away from his save.`,
      line`Take their most important core with ${'batrider_flaming_lasso'}, not the nearest hero.`,
    ],
    safety: line`Keep ${'batrider_firefly'} to leave over cliffs and trees when their catch is missing.`,
    lead: aimed(
      'high_ground',
      line`Look over their high ground with ${'batrider_firefly'}, and pull one defender out with ${'batrider_flaming_lasso'}.`,
    ),
  },
  against: {
    lane: line`Back off at a few stacks of ${'batrider_sticky_napalm'} and let them expire; the kill comes when you stay.`,
    safety: line`Trees and cliffs do not protect you from ${'batrider_firefly'}, so stay near a teammate with a stun.`,
    fight: [
      aimed(
        'disable',
        line`${'batrider_flaming_lasso'} goes through ${fails('black_king_bar')}: stay behind your front line, and stun him as soon as he grabs someone.`,
      ),
      aimed(
        'jump',
        line`Watch the flanks and hit him first; with his ${held('blink')} disabled he cannot reach you for ${'batrider_flaming_lasso'}.`,
      ),
    ],
  },
});
