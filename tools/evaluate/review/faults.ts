import {
  at,
  clock,
  HEROES,
  heroById,
  heroName,
  isSupport,
  sideOf,
  teamOf,
  winProbabilityOf,
  type Match,
} from '@gma/analysis';
import {ReviewContent, type Mistake} from '@gma/contract';

// These checks recompute each claim from the match's own logs, apart from the code that made it.

const LAST_HIT_HABITS = ['lane_last_hits', 'farm_gaps', 'slow_farm'];
const BROKEN_TEXT =
  /NaN|undefined|Infinity|null|\bfalse\b|\[object| {2}| [.,;]|\.\./;
/** Longest first, as some names occur inside others. */
const HERO_NAME = new RegExp(
  `\\b(${HEROES.map(hero => hero.name)
    .sort((a, b) => b.length - a.length)
    .join('|')})\\b`,
  'g',
);

/** Every way in which a review breaks the product's rules or misstates its match. */
export function faultsOf(
  review: ReviewContent,
  match: Match,
  player: number,
): string[] {
  const {mistakes, positives} = review;
  const deaths = mistakes.filter(mistake => mistake.kind.startsWith('death'));
  const texts = [
    review.verdict,
    review.whatLostTheGame,
    review.habit,
    review.laneNotes,
    review.fightNotes,
    ...review.fights.map(fight => fight.part),
    ...review.leaks.map(leak => leak.text),
    ...review.caveats,
    ...positives,
    ...mistakes.map(mistake => mistake.text),
  ];
  const heroes = new Set(match.players.map(line => heroName(line.heroId)));
  const rules: Record<string, boolean> = {
    'fits the contract': ReviewContent.safeParse(review).success,
    'has whole sentences': [...texts, review.buildNotes].every(
      text => text !== '' && !BROKEN_TEXT.test(text),
    ),
    'names only heroes of this match': texts.every(text =>
      (text.match(HERO_NAME) ?? []).every(name => heroes.has(name)),
    ),
    'is sorted and ranked': mistakes.every(
      (mistake, index) =>
        mistake.rank === index + 1 &&
        mistake.wpDelta <= (mistakes[index - 1]?.wpDelta ?? Infinity),
    ),
    'lists a moment once': mistakes.every(a =>
      mistakes.every(b => a === b || Math.abs(a.timeSec - b.timeSec) > 30),
    ),
    'gives each piece of advice once':
      new Set(mistakes.map(mistake => mistake.advice)).size === mistakes.length,
    'cites no more deaths than the scoreboard':
      deaths.length <= at(match.players, player).deaths,
    'cites only logged deaths, with their killers': deaths.every(death =>
      isLogged(death, match, player),
    ),
    "prices each mistake at the model's drop": mistakes.every(mistake =>
      isModelsDrop(mistake, match, player),
    ),
    'states only damage that the fights hold': mistakes.every(mistake =>
      hasTrueDamage(mistake, match, player),
    ),
    'states only scores that the logs allow': mistakes.every(mistake =>
      hasPossibleScore(mistake, match, player),
    ),
    'gives a praised fight the points of the fight list':
      review.strengths.every(
        ({kind, moment}) =>
          kind !== 'won_fight' ||
          review.fights.some(
            ({startSec, wpSwing}) =>
              startSec === moment?.timeSec && wpSwing === moment.wpGain,
          ),
      ),
    'has two to four strengths': positives.length >= 2 && positives.length <= 4,
    'gives no support a last-hitting drill': !(
      isSupport(review.position) && LAST_HIT_HABITS.includes(review.habitKind)
    ),
    'sets a drill with a number': /\d|none/.test(review.habitPlan.drill),
    'charts every whole minute': !match.timeline || hasEveryMinute(review),
    'invents no times without a timeline':
      match.timeline !== null ||
      (mistakes.length === 0 &&
        review.winProbability.length === 0 &&
        !/\d:\d\d/.test([review.whatLostTheGame, ...positives].join())),
    'tells the turning point as charted': isCharted(review),
  };
  return Object.keys(rules).filter(rule => !rules[rule]);
}

function isLogged(
  {timeSec, happened}: Mistake,
  match: Match,
  player: number,
): boolean {
  return (match.timeline?.deaths ?? []).some(
    death =>
      death.player === player &&
      death.timeSec === timeSec &&
      (death.killer === null
        ? !happened.includes('killed you')
        : happened.includes(
            heroById(at(match.players, death.killer).heroId)?.name ?? 'Hero',
          )),
  );
}

function isModelsDrop(
  {timeSec, wpDelta, wpBefore, wpAfter}: Mistake,
  match: Match,
  player: number,
): boolean {
  if (!match.timeline) {
    return false;
  }
  const {before, after} = winProbabilityOf(match, match.timeline).across(
    timeSec - 1,
    timeSec + 30,
  );
  const drop = sideOf(player) === 'radiant' ? before - after : after - before;
  return (
    wpDelta > 0 &&
    Math.abs(wpDelta - 100 * drop) < 0.02 &&
    Math.abs(wpDelta - 100 * (wpBefore - wpAfter)) < 0.001
  );
}

function hasTrueDamage(
  {timeSec, happened}: Mistake,
  match: Match,
  player: number,
): boolean {
  const [, own, team] = (
    /dealt (?:only )?([\d,]+) of \w+ team's ([\d,]+)/.exec(happened) ?? []
  ).map(text => Number(text.replaceAll(',', '')));
  return (
    own === undefined ||
    (match.timeline?.fights ?? []).some(
      ({startSec, endSec, players}) =>
        startSec <= timeSec &&
        timeSec <= endSec &&
        at(players, player).damage === own &&
        teamOf(sideOf(player)).reduce(
          (total, ally) => total + at(players, ally).damage,
          0,
        ) === team,
    )
  );
}

/** A fight's score can never exceed the deaths logged around it. */
function hasPossibleScore(
  {timeSec, happened}: Mistake,
  match: Match,
  player: number,
): boolean {
  const [, kills, losses] = (/ (\d+)-(\d+)\b/.exec(happened) ?? []).map(Number);
  const near = (match.timeline?.deaths ?? []).filter(
    death => Math.abs(death.timeSec - timeSec) <= 240,
  );
  const own = near.filter(
    death => sideOf(death.player) === sideOf(player),
  ).length;
  return (
    kills === undefined ||
    losses === undefined ||
    !match.timeline?.hasLogs ||
    (losses <= own && kills <= near.length - own)
  );
}

function hasEveryMinute({winProbability, durationSec}: ReviewContent): boolean {
  return (
    winProbability.filter(({timeSec}) => timeSec >= 0 && timeSec % 60 === 0)
      .length ===
    Math.floor(durationSec / 60) + 1
  );
}

function isCharted({
  turningPoint,
  winProbability,
  whatLostTheGame,
}: ReviewContent): boolean {
  return Object.values(turningPoint ?? {}).every(timeSec => {
    const percent = Math.round(
      100 * (winProbability.find(point => point.timeSec === timeSec)?.p ?? NaN),
    );
    return whatLostTheGame.includes(
      `${Math.min(99, Math.max(1, percent))}% at ${clock(timeSec)}`,
    );
  });
}
