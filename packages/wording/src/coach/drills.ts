import {at, heroName, type FocusPlan, type HabitKind} from '@gma/analysis';
import {HABIT_WORDS} from '../habits/habits';
import {sayHeroLines, type HeroTopic} from '../heroes';
import {LADDERS} from './ladders';

/** `label` says where the drill stands on its ladder. */
export function sayDrill({kind, role, drill}: FocusPlan): {
  label: string;
  text: string;
} {
  const ladder = LADDERS[kind];
  const {steps, otherWays} =
    (role === 'support' ? ladder.asSupport : null) ?? ladder;
  const index = drill?.given.at(-1) ?? 0;
  const label =
    index < steps.length
      ? `Step ${index + 1} of ${steps.length}`
      : 'Another approach';
  return {
    label: isDrillRepeated(drill) ? 'Back to an earlier drill' : label,
    text: at([...steps, ...otherWays], index),
  };
}

export function isDrillRepeated(drill: FocusPlan['drill']): boolean {
  const given = drill?.given ?? [];
  return given.slice(0, -1).some(index => index === given.at(-1));
}

export function inTurn(lines: readonly string[], turn: number): string {
  return at(lines, turn % lines.length);
}

/** Each opens with the hero's name. */
export function sayLinesOn(
  heroId: number,
  topic: HeroTopic,
  aside = '',
): string[] {
  const opening = `${topic[0] === 'against' ? 'Against' : 'On'} ${heroName(heroId)}${aside}`;
  return (sayHeroLines(heroId, topic) ?? []).map(
    ({text}) => `${opening}: ${text}`,
  );
}

/** One line about the main enemy or the hero behind the focus. Each Monday brings the next. */
export function sayHeroAdvice({
  kind,
  cause,
  misses,
  drill,
}: FocusPlan): string | null {
  const {against, playing} = LADDERS[kind];
  if (!cause) {
    return null;
  }
  const [enemy, aside] =
    (
      [
        [misses?.killers[0], ", your main killer in last week's misses"],
        [cause.killers[0], ', your main killer over your recent games'],
        [cause.laneOpponents[0], ', who has beaten you in lane'],
      ] as const
    ).find(([some]) => some) ?? [];
  const heroId = cause.worstHero?.heroId ?? cause.usualHeroId;
  const lines = [
    ...(against && enemy
      ? sayLinesOn(enemy.heroId, ['against', against], aside)
      : []),
    ...(playing && heroId ? sayLinesOn(heroId, ['playing', playing]) : []),
  ];
  // A single line is left out every other week, rather than repeated.
  return lines[(drill?.mondays ?? 0) % Math.max(2, lines.length)] ?? null;
}

/** What to do about a habit on one hero: that hero's own lines and the habit's tips, a week each. */
export function sayRemedy(
  kind: HabitKind,
  heroId: number,
  week: number,
): string {
  const {playing} = LADDERS[kind];
  const own = (playing && sayHeroLines(heroId, ['playing', playing])) ?? [];
  return inTurn(
    [...own.map(({text}) => text), ...HABIT_WORDS[kind].steps],
    week,
  );
}
