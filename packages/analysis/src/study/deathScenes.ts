import type {Side} from '@gma/contract';
import type {ConfirmedDeath} from '../match/confirmedDeaths';
import {totalAt} from '../match/samples';
import {otherSide, sideOf, teamOf} from '../match/sides';
import type {Match} from '../match/types';
import {at, maxBy} from '../numbers';
import {scoreFor, swingFor, type StudiedFight} from './fights';
import {isInBase, takenBetween, type Objective} from './objectives';
import {chanceFor} from './price';
import type {Replay} from './replay';
import {outlookAt, type Outlook} from './outlook';

/** What can be told of one of the player's deaths. Plain JSON; heroes are player indexes. */
export interface DeathFacts {
  timeSec: number;
  /** Null when no enemy hero had the last hit. */
  killer: number | null;
  /** From the respawn table unless `boughtBack`, so approximate. */
  deadSec: number;
  boughtBack: boolean;
  fight: FightScene | null;
  /** Heroes who died within 30 s either side. */
  alliesLost: number[];
  enemiesLost: number[];
  /** One of those teammates died before the player did. */
  followedAlly: boolean;
  /** What the team took within 30 s either side. */
  gained: Objective[];
  /** What the enemy took before the player was back. */
  conceded: Objective[];
  /** Before the death, or before the fight that it was part of. */
  chanceBefore: number;
  outlook: Outlook;
  /** Had earned the most gold on the team. */
  wasTopEarner: boolean;
}

/** A death, with all that a detector needs to judge it. */
export interface DeathScene extends DeathFacts {
  /** The player's previous death. */
  previous: ConfirmedDeath | null;
  /** The fight that `fight` sums up. */
  wholeFight: StudiedFight | null;
  /** A fight that this death was not part of, but came within 30 s of. */
  nearFight: StudiedFight | null;
  /** The enemy took a building in the base within 30 s either side. */
  underSiege: boolean;
  /** The fight or trade that it was part of went the team's way, so it is no mistake. */
  paidOff: boolean;
}

/** The fight that a death was part of, from the victim's side. */
export interface FightScene {
  kills: number;
  losses: number;
  /** Deaths in this fight before the player's. */
  alliesDeadBefore: number;
  enemiesDeadBefore: number;
  /** Since the last teammate fell in it; null for the team's first death. */
  secAfterAlly: number | null;
}

const TRADE_WINDOW_SEC = 30;
/** With the Ancient falling, a death is no longer a choice. */
const LAST_STAND_SEC = 15;
/** A trade that loses less chance than this is even. */
const EVEN_TRADE = 0.015;

export function deathScenesOf(
  match: Match,
  replay: Replay,
  player: number,
): DeathScene[] {
  const side = sideOf(player);
  const own = at(replay.deathsOf, player);
  const {players, sampleTimes} = replay.timeline;
  return own
    .filter(
      death =>
        death.timeSec <
        Math.min(replay.judgedUntilSec, match.durationSec - LAST_STAND_SEC),
    )
    .map((death, index) => {
      const {timeSec} = death;
      const near = replay.deaths.filter(
        other =>
          other.player !== player &&
          Math.abs(other.timeSec - timeSec) <= TRADE_WINDOW_SEC,
      );
      const allies = near.filter(other => sideOf(other.player) === side);
      const enemies = near.filter(other => sideOf(other.player) !== side);
      const takenNearBy = (team: Side): Objective[] =>
        takenBetween(
          replay.objectives,
          team,
          timeSec - TRADE_WINDOW_SEC,
          timeSec + TRADE_WINDOW_SEC,
        );
      const fight = replay.fights.find(candidate =>
        candidate.deaths.includes(death),
      );
      const gained = takenNearBy(side);
      const chanceBefore = chanceFor(
        side,
        replay.chance.at((fight?.firstDeathSec ?? timeSec) - 1),
      );
      return {
        timeSec,
        killer: death.killer,
        deadSec: death.backAtSec - timeSec,
        boughtBack: death.boughtBack,
        previous: own[index - 1] ?? null,
        fight: fight ? fightScene(fight, death) : null,
        wholeFight: fight ?? null,
        nearFight: fight ? null : fightNear(replay, timeSec),
        underSiege: takenNearBy(otherSide(side)).some(isInBase),
        alliesLost: victimsOf(allies),
        enemiesLost: victimsOf(enemies),
        followedAlly: allies.some(ally => ally.timeSec < timeSec),
        gained,
        conceded: takenBetween(
          replay.objectives,
          otherSide(side),
          timeSec,
          death.backAtSec,
        ),
        paidOff: fight
          ? fight.winner === side || swingFor(fight, side) >= 0
          : (allies.length === 0 && gained.some(isBarracks)) ||
            tradePaidOff(replay, death, [...gained, ...enemies]),
        chanceBefore,
        outlook: outlookAt(chanceBefore),
        wasTopEarner:
          maxBy(teamOf(side), ally =>
            totalAt(at(players, ally).gold, sampleTimes, timeSec - 1),
          ) === player,
      };
    });
}

