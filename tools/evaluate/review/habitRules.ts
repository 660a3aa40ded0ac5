import {
  at,
  gameKindOf,
  heroById,
  itemById,
  kitKeysOf,
  sideOf,
  type HabitHeroes,
  type Match,
  type MatchPlayer,
  type ReviewFacts,
} from '@gma/analysis';

type Rule = (facts: ReviewFacts, match: Match) => boolean[];

const SCOREBOARD_FIELDS: Record<string, keyof MatchPlayer | undefined> = {
  deaths: 'deaths',
  gpm: 'gpm',
  xpm: 'xpm',
  lastHits: 'lastHits',
  kills: 'kills',
  assists: 'assists',
  heroDamage: 'heroDamage',
  towerDamage: 'towerDamage',
  healing: 'healing',
  slow_farm: 'lastHits',
  few_denies: 'denies',
  low_levels: 'xpm',
  low_damage: 'heroDamage',
};
const NO_KILLERS = ['missing_answer', 'predictable_wards'];

/** What the habit and the praise claim, recomputed from the match. */
export const HABIT_RULES: Record<string, Rule> = {
  'praises only figures that beat the usual': ({strengths}) =>
    strengths.flatMap(strength =>
      strength.kind !== 'figure'
        ? []
        : strength.metric === 'deaths'
          ? strength.value < strength.usual
          : strength.value > strength.usual,
    ),
  "praises the scoreboard's own figures": ({strengths, you}, {players}) =>
    strengths.flatMap(strength => {
      const field =
        strength.kind === 'figure' && SCOREBOARD_FIELDS[strength.metric];
      if (!field) {
        return [];
      }
      const {value, counterpart, isBestInGame} = strength;
      const sign = field === 'deaths' ? -1 : 1;
      const beaten = players.filter(
        line => sign * Number(line[field]) < sign * value,
      );
      return (
        at(players, you.player)[field] === value &&
        (!isBestInGame || beaten.length === players.length - 1) &&
        (!counterpart ||
          at(players, counterpart.player)[field] === counterpart.value)
      );
    }),
  'praises only spells cast and kills made in that fight': (
    {strengths, you},
    {timeline},
  ) =>
    strengths.flatMap(strength => {
      if (strength.kind !== 'moment' || strength.play.kind !== 'won_fight') {
        return [];
      }
      const {timeSec, spell, victims} = strength.play;
      const cast = timeline?.fights.some(
        ({startSec, endSec, players}) =>
          startSec <= timeSec &&
          timeSec <= endSec &&
          at(players, you.player).spellsCast[spell ?? ''],
      );
      return (
        (spell === null || cast === true) &&
        victims.every(
          victim => killsOn(timeline, victim, you.player, timeSec) > 0,
        )
      );
    }),
  'praises only logged kills and held items against an enemy': (
    {strengths, you},
    {timeline, players},
  ) =>
    strengths.flatMap(strength => {
      switch (strength.kind) {
        case 'shut_down':
          return (
            strength.kills <= killsOn(timeline, strength.enemy, you.player) &&
            strength.deaths === at(players, strength.enemy).deaths
          );
        case 'right_item':
          return (
            holdsItem(at(players, you.player), strength.item) &&
            hasSpell(at(players, strength.enemy), strength.spell)
          );
        default:
          return [];
      }
    }),
  "names the killers of the habit's deaths": (
    {habits: {chosen}, you},
    {timeline},
  ) =>
    'heroes' in chosen && !NO_KILLERS.includes(chosen.kind)
      ? chosen.heroes.culprits.map(
          culprit =>
            timeline?.deaths.some(
              ({player, killer, timeSec}) =>
                player === you.player &&
                killer === culprit &&
                (chosen.kind === 'dying_often' ||
                  chosen.moments.includes(timeSec)),
            ) ?? false,
        )
      : [],
  "drills with those heroes' own spells, and none in Ability Draft": (
    facts,
    match,
  ) =>
    heroesOf(facts)
      .flatMap(({own, other}) => [own, other])
      .flatMap(named =>
        named?.spell
          ? gameKindOf(match) !== 'ability_draft' &&
            hasSpell(at(match.players, named.player), named.spell)
          : [],
      ),
  'drills with an item that was held, and asks for one that was not': (
    facts,
    {players},
  ) =>
    heroesOf(facts).flatMap(({item}) =>
      item === null
        ? []
        : holdsItem(at(players, facts.you.player), item) !==
          (facts.habits.chosen.kind === 'missing_answer'),
    ),
  "gives an enemy's own figure beside the habit's": (facts, {players}) => {
    const field = SCOREBOARD_FIELDS[facts.habits.chosen.kind];
    return heroesOf(facts).flatMap(({counterpart}) =>
      counterpart && field
        ? sideOf(counterpart.player) !== sideOf(facts.you.player) &&
          at(players, counterpart.player)[field] === counterpart.value
        : [],
    );
  },
  'prices no leak without a win chance': ({habits: {leaks}}, {timeline}) =>
    leaks.map(
      ({estimatedPoints}) => (estimatedPoints === null) === (timeline === null),
    ),
};

function heroesOf({habits: {chosen}}: ReviewFacts): HabitHeroes[] {
  return 'heroes' in chosen ? [chosen.heroes] : [];
}

function killsOn(
  timeline: Match['timeline'],
  victim: number,
  by: number,
  fromSec = -Infinity,
): number {
  return (timeline?.deaths ?? []).filter(
    ({player, killer, timeSec}) =>
      player === victim && killer === by && timeSec >= fromSec,
  ).length;
}

function holdsItem({items}: MatchPlayer, item: string): boolean {
  return items.some(id => itemById(id)?.key === item);
}

function hasSpell({heroId}: MatchPlayer, spell: string): boolean {
  return kitKeysOf(heroById(heroId)?.key ?? '').includes(spell);
}
