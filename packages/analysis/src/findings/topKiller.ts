import {itemByKey} from '../game/items';
import {heroesHaveOwnKits, kitAt, type Kit} from './kits';
import {ownKitAt} from './matchup';
import {
  dangerOf,
  dangerousSpellsOf,
  threatOf,
  type SpellThreat,
} from './threats';
import {
  damageSourceOf,
  itemAnswersTo,
  spellNameOf,
  type DamageType,
  type ItemAnswer,
} from '../heroes';
import {spellWeightOf} from '../heroes/spellWeight';
import {ATTACKS, damageTaken, holds, type DamageTaken} from '../match';
import {otherSide, sideOf, teamOf} from '../match/sides';
import {at, sumBy} from '../numbers';
import {LANING_ENDS_SEC} from '../study/lanes';
import type {ReplayView} from '../study/playerView';

export interface Wound extends DamageTaken {
  kind: 'attack' | 'spell' | 'item';
  damageType: DamageType | null;
}

/** Who kept killing the player. Where nobody stands out, the enemy whose spell hurt most. */
export interface TopKiller {
  standsOut: boolean;
  killer: Kit;
  kills: number;
  /** The log has more kills by this hero, which may have been revivals. */
  mayBeMore: boolean;
  /** Most of those kills came during laning. */
  mostlyInLane: boolean;
  /** On the scoreboard. */
  deaths: number;
  /** Whole-game damage, largest first: the killer's, or else the spells and items that hurt most. */
  wounds: Wound[];
  /** All that enemy heroes dealt to the player; 0 where the replay does not say. */
  damageTaken: number;
  own: Kit;
  threats: SpellThreat[];
  /** Items against this hero that the player never bought, best first. */
  unbought: ItemAnswer[];
}

const LEAST_KILLS = 3;
const LEAST_SHARE_OF_DEATHS = 1 / 3;
/** With fewer deaths, what hurt the player was no problem. */
const LEAST_DEATHS_FOR_SPELLS = 5;
const LEAST_SHARE_OF_DAMAGE = 0.25;
const MOST_SHARE_IN_DOUBT = 0.2;
const MAX_WOUNDS = 2;
/** A second source is named only at this share of the first. */
const SECOND_WOUND_SHARE = 1 / 3;
/** An item is suggested up to this many times the price of the dearest that the player bought. */
const AFFORDABLE = 1.3;
const DETECTION = ['dust', 'ward_sentry', 'gem'];

