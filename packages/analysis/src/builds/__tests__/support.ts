import {sayBuild} from '@gma/wording';
import {buildFactsOf} from '..';
import {
  IN_ORDER,
  plainMatch,
  studied,
  withTimeline,
} from '../../peers/__tests__/support';

/** Juggernaut, player 0, loses to Ursa, Invoker, Beastmaster, Bane and Warlock. */
export const scoreboard = () => ({...plainMatch(), patch: '7.42'});

/** The same game with a replay, and these purchases as `[item, second]`. */
export function gameWith(...purchases) {
  const match = withTimeline(scoreboard());
  buy(match, 0, ...purchases);
  return match;
}

export function buy(match, player, ...purchases) {
  match.timeline.players[player].purchases.push(
    ...purchases.map(([item, timeSec]) => ({item, timeSec})),
  );
}

export function studyOf(match) {
  const deathsOf = match.players.map((_, player) =>
    match.timeline?.deaths.filter(death => death.player === player),
  );
  return {...studied(match, IN_ORDER), replay: match.timeline && {deathsOf}};
}

export const buildOf = match => buildFactsOf(studyOf(match), 0);
export const checks = match => buildOf(match).findings;
export const ofKind = (match, kind) =>
  checks(match).find(finding => finding.kind === kind);
export const notes = match => checks(match).map(sayBuild).join(' ');
