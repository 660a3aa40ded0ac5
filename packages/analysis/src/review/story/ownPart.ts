import type {Mistake} from '@gma/contract';
import {teamFights} from '../../findings/alive/missedFight';
import {
  atTimes,
  clock,
  counted,
  listed,
  OUTCOME_VERBS,
  times,
} from '../../format';
import {sideOf} from '../../match/sides';
import {shareIn} from '../../study/fightShare';
import {LANING_ENDS_SEC} from '../../study/lanes';
import {untimedDeaths, type ReplayView} from '../../study/playerView';
import type {Account} from './account';

/** What the player did while the team's chance fell. */
export function ownPartInWords(
  {decline: {pace, from, to}, deaths, lostFights}: Account,
  view: ReplayView,
  mistakes: readonly Mistake[],
): string | false {
  const {replay, player, side} = view;
  const lane =
    pace === 'slide' &&
    from.timeSec < LANING_ENDS_SEC &&
    to.timeSec >= LANING_ENDS_SEC
      ? view.lane?.outcome
      : undefined;
  const deeds = lane ? [`${OUTCOME_VERBS[lane]} your lane`] : [];
  if (!replay.timeline.hasLogs) {
    return lane !== undefined && `You ${listed(deeds)}.`;
  }
  const missed = lostFights.find(
    fight =>
      shareIn(fight, view).presence === 'absent' &&
      teamFights(view).includes(fight),
  );
  if (missed) {
    deeds.push(
      `were alive but not in the fight at ${clock(missed.firstDeathSec)}`,
    );
  }
  const losses = deaths.filter(death => sideOf(death.player) === side);
  const own = losses.filter(death => death.player === player);
  if (own.length > 0) {
    const first = losses.length > 1 && losses[0] === own[0] ? 'first, ' : '';
    deeds.push(
      `died ${own.length > 1 ? `${times(own.length)}, ` : first}${atTimes(own.map(death => death.timeSec))}`,
    );
  }
  if (missed || own.length > 0 || lane === 'lost') {
    return `Your part: you ${listed(deeds)}.`;
  }
  const isInside = ({timeSec}: {timeSec: number}): boolean =>
    timeSec > from.timeSec && timeSec <= to.timeSec;
  const mayHaveDied = untimedDeaths(view) > 0;
  if (
    mayHaveDied &&
    replay.timeline.deaths.some(
      death => death.player === player && isInside(death),
    )
  ) {
    return 'The replay cannot tell whether you died in it or were revived.';
  }
  deeds.push(mayHaveDied ? 'had no recorded death' : 'did not die');
  const kills = deaths.filter(death => death.killer === player).length;
  if (kills > 0) {
    deeds.push(`took ${counted(kills, 'kill')}`);
  }
  const mistake = mistakes.find(isInside);
  return mistake
    ? `You ${listed(deeds)}, but see the mistake at ${clock(mistake.timeSec)}.`
    : `The replay shows no fault of yours in it: you ${listed(deeds)}.`;
}
