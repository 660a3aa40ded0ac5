import type {Outcome} from '@gma/contract';
import {
  hadFullTeam,
  rivalOf,
  tellsWholeGame,
  type Cause,
  type FightCause,
} from '../../causes';
import {otherSide} from '../../match/sides';
import type {MatchPlayer} from '../../match/types';
import {at} from '../../numbers';
import type {PlayerView, ReplayView} from '../../study/playerView';
import {fightFactsOf} from '../fights';

type ScoreLine = Pick<MatchPlayer, 'kills' | 'deaths' | 'assists' | 'gpm'>;

/** What the player did in the causes. */
export type OwnPart =
  // Without a whole replay: the player beside the enemy of the same position.
  | {
      kind: 'scoreboard';
      /** Null where the story has told it already. */
      own: ScoreLine | null;
      rival: (ScoreLine & {player: number}) | null;
      /** A cause has the gap in gold between the two. */
      isGapTold: boolean;
    }
  | {
      kind: 'replay';
      /** Only where another lane is among the causes. */
      lane: Outcome | null;
      fights: FightPartTold[];
      /** A cause is the player's own death: a pick-off, or one after a buyback. */
      ownDeath: 'pick_off' | 'buyback_death' | null;
    };

export interface FightPartTold {
  timeSec: number;
  part:
    | 'died_first'
    | 'died'
    | 'died_after'
    | 'absent'
    | 'dead'
    | 'dealt_most'
    | 'survived';
}

export function ownPartOf(
  causes: readonly Cause[],
  view: PlayerView,
  mistakeTimes: readonly number[],
): OwnPart {
  const {match, facts, player, side, line} = view;
  if (!view.replay || !tellsWholeGame(facts)) {
    const isCarry = (other: number): boolean =>
      causes.some(
        ({kind, players}) => kind === 'carry' && players.includes(other),
      );
    const rival = rivalOf(match, facts.positions, player);
    return {
      kind: 'scoreboard',
      isGapTold: causes.some(
        cause =>
          cause.kind === 'outfarmed' &&
          cause.gaps.some(gap => gap.position === view.position),
      ),
      own: isCarry(player) ? null : scoreLineOf(line),
      rival:
        rival === undefined ||
        isCarry(rival) ||
        !hadFullTeam(match, otherSide(side))
          ? null
          : {player: rival, ...scoreLineOf(at(match.players, rival))},
    };
  }
  const isOwnDeath = (cause: Cause): boolean =>
    cause.kind === 'pick_off'
      ? cause.victims.includes(player)
      : cause.kind === 'buyback_death' && cause.players.includes(player);
  const ownDeath = causes.find(isOwnDeath)?.kind;
  const {lane} = view;
  return {
    kind: 'replay',
    lane:
      lane &&
      causes.some(
        cause =>
          cause.kind === 'lane' &&
          ![...cause.players, ...cause.losers].includes(player),
      )
        ? lane.outcome
        : null,
    fights: causes.flatMap(cause =>
      cause.kind === 'fight' ? (partIn(cause, view, mistakeTimes) ?? []) : [],
    ),
    ownDeath:
      ownDeath === 'pick_off' || ownDeath === 'buyback_death' ? ownDeath : null,
  };
}

function scoreLineOf({kills, deaths, assists, gpm}: MatchPlayer): ScoreLine {
  return {kills, deaths, assists, gpm};
}

/** Null where the replay cannot tell, or the cause already names the player. */
function partIn(
  {timeSec, untilSec, missing, players}: FightCause,
  view: ReplayView,
  mistakeTimes: readonly number[],
): FightPartTold | null {
  const fight = view.replay.fights.find(
    ({firstDeathSec}) => firstDeathSec === timeSec,
  );
  if (!fight || missing === view.player || players.includes(view.player)) {
    return null;
  }
  const {share, diedFirst, survived} = fightFactsOf(fight, view);
  if (share.died) {
    return {timeSec, part: diedFirst ? 'died_first' : 'died'};
  }
  if (
    at(view.replay.deathsOf, view.player).some(
      death => death.timeSec > timeSec && death.timeSec <= untilSec,
    )
  ) {
    return {timeSec, part: 'died_after'};
  }
  if (share.presence === 'absent' || share.presence === 'dead') {
    return {timeSec, part: share.presence};
  }
  // A fight that holds one of the player's mistakes is no credit to them.
  const erred = mistakeTimes.some(
    mistakeSec => mistakeSec >= fight.startSec && mistakeSec <= fight.endSec,
  );
  return survived && !erred && share.presence === 'present'
    ? {timeSec, part: share.dealtMost ? 'dealt_most' : 'survived'}
    : null;
}
