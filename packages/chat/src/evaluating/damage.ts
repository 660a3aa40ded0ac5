import {
  at,
  damageSourceOf,
  damageTaken,
  harmOf,
  holds,
  sideOf,
  spellNameOf,
  sumBy,
  type DamageTaken,
  type PlayerView,
} from '@gma/analysis';
import type {Source} from '@gma/wording';
import {
  heroLines,
  note,
  unseen,
  wantsReasons,
  type Answer,
  type Asking,
} from './answer';
import {worstEnemyOf} from './enemies';
import {ranked} from './figures';

/** Of all the damage that a player took: from here on, one source was a problem. */
const NOTABLE_SHARE = 0.1;
/** From enemy heroes. Null where the replay has no damage. */
function takenBy({
  match: {timeline},
  player,
  side,
}: PlayerView): DamageTaken[] | null {
  return timeline && holds(timeline, 'damage')
    ? damageTaken(timeline, player).filter(
        ({dealer}) => sideOf(dealer) !== side,
      )
    : null;
}

/** What some enemies did to the asker, with one spell or item or with everything. */
export function woundFrom(
  {me}: Asking,
  dealers: number[],
  source: Source | null,
): Answer {
  const taken = takenBy(me);
  if (!taken) {
    return {
      facts: [source && note(me.replay ? 'notLogged' : 'scoreboardOnly')],
    };
  }
  const total = sumBy(taken, ({amount}) => amount) || 1;
  const isSource = (key: string): boolean =>
    !source ||
    key === source.key ||
    (source.kind === 'spell' && spellNameOf(key) === spellNameOf(source.key));
  const amounts = dealers.map(dealer =>
    sumBy(taken, each =>
      each.dealer === dealer && isSource(each.source) ? each.amount : 0,
    ),
  );
  const isNotable =
    sumBy(amounts, amount => amount) / total >=
    (source ? NOTABLE_SHARE : 2 * NOTABLE_SHARE);
  return {
    truths: {happened: isNotable, fault: isNotable, high: isNotable},
    facts: dealers.map((dealer, index) => ({
      kind: 'wound',
      dealer,
      victim: me.player,
      source,
      amount: at(amounts, index),
      share: at(amounts, index) / total,
    })),
  };
}

export function damageTakenBy(asking: Asking): Answer {
  const {view, isMine, enemies, has, want, study} = asking;
  const victim = isMine || has('me') ? asking.me : view;
  const taken = takenBy(victim);
  const worst = worstEnemyOf(asking);
  if (!taken) {
    return unseen(
      asking,
      {kind: 'worstEnemy', player: worst, by: 'damage'},
      wantsReasons(asking) && heroLines(asking, worst, ['against', 'fight']),
    );
  }
  const isRanking =
    want === 'who'
      ? !has('me') || has('or')
      : asking.claim !== null &&
        asking.rank !== null &&
        !has('magic', 'physical');
  if (isRanking && has('taken')) {
    return ranked(asking, 'damageTaken');
  }
  const named = victim === asking.me ? enemies : [];
  const rows = taken.filter(
    ({dealer}) => named.length === 0 || named.includes(dealer),
  );
  const dealers = [...new Set(taken.map(({dealer}) => dealer))].sort((a, b) =>
    sumBy(taken, each =>
      each.dealer === b ? each.amount : each.dealer === a ? -each.amount : 0,
    ),
  );
  const {damage} = harmOf(study, victim.player);
  const shares = damage && {
    happened: has('magic')
      ? damage.magical > damage.physical
      : has('physical')
        ? damage.physical > damage.magical
        : undefined,
  };
  const byHero =
    victim === asking.me && (want === 'who' || named.length > 0)
      ? woundFrom(asking, named.length > 0 ? named : dealers.slice(0, 1), null)
      : null;
  return {
    truths: byHero?.truths ?? {
      ...shares,
      most: shares?.happened,
      fault: shares?.happened,
    },
    focus: {
      player: named[0] ?? (want === 'who' ? dealers[0] : rows[0]?.dealer),
    },
    facts: [
      asking.span && note('wholeGameDamage'),
      ...(byHero?.facts ?? []),
      rows.length > 0
        ? {
            kind: 'wounds',
            player: victim.player,
            total: named.length > 0 ? null : sumBy(rows, ({amount}) => amount),
            rows: rows.slice(0, 3).map(({dealer, source, amount}) => ({
              dealer,
              amount,
              key: source,
              kind: damageSourceOf(source)?.kind ?? 'spell',
            })),
          }
        : note('noDamage'),
      damage && named.length === 0 && {kind: 'damageTypes', ...damage},
      wantsReasons(asking) &&
        heroLines(asking, rows[0]?.dealer ?? worst, ['against', 'fight']),
    ],
  };
}
