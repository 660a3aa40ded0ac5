import {
  castNormOf,
  findingsOf,
  hadLearnt,
  holds,
  spellNameOf,
  sumBy,
  tookPartInFight,
  type PlayerView,
} from '@gma/analysis';
import type {ChatFact, Source} from '@gma/wording';
import {
  heroLines,
  isWithin,
  judged,
  momentOf,
  note,
  unseen,
  wantsReasons,
  type Answer,
  type Asking,
  type Facts,
} from './answer';
import {fightMeant, pressedIn} from './fightMeant';
import {findingOf} from './oneDeath';

/** A spell cast in this much less of the fights than is usual was held too long. */
const CAST_SLACK = 0.15;
const UNUSED = [
  'death_spell_uncast',
  'unused_spell',
  'unused_save',
  'death_without_bkb',
  'unused_item',
];

export function dealtWith(
  dealer: number,
  source: Source,
  amount: number,
): ChatFact {
  return {kind: 'wound', dealer, victim: null, source, amount, share: null};
}

/** How a spell or item was used: in the one fight that is meant, else over the game. */
export function usesOf(
  asking: Asking,
  view: PlayerView,
  source: Source,
  fromSec = 0,
): Answer {
  const {key} = source;
  const {player, match} = view;
  const isItem = source.kind === 'item';
  const lines: Facts =
    view === asking.me &&
    (wantsReasons(asking) ||
      asking.has('early', 'late', 'timing', 'sooner', 'how', 'bad', 'good'))
      ? (['fight', 'lane', 'safety'] as const).map(topic =>
          heroLines(
            asking,
            player,
            ['playing', topic],
            isItem && key === 'black_king_bar' && topic === 'fight'
              ? null
              : key,
          ),
        )
      : [];
  if (!view.replay || !holds(view.replay.timeline, 'fightDetails')) {
    return unseen(asking, ...lines);
  }
  const wasUsed = ({parts}: (typeof view.replay.fights)[number]): boolean =>
    isItem
      ? !!parts?.[player]?.itemsUsed.includes(key)
      : Object.keys(parts?.[player]?.spellsCast ?? {}).some(
          cast => spellNameOf(cast) === spellNameOf(key),
        );
  const fight =
    asking.has('fight') || momentOf(asking) !== null
      ? fightMeant(asking, view)
      : undefined;
  if (fight) {
    const used = wasUsed(fight);
    return !fight.parts ||
      (momentOf(asking) !== null &&
        Math.abs(fight.firstDeathSec - (momentOf(asking) ?? 0)) > 150)
      ? {facts: [note('castsUnknown'), ...lines], isUnknown: true}
      : {
          truths: {happened: used},
          focus: {timeSec: fight.firstDeathSec},
          facts: [
            {
              kind: 'usedInFight',
              player,
              source,
              timeSec: fight.firstDeathSec,
              used,
            },
            ...pressedIn(fight, view),
            ...lines,
          ],
        };
  }
  const joined = view.replay.fights.filter(each => {
    const part = each.parts?.[player];
    return (
      part &&
      tookPartInFight(part) &&
      isWithin(asking.span, each.firstDeathSec) &&
      (wasUsed(each) ||
        (isItem
          ? each.startSec >= fromSec
          : hadLearnt(match, player, key, each.startSec)))
    );
  });
  const unused = joined
    .filter(each => !wasUsed(each))
    .map(({firstDeathSec}) => firstDeathSec);
  const count = holds(view.replay.timeline, 'casts')
    ? sumBy(
        Object.entries(isItem ? view.own.itemUses : view.own.spellsCast),
        ([cast, casts]) =>
          cast === key || (!isItem && spellNameOf(cast) === spellNameOf(key))
            ? casts
            : 0,
      )
    : null;
  const norm = isItem ? undefined : castNormOf(key, match.patch)?.tookPart.rate;
  const lapse =
    view === asking.me
      ? findingsOf(view).find(
          ({kind, evidence}) =>
            UNUSED.includes(kind) &&
            (kind === 'death_without_bkb'
              ? key === 'black_king_bar'
              : Object.values(evidence).includes(key)),
        )
      : undefined;
  const isHeld =
    lapse !== undefined ||
    (norm !== undefined &&
      joined.length > 0 &&
      1 - unused.length / joined.length < norm - CAST_SLACK);
  const targets = (view.own.spellTargets[key] ?? [])
    .map((casts, target) => ({key: target, count: casts}))
    .filter(row => row.count > 0)
    .sort((a, b) => b.count - a.count);
  const isOfAim = asking.has('aim');
  const dealt = sumBy(view.own.damageDealt[key] ?? [], amount => amount);
  const isOfOutcome =
    asking.has('won', 'lost', 'kill') && asking.want === 'count';
  return {
    isUnknown: isOfOutcome,
    truths: {
      // The replay does not say when in a life a spell was cast.
      happened:
        isOfAim || asking.has('die', 'before', 'after')
          ? undefined
          : (count ?? joined.length - unused.length) > 0,
      ...(count !== 0 && !isOfAim && judged(!isHeld)),
      should: asking.enemies.length > 0 ? undefined : isHeld,
      low: isHeld,
      shouldNot: isHeld,
    },
    facts: [
      ...(asking.want === 'advice' && !asking.claim ? lines : []),
      asking.has('early', 'late', 'timing', 'die', 'before') &&
        note('castTimes'),
      isOfAim && note('aim'),
      isOfOutcome && note('castOutcomes'),
      targets.length > 0 &&
        (asking.want === 'who' ||
          asking.heroes.some(hero => hero !== player)) && {
          kind: 'targets',
          spell: key,
          rows: targets,
        },
      asking.want === 'who' && targets.length === 0 && note('hitsUnknown'),
      {
        kind: 'uses',
        player,
        source,
        count,
        fights:
          joined.length > 0 && count !== 0 && key !== 'tpscroll'
            ? {used: joined.length - unused.length, unused}
            : null,
      },
      norm !== undefined &&
        asking.want !== 'count' && {kind: 'castNorm', spell: key, rate: norm},

      dealt > 0 &&
        asking.has('heroDamage', 'aim', 'good', 'bad') &&
        dealtWith(player, source, dealt),
      lapse && findingOf(lapse, view, 'all'),
      ...lines,
    ],
  };
}
