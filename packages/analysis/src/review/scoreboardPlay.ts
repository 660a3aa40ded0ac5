import type {Position} from '@gma/contract';
import {carryOf, teamTotal} from '../causes';
import {
  fightJobsOf,
  heroInGameOf,
  isOldPatch,
  matchupLeanOf,
  namedSpellsOf,
  wasInPatch,
  type FightJob,
  type HeroInGame,
  type KitMatchup,
} from '../heroes';
import {leftForGood, otherSide, teamKillsOf, teamOf} from '../match/sides';
import type {MatchPlayer} from '../match/types';
import {at} from '../numbers';
import {hasPlayed, type PlayerView} from '../study/playerView';
import {lanerOf, type Opponent} from './opponents';
import {spellFor, type SpellPurpose} from './spellPurposes';

/** What a scoreboard can say of a player's lane and fights. */
export interface ScoreboardPlay {
  /** The enemies who usually lane against the player's position, likeliest first. None where positions are too uncertain. */
  likelyLaners: Opponent[];
  /** Null for an unknown hero, and in Ability Draft. */
  own: HeroInGame | null;
  /** The enemy spells that decide lanes, for when the opponents are unknown. */
  laneSpells: EnemySpell[];
  /** Null where the team took no kills. */
  job: JobDone | null;
  /** The enemy with the best line: in a loss, the one whom the story names. */
  mainThreat: (Opponent & {didWell: boolean}) | null;
  /** The enemies' disables that start a fight. */
  openers: EnemySpell[];
  /** One way in which the player's kit beat an enemy's, and one the other way round. */
  edges: KitMatchup[];
}

export interface EnemySpell {
  player: number;
  spell: string;
}

/** The figure that best shows the hero's job in a fight. */
export interface JobDone {
  /** Null for an unknown hero. */
  job: FightJob | null;
  measure: 'damage' | 'kills';
  value: number;
  teamTotal: number;
  /** In the team: 1 with nobody ahead, and 5 with everybody. */
  place: number;
}

/** A safe lane meets the other team's offlane. */
const LANES_AGAINST: Record<Position, Position[]> = {
  1: [3, 4],
  2: [2],
  3: [1, 5],
  4: [5, 1],
  5: [4, 3],
};
const DAMAGE_JOBS: readonly FightJob[] = ['carry', 'nuker', 'assassin'];
const SPELLS_NAMED = 2;

/** Null where the player hardly played. */
export function scoreboardPlayOf(view: PlayerView): ScoreboardPlay | null {
  const {match, facts, player, side, position} = view;
  const enemies = enemiesByKills(view);
  if (!hasPlayed(view) || leftForGood(match, player) || enemies.length === 0) {
    return null;
  }
  const isKnown = at(facts.contexts, player).heroId !== 0;
  const isOld = isOldPatch(match.patch);
  const threat = carryOf(match, otherSide(side));
  const laneSpells =
    isKnown && isOld ? spellsOf(view, enemies, 'laneKill') : [];
  return {
    likelyLaners: isOld
      ? []
      : LANES_AGAINST[position].flatMap(
          facing =>
            lanerOf(
              match,
              enemies.find(enemy => facts.positions[enemy] === facing),
            ) ?? [],
        ),
    own: isKnown ? heroInGameOf(match, player) : null,
    laneSpells,
    job: jobDoneBy(view),
    mainThreat:
      isKnown && threat
        ? {
            player: at(threat.players, 0),
            hero: heroInGameOf(match, at(threat.players, 0)),
            didWell: threat.kills > threat.deaths,
          }
        : null,
    openers: isKnown ? spellsOf(view, enemies, 'opening', laneSpells) : [],
    edges: isKnown && !isOld ? edgesOf(view, enemies) : [],
  };
}

function enemiesByKills({match, side}: PlayerView): number[] {
  return teamOf(otherSide(side))
    .filter(enemy => !leftForGood(match, enemy))
    .sort((a, b) => at(match.players, b).kills - at(match.players, a).kills);
}

function jobDoneBy(view: PlayerView): JobDone | null {
  const {match, facts, player, side, position, support, line} = view;
  const jobs = fightJobsOf(at(facts.contexts, player).heroId, position) ?? [];
  const job = jobs[0] ?? null;
  // A carry or a mid gets the farm to deal damage, even on a hero who can also stand at the front.
  const weighed = position <= 2 ? jobs : jobs.slice(0, 1);
  const damage = teamTotal(match, side, ({heroDamage}) => heroDamage);
  const kills = teamKillsOf(match, side);
  const isDamage =
    damage > 0 && !support && weighed.some(each => DAMAGE_JOBS.includes(each));
  const figureOf = (ally: MatchPlayer): number =>
    isDamage
      ? (ally.heroDamage ?? 0)
      : Math.min(kills, ally.kills + ally.assists);
  const value = figureOf(line);
  const ahead = teamOf(side).filter(
    ally => figureOf(at(match.players, ally)) > value,
  );
  return kills === 0
    ? null
    : {
        job,
        measure: isDamage ? 'damage' : 'kills',
        value,
        teamTotal: isDamage ? damage : kills,
        place: ahead.length + 1,
      };
}

function spellsOf(
  {match}: PlayerView,
  enemies: readonly number[],
  purpose: SpellPurpose,
  named: readonly EnemySpell[] = [],
): EnemySpell[] {
  return enemies
    .flatMap(player => {
      const spell = spellFor(
        {
          heroId: at(match.players, player).heroId,
          spells: namedSpellsOf(match, player),
        },
        purpose,
      );
      return spell && !named.some(each => each.spell === spell)
        ? {player, spell}
        : [];
    })
    .slice(0, SPELLS_NAMED);
}

function edgesOf(
  {match, line: {heroId}}: PlayerView,
  enemies: readonly number[],
): KitMatchup[] {
  const leans = enemies.map(enemy => {
    const enemyId = at(match.players, enemy).heroId;
    return {enemyId, ...matchupLeanOf(heroId, enemyId)};
  });
  const own = leans.flatMap(({enemyId, edges = []}) =>
    edges.map(edge => ({
      heroId: enemyId,
      favouredId: heroId,
      beatenId: enemyId,
      edge,
    })),
  );
  const theirs = leans.flatMap(({enemyId, enemyEdges = []}) =>
    enemyEdges.map(edge => ({
      heroId: enemyId,
      favouredId: enemyId,
      beatenId: heroId,
      edge,
    })),
  );
  return [own, theirs].flatMap(
    found =>
      found.find(
        ({edge: {spell}}) => spell !== null && wasInPatch(spell, match.patch),
      ) ?? [],
  );
}
