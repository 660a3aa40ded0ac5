import {isSupport} from '../../game/roles';
import {fightJobsOf, type FightJob, type HeroInGame} from '../../heroes';
import {holds} from '../../match';
import {otherSide, teamOf} from '../../match/sides';
import {at, maxBy, sumBy} from '../../numbers';
import type {ReplayView} from '../../study/playerView';
import {perTeam} from '../../study/replay';
import {enemiesOf} from './enemies';
import {firstOf, SAVES, SINGLE_LOCKDOWNS} from './spells';
import type {HeroPoint, MainThreat} from './types';

const LEAST_CASTS = 6;
const LEAST_THREAT_KILLS = 6;
/** With less hero damage than this, much of it was harass in lane. */
const LEAST_DAMAGE_PAST_LANE = 15_000;
/** As a multiple of the scoreboard's hero damage. */
const MOST_LOGGED_DAMAGE = 1.2;
const LEAST_HEAD_TO_HEAD = 3;
/** These are cast on enemies too, so their targets say little. */
const SAVES_ON_ENEMIES_TOO = [
  'shadow_demon_disruption',
  'vengefulspirit_nether_swap',
];

/** Null where even their best core had a poor game. */
export function mainThreatOf(view: ReplayView): MainThreat | null {
  const core = enemiesOf(view).find(
    ({player}) => !isSupport(at(view.facts.positions, player)),
  );
  if (!core) {
    return null;
  }
  const {kills, deaths} = at(view.match.players, core.player);
  return kills >= deaths ? {player: core.player, kills, deaths} : null;
}

/** Nobody is faulted for leaving alone a hero who had an ordinary game. */
function wasDangerous({kills, deaths}: MainThreat): boolean {
  return kills >= Math.max(LEAST_THREAT_KILLS, 2 * deaths);
}

/** Whom the hero's one-target disable went on. */
export function lockdownPoint(
  {own, side}: ReplayView,
  hero: HeroInGame,
  threat: MainThreat | null,
): HeroPoint | null {
  const spell = firstOf(hero, SINGLE_LOCKDOWNS);
  const aimed = spell && own.spellTargets[spell];
  if (!spell || !aimed || !threat) {
    return null;
  }
  const enemies = teamOf(otherSide(side));
  const casts = sumBy(enemies, enemy => at(aimed, enemy));
  const favourite = maxBy(enemies, enemy => at(aimed, enemy)) ?? threat.player;
  const [onThreat, onFavourite] = [
    at(aimed, threat.player),
    at(aimed, favourite),
  ];
  const wasFocused = onThreat === onFavourite && onThreat >= 0.3 * casts;
  const wasSpared =
    wasDangerous(threat) &&
    onThreat <= 0.15 * casts &&
    onFavourite >= onThreat + 3;
  return casts >= LEAST_CASTS && onFavourite > LEAST_CASTS / 2
    ? {
        kind: 'targets',
        weight: wasFocused ? 1 + (2 * onThreat) / casts : wasSpared ? -2 : 0,
        spell,
        casts,
        threat,
        onThreat,
        favourite,
        onFavourite,
      }
    : null;
}

/** Whom a support's save went on. */
export function savePoint(
  {own, side, player, support, match}: ReplayView,
  hero: HeroInGame,
): HeroPoint | null {
  const spell = firstOf(hero, SAVES);
  const aimed = spell && own.spellTargets[spell];
  if (!spell || !aimed || !support || SAVES_ON_ENEMIES_TOO.includes(spell)) {
    return null;
  }
  const casts = sumBy(aimed, count => count);
  const core =
    maxBy(teamOf(side), ally =>
      ally === player ? -1 : (at(match.players, ally).heroDamage ?? 0),
    ) ?? player;
  const [onSelf, onCore] = [at(aimed, player), at(aimed, core)];
  const weight =
    onSelf >= casts / 2
      ? -1.8
      : onCore >= 0.3 * casts && onCore > onSelf
        ? 1.6
        : 0;
  return casts >= LEAST_CASTS
    ? {kind: 'saves', weight, spell, casts, onSelf, core, onCore}
    : null;
}

/** For each of the team's players, the damage dealt to each player. */
const damageTable = perTeam(
  ({replay, side}) =>
    new Map(
      teamOf(side).map(ally => {
        const totals = replay.timeline.players.map(() => 0);
        const {damageDealt} = at(replay.timeline.players, ally);
        for (const amounts of Object.values(damageDealt)) {
          for (const enemy of teamOf(otherSide(side))) {
            totals[enemy] = at(totals, enemy) + at(amounts, enemy);
          }
        }
        return [ally, totals];
      }),
    ),
);

/** The log counts hits on illusions and images as hits on their hero; the scoreboard does not. */
function isInflated(
  {match}: ReplayView,
  dealers: readonly number[],
  logged: number,
): boolean {
  const counted = sumBy(
    dealers,
    dealer => at(match.players, dealer).heroDamage ?? 0,
  );
  return logged > MOST_LOGGED_DAMAGE * counted;
}