export function deathFactsOf(scene: DeathScene): DeathFacts {
  const {timeSec, killer, deadSec, boughtBack, fight, alliesLost, enemiesLost} =
    scene;
  const {followedAlly, gained, conceded, chanceBefore, outlook, wasTopEarner} =
    scene;
  return {
    timeSec,
    killer,
    deadSec,
    boughtBack,
    fight,
    alliesLost,
    enemiesLost,
    followedAlly,
    gained,
    conceded,
    chanceBefore,
    outlook,
    wasTopEarner,
  };
}

/** Each player once, in the order that they first died. */
export function victimsOf(deaths: readonly ConfirmedDeath[]): number[] {
  return deaths
    .map(death => death.player)
    .filter((player, index, all) => all.indexOf(player) === index);
}

/** No enemy died and the team took nothing within 30 s either side. */
export function isUntraded(scene: DeathScene): boolean {
  return scene.enemiesLost.length === 0 && scene.gained.length === 0;
}

/** The base was falling around this death, or fell before the player was back: there was nowhere to leave to. */
export function wasForTheBase({underSiege, conceded}: DeathScene): boolean {
  return underSiege || conceded.some(isInBase);
}

/** Barracks never come back, so they are worth one life whatever the next 30 s show. */
function isBarracks({kind}: Objective): boolean {
  return kind === 'barracks';
}

function fightNear({fights}: Replay, timeSec: number): StudiedFight | null {
  return (
    fights.find(
      ({firstDeathSec, lastDeathSec}) =>
        timeSec >= firstDeathSec - TRADE_WINDOW_SEC &&
        timeSec <= lastDeathSec + TRADE_WINDOW_SEC,
    ) ?? null
  );
}

function tradePaidOff(
  replay: Replay,
  death: ConfirmedDeath,
  returns: {timeSec: number}[],
): boolean {
  if (returns.length === 0) {
    return false;
  }
  const startSec = Math.min(
    death.timeSec,
    ...returns.map(event => event.timeSec),
  );
  const {before, after} = replay.chance.across(
    startSec - 1,
    death.timeSec + TRADE_WINDOW_SEC,
  );
  const side = sideOf(death.player);
  return chanceFor(side, after) >= chanceFor(side, before) - EVEN_TRADE;
}

function fightScene(fight: StudiedFight, death: ConfirmedDeath): FightScene {
  const side = sideOf(death.player);
  const earlier = fight.deaths.filter(other => other.timeSec < death.timeSec);
  const allies = earlier.filter(other => sideOf(other.player) === side);
  const lastAlly = allies.at(-1);
  return {
    alliesDeadBefore: allies.length,
    enemiesDeadBefore: earlier.length - allies.length,
    secAfterAlly: lastAlly ? death.timeSec - lastAlly.timeSec : null,
    ...scoreFor(fight, side),
  };
}