export function topKillerOf(view: ReplayView): TopKiller | null {
  const {replay, player, side, line, match} = view;
  if (
    line.deaths < LEAST_KILLS ||
    replay.judgedUntilSec < match.durationSec ||
    !heroesHaveOwnKits(view)
  ) {
    return null;
  }
  const deaths = at(replay.deathsOf, player);
  const killsBy = (enemy: number): number =>
    deaths.filter(death => death.killer === enemy).length;
  const [first = 0, second = 0] = [...teamOf(otherSide(side))].sort(
    (a, b) => killsBy(b) - killsBy(a),
  );
  const standsOut =
    killsBy(first) >=
      Math.max(
        LEAST_KILLS,
        LEAST_SHARE_OF_DEATHS * line.deaths,
        killsBy(second) + 1,
      ) &&
    // The fewest kills stand out only as most of the deaths.
    (killsBy(first) > LEAST_KILLS || 2 * killsBy(first) > line.deaths);
  if (!standsOut && line.deaths < LEAST_DEATHS_FOR_SPELLS) {
    return null;
  }
  const taken = holds(replay.timeline, 'damage')
    ? damageTaken(replay.timeline, player).filter(
        ({dealer}) => sideOf(dealer) !== side,
      )
    : [];
  const total = sumBy(taken, ({amount}) => amount);
  const blamed = taken.filter(({dealer}) => !standsOut || dealer === first);
  const wounds = mayBeOnIllusions(view, blamed)
    ? []
    : worstWounds(blamed.filter(({source}) => standsOut || source !== ATTACKS));
  const enemy = standsOut ? first : wounds[0]?.dealer;
  if (
    enemy === undefined ||
    (!standsOut &&
      sumBy(wounds, ({amount}) => amount) < LEAST_SHARE_OF_DAMAGE * total)
  ) {
    return null;
  }
  const killer = kitAt(view, enemy, match.durationSec);

  const killed = deaths.filter(death => death.killer === enemy);
  const mostlyInLane =
    standsOut &&
    2 * killed.filter(({timeSec}) => timeSec < LANING_ENDS_SEC).length >
      killed.length;
  // Advice names only what the player had for the last of those deaths.
  const lastSec = killed.at(-1)?.timeSec ?? match.durationSec;
  const own = ownKitAt(view, lastSec);
  const hurt = wounds
    .filter(({dealer}) => dealer === enemy)
    .map(({source}) => source);
  const spells = new Set([
    ...hurt.filter(
      source => killer.spells.includes(source) && dangerOf(source),
    ),
    ...(standsOut ? dangerousSpellsOf(killer, ['kill', 'fight'], null) : []),
  ]);
  return {
    standsOut,
    killer,
    kills: killed.length,
    mostlyInLane,
    mayBeMore:
      replay.timeline.deaths.filter(
        death => death.player === player && death.killer === enemy,
      ).length > killsBy(enemy),
    deaths: line.deaths,
    wounds,
    damageTaken: total,
    own,
    threats: [...spells]
      .sort((a, b) => spellWeightOf(b) - spellWeightOf(a))
      .map(spell => threatOf({view, own, fight: null}, killer, spell)),
    unbought: unboughtAnswers(view, killer)
      .filter(({spell}) => (standsOut ? !mostlyInLane : hurt.includes(spell)))
      .sort(
        (a, b) =>
          Number(hurt.includes(b.spell)) - Number(hurt.includes(a.spell)),
      ),
  };
}

/** The log counts hits on illusions as hits on their hero, so what it has above the scoreboard may all be among these. */
function mayBeOnIllusions(
  {match, replay, side}: ReplayView,
  hits: readonly DamageTaken[],
): boolean {
  const dealers = [...new Set(hits.map(({dealer}) => dealer))];
  const logged = sumBy(teamOf(side), ally =>
    sumBy(damageTaken(replay.timeline, ally), ({dealer, amount}) =>
      dealers.includes(dealer) ? amount : 0,
    ),
  );
  const counted = sumBy(
    dealers,
    dealer => at(match.players, dealer).heroDamage ?? 0,
  );
  return (
    logged - counted > MOST_SHARE_IN_DOUBT * sumBy(hits, ({amount}) => amount)
  );
}

function worstWounds(largestFirst: DamageTaken[]): Wound[] {
  const [worst] = largestFirst;
  const wounds: Wound[] = [];
  for (const wound of largestFirst.slice(0, MAX_WOUNDS)) {
    const {kind, damageType = null} = damageSourceOf(wound.source) ?? {};
    const hasName =
      kind === 'attack' ||
      kind === 'item' ||
      (kind === 'spell' && spellNameOf(wound.source));
    if (!hasName || wound.amount < SECOND_WOUND_SHARE * (worst?.amount ?? 0)) {
      break;
    }
    wounds.push({kind, damageType, ...wound});
  }
  return wounds;
}

function unboughtAnswers(
  {line, position, own, replay}: ReplayView,
  killer: Kit,
): ItemAnswer[] {
  if (!holds(replay.timeline, 'purchases') || own.purchases.length === 0) {
    return [];
  }
  const costOf = (key: string): number => itemByKey(key)?.cost ?? 0;
  const budget =
    AFFORDABLE * Math.max(...own.purchases.map(({item}) => costOf(item)));
  const hasBought = (key: string): boolean =>
    own.purchases.some(({item}) => item === key);
  return (itemAnswersTo(killer.heroId, line.heroId, position) ?? []).filter(
    ({item, spell, reason}) =>
      killer.spells.includes(spell) &&
      costOf(item) <= budget &&
      !(reason === 'detection' ? DETECTION : [item]).some(hasBought),
  );
}