/** Where the player's damage went. A tank takes more from everyone, so the player is held against their teammates. */
export function damagePoint(
  view: ReplayView,
  job: FightJob,
  threat: MainThreat | null,
): HeroPoint | null {
  if (!threat || !holds(view.replay.timeline, 'damage')) {
    return null;
  }
  const table = damageTable(view);
  const own = table.get(view.player) ?? [];
  const byTeam = (enemy: number): number =>
    sumBy([...table.values()], totals => at(totals, enemy));
  const enemies = enemiesOf(view);
  const total = sumBy(own, amount => amount);
  const teamTotal = sumBy(enemies, ({player}) => byTeam(player));
  if (
    total === 0 ||
    isInflated(view, [view.player], total) ||
    isInflated(view, teamOf(view.side), teamTotal)
  ) {
    return null;
  }
  const share = at(own, threat.player) / byTeam(threat.player);
  if (share >= Math.max(view.support ? 0.25 : 0.33, total / teamTotal + 0.03)) {
    return {kind: 'damage_on_threat', weight: 3 * share, threat, share};
  }
  const tank = enemies.find(
    ({player, heroId}) =>
      player !== threat.player &&
      (total >= LEAST_DAMAGE_PAST_LANE ||
        !view.lane?.opponents.includes(player)) &&
      fightJobsOf(heroId, at(view.facts.positions, player))?.includes(
        'frontliner',
      ) &&
      at(own, player) / total >=
        Math.max(0.3, byTeam(player) / teamTotal + 0.03),
  )?.player;
  const onThreat = at(own, threat.player) / total;
  const onTank = tank === undefined ? 0 : at(own, tank) / total;
  if (
    tank !== undefined &&
    !view.support &&
    job !== 'frontliner' &&
    wasDangerous(threat) &&
    onTank >= 2 * onThreat
  ) {
    return {
      kind: 'damage_on_tank',
      weight: -4 * onTank,
      tank,
      threat,
      onTank,
      onThreat,
    };
  }
  if (view.support && job !== 'nuker') {
    return null;
  }
  const favourite =
    maxBy(enemies, ({player}) => at(own, player))?.player ?? threat.player;
  return {
    kind: 'damage_spread',
    weight: 0,
    favourite,
    onFavourite: at(own, favourite) / total,
    threat,
    onThreat,
  };
}

/** A front line that drew the damage and lived. */
export function soakPoint(view: ReplayView, job: FightJob): HeroPoint | null {
  const {player, side, line, comparisons} = view;
  if (
    (job !== 'frontliner' && job !== 'initiator') ||
    (comparisons.deaths?.z ?? 0) >= 0 ||
    !holds(view.replay.timeline, 'damage')
  ) {
    return null;
  }
  const dealt = [...damageTable({...view, side: otherSide(side)}).values()];
  const takenBy = (ally: number): number =>
    sumBy(dealt, totals => at(totals, ally));
  const total = sumBy(teamOf(side), takenBy);
  const share = takenBy(player) / total;
  return share >= 0.27 && !isInflated(view, teamOf(otherSide(side)), total)
    ? {kind: 'soaked', weight: 4 * share, share, deaths: line.deaths}
    : null;
}

/** The enemy core with whom the kills were most one-sided. `told` are enemies whom another section covers. */
export function headToHeadPoint(
  view: ReplayView,
  told: readonly number[],
): HeroPoint | null {
  const {replay, player, facts} = view;
  const killsOf = (killer: number, victim: number): number =>
    sumBy(at(replay.deathsOf, victim), death =>
      Number(death.killer === killer),
    );
  const best = maxBy(
    enemiesOf(view)
      .map(enemy => enemy.player)
      .filter(
        enemy =>
          !told.includes(enemy) && !isSupport(at(facts.positions, enemy)),
      )
      .map(enemy => ({
        enemy,
        kills: killsOf(player, enemy),
        deaths: killsOf(enemy, player),
      })),
    // A support is expected to lose to a core.
    ({kills, deaths}) =>
      view.support ? kills - deaths : Math.abs(kills - deaths),
  );
  // A logged kill that may have been a revival leaves the count in doubt.
  const logged = replay.timeline.deaths.filter(
    death =>
      (death.killer === player && death.player === best?.enemy) ||
      (death.killer === best?.enemy && death.player === player),
  );
  const margin =
    best && logged.length === best.kills + best.deaths
      ? best.kills - best.deaths
      : 0;
  return best &&
    (view.support ? margin : Math.abs(margin)) >= LEAST_HEAD_TO_HEAD
    ? {kind: 'head_to_head', weight: Math.sign(margin) + margin / 20, ...best}
    : null;
}
