import {
  at,
  confirmedDeaths,
  damageTaken,
  itemByKey,
  sideOf,
  sumBy,
  type Match,
} from '@gma/analysis';
import type {ChatFact} from '@gma/wording';

type Rules = {
  [Kind in ChatFact['kind']]?: (
    fact: ChatFact & {kind: Kind},
    match: Match,
    asker: number,
  ) => boolean;
};

const ON_THE_SCOREBOARD = [
  'kills',
  'deaths',
  'assists',
  'lastHits',
  'denies',
  'gpm',
  'xpm',
  'heroDamage',
] as const;

function isOnScoreboard(
  match: Match,
  party: unknown,
  measure: string,
  value: number,
): boolean {
  const field = ON_THE_SCOREBOARD.find(each => each === measure);
  return (
    typeof party !== 'number' ||
    !field ||
    at(match.players, party)[field] === value
  );
}

function died(
  match: Match,
  player: unknown,
  timeSec: number,
  killer: number | null,
): boolean {
  return (
    !!match.timeline &&
    confirmedDeaths(match, match.timeline).some(
      death =>
        death.player === player &&
        death.timeSec === timeSec &&
        death.killer === killer,
    )
  );
}

/** Each kind of fact against the match itself, without the evaluator's help. */
export const FACT_RULES: Rules = {
  figure: ({party, measure, value, span}, match) =>
    span !== null || isOnScoreboard(match, party, measure, value),
  comparison: ({rows, measure, span}, match) =>
    span !== null ||
    rows.every(({party, value}) =>
      isOnScoreboard(match, party, measure, value),
    ),
  ranking: ({rows, measure, lowestFirst, span}, match) =>
    rows.every(
      ({party, value}, index) =>
        (span !== null || isOnScoreboard(match, party, measure, value)) &&
        (lowestFirst ? 1 : -1) * (value - (rows[index - 1]?.value ?? value)) >=
          0,
    ),
  line: ({player, kills, deaths}, match) =>
    isOnScoreboard(match, player, 'kills', kills) &&
    isOnScoreboard(match, player, 'deaths', deaths),
  death: ({player, death}, match) =>
    died(match, player, death.timeSec, death.killer),
  kill: ({player, timeSec, killer}, match) =>
    died(match, player, timeSec, killer),
  deathList: ({party, deaths}, match) =>
    deaths.every(({timeSec, killer}) => died(match, party, timeSec, killer)),
  places: ({rows, total}) => sumBy(rows, ({count}) => count) <= total,
  purchase: ({player, item, owned, timeSec}, {timeline, players}) => {
    const bought = timeline?.players[player]?.purchases.find(
      each => each.item === item,
    );
    return owned
      ? timeSec === (bought?.timeSec ?? null)
      : !bought &&
          !at(players, player).items.includes(itemByKey(item)?.id ?? -1);
  },
  usedInFight: ({player, source, timeSec, used}, {timeline}) =>
    used ||
    !timeline?.fights.some(
      ({startSec, endSec, players}) =>
        startSec <= timeSec &&
        timeSec <= endSec &&
        source.key in at(players, player).spellsCast,
    ),
  wounds: ({player, rows}, {timeline}) =>
    !!timeline &&
    rows.every(row =>
      damageTaken(timeline, player).some(
        ({dealer, source, amount}) =>
          dealer === row.dealer && source === row.key && amount === row.amount,
      ),
    ),
  wardsLost: ({party, placed, destroyed}, {timeline}) =>
    destroyed <= placed &&
    (typeof party !== 'number' ||
      placed ===
        timeline?.wards.filter(
          ({player, kind}) => player === party && kind === 'observer',
        ).length),
  objectives: ({party, taken}, {timeline}, asker) =>
    taken.every(
      ({kind, timeSec}) =>
        kind !== 'roshan' ||
        !!timeline?.roshanKills.some(
          kill =>
            kill.timeSec === timeSec &&
            (kill.side === sideOf(asker)) === (party === 'us'),
        ),
    ),
  buybacks: ({party, buybacks}, {timeline}) =>
    typeof party !== 'number' ||
    buybacks.length ===
      timeline?.buybacks.filter(({player}) => player === party).length,
};
