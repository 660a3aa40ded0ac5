import {at, heroName, type FocusPlan, type HabitKind} from '@gma/analysis';
import {sayHeroLines, type HeroTopic} from '../heroes';
import {LADDERS} from './ladders';

/** `label` says where the drill stands on its ladder. */
export function sayDrill({kind, drill}: FocusPlan): {
  label: string;
  text: string;
} {
  const {steps, otherWays} = LADDERS[kind];
  const step = drill?.step ?? 0;
  if (drill?.isRetry) {
    // Not the step that was just tried, nor the one that a met week would bring.
    const spare = steps.filter((_, index) => index < step || index > step + 1);
    return {
      label: 'Another approach',
      text: inTurn([...otherWays, ...spare], drill.retries - 1),
    };
  }
  return step < steps.length
    ? {label: `Step ${step + 1} of ${steps.length}`, text: at(steps, step)}
    : {
        label: 'Make it stick',
        text: inTurn(otherWays, (drill?.retries ?? 0) + step - steps.length),
      };
}

export function inTurn(lines: readonly string[], turn: number): string {
  return at(lines, turn % lines.length);
}

/** Each opens with the hero's name. */
export function sayLinesOn(heroId: number, topic: HeroTopic): string[] {
  const opening = `${topic[0] === 'against' ? 'Against' : 'On'} ${heroName(heroId)}`;
  return (sayHeroLines(heroId, topic) ?? []).map(
    ({text}) => `${opening}: ${text}`,
  );
}

/** One line about the enemies or the hero behind the focus. Each Monday brings the next. */
export function sayHeroAdvice({kind, cause, drill}: FocusPlan): string | null {
  const {against, playing} = LADDERS[kind];
  if (!cause) {
    return null;
  }
  const enemies = [...cause.killers, ...cause.laneOpponents];
  const heroId = cause.worstHero?.heroId ?? cause.usualHeroId;
  const lines = [
    ...(against
      ? enemies.flatMap(enemy => sayLinesOn(enemy.heroId, ['against', against]))
      : []),
    ...(playing && heroId ? sayLinesOn(heroId, ['playing', playing]) : []),
  ];
  // A single line is left out every other week, rather than repeated.
  return lines[(drill?.mondays ?? 0) % Math.max(2, lines.length)] ?? null;
}

/** What to do about a habit on one hero: that hero's own line, or else the habit's first drill. */
export function sayRemedy(kind: HabitKind, heroId: number): string {
  const {playing, steps} = LADDERS[kind];
  const own = playing && sayHeroLines(heroId, ['playing', playing]);
  return own?.[0]?.text ?? steps[0];
}
