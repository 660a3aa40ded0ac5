import type {Result} from '@gma/contract';
import type {CauseKind, CauseSummary} from '../causes';
import {HABITS, type HabitKind} from '../habits';
import {maxBy, sumBy} from '../numbers';
import {phaseAt} from './focusCause';
import {
  largestGroups,
  linkTo,
  measuredIn,
  WEEK_MS,
  type CoachGame,
  type GameLink,
} from './games';

/** Something that several wins, or several losses, had in common. Its games are oldest first. */
export type SharedCause =
  | {
      type: 'cause';
      kind: CauseKind;
      /** The player is named in it. */
      own: boolean;
      /** The hero whom it names most often, or else last. */
      mainHeroId: number | null;
      /** Every one came before 30:00. */
      isEarly: boolean;
      /** A number that rises by one each week, so that advice can take turns. */
      week: number;
      games: (GameLink & {
        timeSec: number | null;
        causeHeroId: number | null;
      })[];
    }
  | {
      type: 'habit';
      kind: HabitKind;
      games: (GameLink & {
        timeSec: number | null;
        value: number;
        expected: number;
      })[];
      /** The week's wins that measured it, and those of them that showed it. */
      wins: number;
      winsShowing: number;
    };

export interface SharedCauses {
  /** The week's wins, or its losses. */
  games: number;
  /** If they had nothing in common, the main cause of each of the latest. */
  shared: SharedCause[];
}

const FIRST_MONDAY = Date.UTC(1969, 11, 29);
const MOST_CAUSES = 2;
const MIN_SHARED = 2;
const MIN_SHARE = 0.25;
/** Nearly every game has these somewhere, so they count only as its main cause or as the player's own. */
const EVERYDAY: readonly CauseKind[] = [
  'fight',
  'rich_hero',
  'carry',
  'outfarmed',
  'push',
];
/** What the player was part of says more than what their team did. */
const OWN_WEIGHT = 1.5;

interface Occurrence {
  game: CoachGame;
  cause: CauseSummary;
}

export function sharedCausesOf(
  week: readonly CoachGame[],
  result: Result,
): SharedCauses {
  const explained = week
    .filter(game => !game.abandoned && game.causes?.length)
    .reverse();
  const games = explained.filter(game => game.result === result);
  const occurrences = games.flatMap(game =>
    (game.causes ?? [])
      .filter(
        (cause, rank) =>
          rank === 0 || isOwn(cause) || !EVERYDAY.includes(cause.kind),
      )
      .filter(
        (cause, index, all) =>
          all.findIndex(({kind}) => kind === cause.kind) === index,
      )
      .map(cause => ({game, cause})),
  );
  const least = Math.max(MIN_SHARED, MIN_SHARE * games.length);
  const weightOf = (group: Occurrence[]): number =>
    group.length * (group.every(({cause}) => isOwn(cause)) ? OWN_WEIGHT : 1);
  const common = largestGroups(occurrences, ({cause}) => cause.kind)
    .map(([, group]) => {
      const own = group.filter(({cause}) => isOwn(cause));
      return own.length >= least && weightOf(own) >= weightOf(group)
        ? own
        : group;
    })
    .filter(group => group.length >= least)
    .sort((a, b) => weightOf(b) - weightOf(a));
  const mainCauses = games.flatMap(game =>
    (game.causes ?? []).slice(0, 1).map(cause => [{game, cause}]),
  );
  const habit = result === 'loss' ? habitOfLosses(games, explained) : null;
  return {
    games: week.filter(game => game.result === result).length,
    shared: [
      ...(common.length > 0
        ? common.slice(0, MOST_CAUSES)
        : mainCauses.slice(-MOST_CAUSES)
      ).flatMap(causeOf),
      ...(habit ? [habit] : []),
    ],
  };
}

/** A fight names some of its heroes, but is the whole team's. */
function isOwn({kind, own}: CauseSummary): boolean {
  return own && kind !== 'fight' && kind !== 'draft' && kind !== 'push';
}

function causeOf(group: readonly Occurrence[]): SharedCause[] {
  return group.slice(0, 1).map(first => ({
    type: 'cause',
    kind: first.cause.kind,
    own: group.every(({cause}) => isOwn(cause)),
    mainHeroId:
      largestGroups(group.toReversed(), ({cause}) => cause.heroId)[0]?.[0] ??
      null,
    week: Math.floor((first.game.startedAt - FIRST_MONDAY) / WEEK_MS),
    isEarly: group.every(
      ({cause}) => phaseAt(cause.timeSec ?? Infinity) !== 'late',
    ),
    games: group.map(({game, cause}) => ({
      ...linkTo(game),
      timeSec: cause.timeSec,
      causeHeroId: cause.heroId,
    })),
  }));
}

/** The costliest habit that most losses showed and most wins did not. Scoreboard figures follow the result, so they explain nothing. */
function habitOfLosses(
  losses: readonly CoachGame[],
  week: readonly CoachGame[],
): SharedCause | null {
  const wins = week.filter(game => game.result === 'win');
  const found = HABITS.filter(({tier}) => tier !== 'scoreboard')
    .map(habit => {
      const inWins = measuredIn(wins, habit);
      return {
        habit,
        shown: measuredIn(losses, habit).filter(({present}) => present),
        wins: inWins.length,
        winsShowing: inWins.filter(({present}) => present).length,
      };
    })
    .filter(
      each =>
        each.shown.length >= Math.max(MIN_SHARED, losses.length / 2) &&
        each.winsShowing <= each.wins / 3,
    );
  const main = maxBy(found, ({shown}) => sumBy(shown, ({cost}) => cost));
  return main
    ? {
        type: 'habit',
        kind: main.habit.kind,
        wins: main.wins,
        winsShowing: main.winsShowing,
        games: main.shown.map(({game, value, expected, moments}) => ({
          ...linkTo(game),
          value,
          expected,
          timeSec: moments[0] ?? null,
        })),
      }
    : null;
}
