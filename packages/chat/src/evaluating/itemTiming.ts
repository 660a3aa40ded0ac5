import {
  hasWholeLog,
  inventoryOf,
  usualTimeOf,
  type PlayerView,
} from '@gma/analysis';
import type {ChatFact} from '@gma/wording';
import {LANING} from '../reading/times';
import {note, type Asking, type Facts} from './answer';
import {figureOf} from './measures';
import {purchasesOf} from './purchases';

export function purchaseOf(
  {study}: Asking,
  {player, match}: PlayerView,
  key: string,
): ChatFact & {kind: 'purchase'} {
  const timeSec = inventoryOf(study, player).get(key);
  const usual = timeSec ? usualTimeOf(study, player, key) : null;
  const pace =
    !usual || !timeSec
      ? null
      : timeSec > usual.lateSec
        ? 'late'
        : timeSec < 2 * usual.usualSec - usual.lateSec
          ? 'early'
          : 'usual';
  return {
    kind: 'purchase',
    player,
    item: key,
    owned: timeSec !== undefined,
    hasLog: hasWholeLog(match, player),
    timeSec: timeSec ?? null,
    usual: usual && pace && {timeSec: usual.usualSec, pace},
  };
}

/** What came before a purchase, and so held it up. */
export function delaysOf(
  asking: Asking,
  view: PlayerView,
  boughtSec: number,
): Facts {
  const earlier = purchasesOf(view, boughtSec - 1);
  return [
    earlier.items.length > 0 && earlier,
    figureOf(asking, view.player, 'deaths', {fromSec: 0, toSec: boughtSec}),
    !view.support && figureOf(asking, view.player, 'lastHits', LANING),
    asking.want === 'advice' && note(view.support ? 'supportFarm' : 'gpm'),
  ];
}
