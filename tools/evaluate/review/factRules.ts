import {
  at,
  holds,
  sideOf,
  sumBy,
  teamOf,
  winProbabilityOf,
  type DeathFacts,
  type Finding,
  type Match,
  type Objective,
  type ReviewFacts,
} from '@gma/analysis';

// These rules recompute each claim from the match's own logs, apart from the code that made it.

/** One result for each claim that the rule applies to. */
type Rule = (facts: ReviewFacts, match: Match) => boolean[];

const LAST_HIT_HABITS = ['lane_last_hits', 'farm_gaps', 'slow_farm'];
/** No fight lasts longer than this either side of one of its moments. */
const FIGHT_REACH_SEC = 240;
const NEARBY_SEC = 30;

export const FACT_RULES: Record<string, Rule> = {
  'knows the heroes of this match': ({you}, {players}) =>
    players.map((line, player) => line.heroId === you.heroIds[player]),
  'lists the costliest mistake first': ({mistakes}) =>
    mistakes
      .slice(1)
      .map(({wpDelta}, index) => wpDelta <= at(mistakes, index).wpDelta),
  'lists a moment once': facts => {
    const findings = findingsIn(facts);
    return findings.map(a =>
      findings.every(
        b => a === b || Math.abs(a.timeSec - b.timeSec) > NEARBY_SEC,
      ),
    );
  },
  'cites no more deaths than the scoreboard': (facts, {players}) => [
    deathsIn(facts).length <= at(players, facts.you.player).deaths,
  ],
  'cites only logged deaths, with their killers': (facts, {timeline}) =>
    deathsIn(facts).map(({timeSec, killer}) =>
      (timeline?.deaths ?? []).some(
        death =>
          death.player === facts.you.player &&
          death.timeSec === timeSec &&
          death.killer === killer,
      ),
    ),
  'names only heroes who died around a death, on the right team': (
    facts,
    {timeline},
  ) =>
    deathsIn(facts).flatMap(({timeSec, alliesLost, enemiesLost}) =>
      [...alliesLost, ...enemiesLost].map(
        player =>
          alliesLost.includes(player) ===
            (sideOf(player) === sideOf(facts.you.player)) &&
          (timeline?.deaths ?? []).some(
            death =>
              death.player === player &&
              Math.abs(death.timeSec - timeSec) <= NEARBY_SEC,
          ),
      ),
    ),
  'concedes only objectives that the enemy took': (facts, match) =>
    deathsIn(facts).flatMap(({conceded}) =>
      conceded.map(
        taken =>
          taken.takenBy !== sideOf(facts.you.player) && isLogged(taken, match),
      ),
    ),
  "prices each mistake at the model's drop": ({mistakes, you}, match) => {
    const chance = match.timeline && winProbabilityOf(match, match.timeline);
    return mistakes.map(({finding: {timeSec}, wpDelta, wpBefore, wpAfter}) => {
      const {before = NaN, after = NaN} =
        chance?.across(timeSec - 1, timeSec + 30) ?? {};
      const drop =
        sideOf(you.player) === 'radiant' ? before - after : after - before;
      return (
        wpDelta > 0 &&
        Math.abs(wpDelta - 100 * drop) < 0.02 &&
        Math.abs(wpDelta - 100 * (wpBefore - wpAfter)) < 0.001
      );
    });
  },
  'states only damage that the fights hold': (facts, {timeline}) =>
    findingsIn(facts).flatMap(({timeSec, evidence}) =>
      'teamDamage' in evidence && evidence.teamDamage > 0
        ? (timeline?.fights ?? []).some(
            ({startSec, endSec, players}) =>
              startSec <= timeSec &&
              timeSec <= endSec &&
              at(players, facts.you.player).damage === evidence.damage &&
              sumBy(
                teamOf(sideOf(facts.you.player)),
                ally => at(players, ally).damage,
              ) === evidence.teamDamage,
          )
        : [],
    ),
  'states only scores that the logs allow': (facts, {timeline}) =>
    findingsIn(facts).flatMap(({timeSec, evidence}) => {
      const score =
        'losses' in evidence ? evidence : 'fight' in evidence && evidence.fight;
      if (!score || !timeline || !holds(timeline, 'kills')) {
        return [];
      }
      const near = timeline.deaths.filter(
        death => Math.abs(death.timeSec - timeSec) <= FIGHT_REACH_SEC,
      );
      const own = near.filter(
        death => sideOf(death.player) === sideOf(facts.you.player),
      ).length;
      return score.losses <= own && score.kills <= near.length - own;
    }),
  'gives a praised fight the points of the fight list': ({strengths, fights}) =>
    strengths.flatMap(strength =>
      strength.kind === 'moment' && strength.play.kind === 'won_fight'
        ? (fights ?? []).some(
            ({startSec, wpSwing}) =>
              startSec === strength.play.timeSec && wpSwing === strength.wpGain,
          )
        : [],
    ),
  'gives no support a last-hitting drill': ({you, habits}) =>
    you.support ? [!LAST_HIT_HABITS.includes(habits.chosen.kind)] : [],
  'charts every whole minute': (
    {winProbability, durationSec, story},
    {timeline},
  ) =>
    timeline && story.explanation.kind !== 'walkover'
      ? [
          winProbability.filter(
            ({timeSec}) => timeSec >= 0 && timeSec % 60 === 0,
          ).length ===
            Math.floor(durationSec / 60) + 1,
        ]
      : [],
  'invents no times without a timeline': (
    {mistakes, winProbability, strengths, story},
    {timeline},
  ) =>
    timeline
      ? []
      : [
          mistakes.length === 0 &&
            winProbability.length === 0 &&
            (story.explanation.kind !== 'chain' ||
              story.explanation.causes.every(
                ({timeSec}) => timeSec === null,
              )) &&
            strengths.every(
              ({kind}) => kind === 'figure' || kind === 'right_item',
            ),
        ],
};

function findingsIn({mistakes}: ReviewFacts): Finding[] {
  return mistakes.map(mistake => mistake.finding);
}

function deathsIn(facts: ReviewFacts): DeathFacts[] {
  return findingsIn(facts).flatMap(({evidence}) =>
    'deadSec' in evidence ? evidence : [],
  );
}

function isLogged(
  {kind, timeSec, takenBy}: Objective,
  {timeline}: Match,
): boolean {
  if (kind === 'roshan' || kind === 'tormentor') {
    const kills =
      kind === 'roshan' ? timeline?.roshanKills : timeline?.tormentorKills;
    return (kills ?? []).some(
      kill => kill.timeSec === timeSec && kill.side === takenBy,
    );
  }
  return (timeline?.buildings ?? []).some(
    fall => fall.timeSec === timeSec && fall.owner !== takenBy,
  );
}
