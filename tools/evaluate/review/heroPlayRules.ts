import {
  abilityById,
  at,
  itemById,
  sideOf,
  spellOwnerOf,
  sumBy,
  wasInPatch,
  type HeroPoint,
  type Match,
  type ReviewFacts,
  type Timeline,
} from '@gma/analysis';

// These rules recompute each claim from the match's own logs, apart from the code that made it.

type Rule = (facts: ReviewFacts, match: Match) => boolean[];

const PLAYERS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

export const HERO_PLAY_RULES: Record<string, Rule> = {
  "judges a hero's play by figures that the logs bear out": (
    {heroPlay, you},
    match,
  ) =>
    (heroPlay?.points ?? []).map(
      point =>
        match.timeline !== null &&
        isBorneOut(point, you.player, match, match.timeline),
    ),
  'names a tactic only with spells that those heroes had': (
    {heroPlay, you},
    match,
  ) =>
    (heroPlay?.tactics ?? []).map(
      ({enemy, theirs, yours}) =>
        sideOf(enemy) !== sideOf(you.player) &&
        had(match, enemy, theirs) &&
        had(match, you.player, yours),
    ),
};

function had(
  {players, timeline, patch}: Match,
  player: number,
  key: string | null,
): boolean {
  if (key === null) {
    return true;
  }
  const {heroId, skills, items} = at(players, player);
  const logs = timeline?.players[player];
  return spellOwnerOf(key) === heroId
    ? skills.some(id => abilityById(id).key === key) ||
        logs?.spellsCast[key] !== undefined ||
        wasInPatch(key, patch)
    : (logs?.purchases.some(({item}) => item === key) ?? false) ||
        items.some(id => itemById(id)?.key === key);
}

function isBorneOut(
  point: HeroPoint,
  player: number,
  {players}: Match,
  timeline: Timeline,
): boolean {
  const line = at(players, player);
  const own = at(timeline.players, player);
  const allies = PLAYERS.filter(other => sideOf(other) === sideOf(player));
  const enemies = PLAYERS.filter(other => !allies.includes(other));
  const dealt = (dealers: number[], victims: number[]): number =>
    sumBy(dealers, dealer =>
      sumBy(Object.values(at(timeline.players, dealer).damageDealt), amounts =>
        sumBy(victims, victim => at(amounts, victim)),
      ),
    );
  const isShareOn = (share: number, enemy: number): boolean =>
    isNear(share, dealt([player], [enemy]) / dealt([player], enemies));
  const killsOf = (killer: number, victim: number): number =>
    timeline.deaths.filter(
      death => death.killer === killer && death.player === victim,
    ).length;
  if (
    'threat' in point &&
    at(players, point.threat.player).kills !== point.threat.kills
  ) {
    return false;
  }
  switch (point.kind) {
    case 'casts': {
      const castIn = timeline.fights.filter(
        fight => at(fight.players, player).spellsCast[point.spell],
      ).length;
      return (
        point.cast.fights <= castIn &&
        point.uncast.fights <= timeline.fights.length - castIn
      );
    }
    case 'targets': {
      const aimed = own.spellTargets[point.spell] ?? [];
      return (
        aimed[point.threat.player] === point.onThreat &&
        aimed[point.favourite] === point.onFavourite &&
        sumBy(enemies, enemy => at(aimed, enemy)) === point.casts
      );
    }
    case 'saves': {
      const aimed = own.spellTargets[point.spell] ?? [];
      return (
        aimed[player] === point.onSelf && aimed[point.core] === point.onCore
      );
    }
    case 'damage_on_threat':
      return isNear(
        point.share,
        dealt([player], [point.threat.player]) /
          dealt(allies, [point.threat.player]),
      );
    case 'damage_on_tank':
      return (
        isShareOn(point.onTank, point.tank) &&
        isShareOn(point.onThreat, point.threat.player)
      );
    case 'damage_spread':
      return (
        isShareOn(point.onFavourite, point.favourite) &&
        isShareOn(point.onThreat, point.threat.player)
      );
    case 'soaked':
      return isNear(
        point.share,
        dealt(enemies, [player]) / dealt(enemies, allies),
      );
    case 'head_to_head':
      return (
        point.kills === killsOf(player, point.enemy) &&
        point.deaths === killsOf(point.enemy, player)
      );
    case 'key_item':
      return (
        own.purchases.some(
          ({item, timeSec}) => item === point.item && timeSec === point.timeSec,
        ) &&
        point.before.kills + point.after.kills === line.kills &&
        point.before.deaths + point.after.deaths === line.deaths
      );
    case 'peak':
      return point.kills <= line.kills && point.deaths <= line.deaths;
    case 'died_first':
      return point.firstIn <= line.deaths;
    case 'outlived':
      return (
        point.fights - point.survived <=
        Math.max(
          line.deaths,
          timeline.deaths.filter(death => death.player === player).length,
        )
      );
    case 'top_damage':
      return (
        point.topIn <=
        timeline.fights.filter(fight =>
          allies.every(
            ally =>
              at(fight.players, ally).damage <=
              at(fight.players, player).damage,
          ),
        ).length
      );
    case 'quiet_in_losses':
      return point.inLost < point.inWon;
    case 'output':
      return (
        point.weight === 0 ||
        point.weight > 0 ===
          (point.metric === 'deaths'
            ? point.value < point.usual
            : point.value > point.usual)
      );
  }
}

function isNear(a: number, b: number): boolean {
  return Math.abs(a - b) < 0.005;
}
