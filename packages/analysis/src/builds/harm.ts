import {damageSourceOf, heroKnowledgeOf} from '../heroes';
import {damageTaken} from '../match/damage';
import {holds} from '../match/dataKinds';
import {otherSide, sideOf, teamOf} from '../match/sides';
import {at, sumBy} from '../numbers';
import type {BuildStudy} from './findings';
import {perPlayer} from './inventory';

export interface EnemyHarm {
  enemy: number;
  heroId: number;
  /** The enemy's part in all that hurt the player. The five add up to 1, or less where nothing did. */
  weight: number;
  /** Their part in their team's kills and damage, whoever suffered. */
  strength: number;
  /** On this player. Null without a replay, as `damageShare` is without its damage figures. */
  kills: number | null;
  damageShare: number | null;
}

/** Who and what hurt one player. */
export interface Harm {
  /** The worst first. */
  enemies: EnemyHarm[];
  /** Shares of the damage from enemy heroes. Where that is not `isMeasured`, the weights of the heroes who deal each type. */
  damage: {magical: number; physical: number; isMeasured: boolean};
  /** The enemy's magical spells, the one that hurt most first. Empty unless measured. */
  magicSpells: {enemy: number; key: string}[];
}

/** Less damage than this is a game in which nothing hurt. */
const LEAST_DAMAGE = 4000;
/** Added to the deaths, so that a lone killing blow does not make its dealer the whole threat. */
const SPARE_DEATHS = 1;

/** Null unless the replay covers the whole game. */
export function deathsOf(
  {match, replay}: BuildStudy,
  player: number,
): NonNullable<BuildStudy['replay']>['deathsOf'][number] | null {
  return replay && match.timeline?.cutOffAtSec === null
    ? at(replay.deathsOf, player)
    : null;
}

export function deathsBetween(
  study: BuildStudy,
  player: number,
  fromSec: number,
  toSec: number,
): number | null {
  return (
    deathsOf(study, player)?.filter(
      ({timeSec}) => timeSec > fromSec && timeSec <= toSec,
    ).length ?? null
  );
}

/** Where the match does not show what an enemy did to this player, their share of their team's total stands in. */
export const harmOf = perPlayer((study, player): Harm => {
  const {timeline, players} = study.match;
  const team = teamOf(otherSide(sideOf(player)));
  const taken =
    timeline && holds(timeline, 'damage')
      ? damageTaken(timeline, player).filter(({dealer}) =>
          team.includes(dealer),
        )
      : [];
  const total = sumBy(taken, ({amount}) => amount);
  const hasDamage = total >= LEAST_DAMAGE;
  const damage = {magical: 0, physical: 0, isMeasured: hasDamage};
  const magicSpells: Harm['magicSpells'] = [];
  const byDealer = players.map(() => 0);
  for (const {dealer, source, amount} of hasDamage ? taken : []) {
    const share = amount / total;
    const {damageType: type, heroId} = damageSourceOf(source) ?? {};
    // A stolen spell is not named as its thief's.
    if (type === 'magical' && heroId === at(players, dealer).heroId) {
      magicSpells.push({enemy: dealer, key: source});
    }
    if (type === 'magical' || type === 'physical') {
      damage[type] += share;
    }
    byDealer[dealer] = at(byDealer, dealer) + share;
  }
  const deaths = deathsOf(study, player);
  const teamKills = sumBy(team, enemy => at(players, enemy).kills);
  const teamDamage = sumBy(team, enemy => at(players, enemy).heroDamage ?? 0);
  const enemies = team.map((enemy): EnemyHarm => {
    const line = at(players, enemy);
    const kills =
      deaths && deaths.filter(({killer}) => killer === enemy).length;
    const damageShare = hasDamage ? at(byDealer, enemy) : null;
    const ofKills = line.kills / (teamKills + SPARE_DEATHS);
    const ofDamage =
      teamDamage > 0 ? (line.heroDamage ?? 0) / teamDamage : ofKills;
    const killShare = deaths
      ? (kills ?? 0) / (deaths.length + SPARE_DEATHS)
      : ofKills;
    return {
      enemy,
      heroId: line.heroId,
      weight: (killShare + (damageShare ?? ofDamage)) / 2,
      strength: (ofKills + ofDamage) / 2,
      kills,
      damageShare,
    };
  });
  for (const {heroId, weight} of hasDamage ? [] : enemies) {
    const {magic, physical} = heroKnowledgeOf(heroId)?.traits ?? {};
    const magicShare = magic ? (physical ? 0.5 : 1) : physical ? 0 : 0.5;
    damage.magical += weight * magicShare;
    damage.physical += weight * (1 - magicShare);
  }
  return {
    enemies: enemies.sort((a, b) => b.weight - a.weight),
    damage,
    magicSpells,
  };
});
