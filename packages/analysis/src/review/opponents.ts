import type {Position, Side} from '@gma/contract';
import {teamKillsOf, teamTotal} from '../causes';
import {abilityById} from '../game/abilities';
import {heroById} from '../game/heroes';
import {heroInGameOf, kitKeysOf, wasInPatch, type HeroInGame} from '../heroes';
import {gameKindOf} from '../match/gameKind';
import {otherSide, teamOf} from '../match/sides';
import type {Match, MatchPlayer} from '../match/types';
import {at, maxBy, sumBy} from '../numbers';
import {hasPlayed, type PlayerView} from '../study/playerView';

/** An enemy to give advice against. */
export interface Opponent {
  player: number;
  hero: HeroInGame;
}

/** What a scoreboard can say of a player's lane and fights. */
export interface ScoreboardPlay {
  /** The enemy whose position usually lanes against the player's. */
  likelyLaner: Opponent | null;
  mainThreat: Opponent | null;
  /** The two enemies who took most of their team's kills. Null where the kills were spread. */
  topKillers: {
    players: number[];
    kills: number;
    deaths: number;
    teamKills: number;
  } | null;
  killsJoined: number;
  teamKills: number;
  /** Of the team's hero damage. Null where the scoreboard has none. */
  damageShare: number | null;
}

/** A safe lane meets the other team's offlane. */
const LANES_AGAINST: Record<Position, Position> = {
  1: 3,
  2: 2,
  3: 1,
  4: 5,
  5: 4,
};
/** About as many skill points as a hero has by 10:00. */
const LANE_SKILL_POINTS = 6;
const TELLING_KILLS = 15;
const MOST_KILLS = 0.6;

/** Null in Ability Draft, where nothing that we know of a hero holds. */
function opponentOf(match: Match, player: number | undefined): Opponent | null {
  return player === undefined || gameKindOf(match) === 'ability_draft'
    ? null
    : {player, hero: heroInGameOf(match, player)};
}

/** With only the spells learnt in the lane, or innate, and no items. Without a skill list, the patch's whole kit. */
export function lanerOf(
  match: Match,
  player: number | undefined,
): Opponent | null {
  if (player === undefined || gameKindOf(match) === 'ability_draft') {
    return null;
  }
  const {heroId, skills} = at(match.players, player);
  const learnt = skills.map(id => abilityById(id).key);
  const spells = kitKeysOf(heroById(heroId)?.key ?? '').filter(spell =>
    learnt.includes(spell)
      ? learnt.indexOf(spell) < LANE_SKILL_POINTS
      : wasInPatch(spell, match.patch),
  );
  return {player, hero: {heroId, spells, items: []}};
}

/** The enemy who dealt the most hero damage, or without that figure had the most kills. */
export function mainThreatOf({match, side}: PlayerView): Opponent | null {
  return opponentOf(
    match,
    maxBy(
      teamOf(otherSide(side)).filter(
        enemy => at(match.players, enemy).heroId !== 0,
      ),
      enemy => {
        const {heroDamage, kills} = at(match.players, enemy);
        return heroDamage ?? kills;
      },
    ),
  );
}

function topKillersOf(match: Match, side: Side): ScoreboardPlay['topKillers'] {
  const lineOf = (player: number): MatchPlayer => at(match.players, player);
  const teamKills = teamKillsOf(match, side);
  const players = teamOf(side)
    .toSorted((a, b) => lineOf(b).kills - lineOf(a).kills)
    .slice(0, 2);
  const kills = sumBy(players, player => lineOf(player).kills);
  const deaths = sumBy(players, player => lineOf(player).deaths);
  return teamKills >= TELLING_KILLS && kills >= MOST_KILLS * teamKills
    ? {players, kills, deaths, teamKills}
    : null;
}

/** Null where the player hardly played. */
export function scoreboardPlayOf(view: PlayerView): ScoreboardPlay | null {
  const {match, facts, side, position, line} = view;
  if (!hasPlayed(view)) {
    return null;
  }
  const enemies = teamOf(otherSide(side)).filter(
    enemy => at(match.players, enemy).heroId !== 0,
  );
  const teamKills = teamKillsOf(match, side);
  const teamDamage = teamTotal(match, side, ({heroDamage}) => heroDamage);
  return {
    likelyLaner: lanerOf(
      match,
      enemies.find(enemy => facts.positions[enemy] === LANES_AGAINST[position]),
    ),
    mainThreat: mainThreatOf(view),
    topKillers: topKillersOf(match, otherSide(side)),
    killsJoined: Math.min(teamKills, line.kills + line.assists),
    teamKills,
    damageShare:
      line.heroDamage === null || teamDamage === 0
        ? null
        : line.heroDamage / teamDamage,
  };
}
