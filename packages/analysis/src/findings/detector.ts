import {holds, type DataKind} from '../match';
import {cameBackAtSec} from '../match/sides';
import type {StudiedFight} from '../study/fights';
import type {ReplayView} from '../study/playerView';
import type {TeamView} from '../study/replay';

/** No detector looks further past its moment. A replay that stops sooner would pass for nothing having happened. */
const LOOK_AHEAD_SEC = 90;

export interface Timed {
  timeSec: number;
}

/** One mistake. Its wording sees only the evidence, so it can claim nothing else. */
export interface FindingOf<Kind extends string, Evidence> extends Timed {
  kind: Kind;
  /** Plain JSON: heroes are player indexes, and items are keys. */
  evidence: Evidence;
}

export type Detector<Kind extends string = string, Evidence = unknown> = (
  view: ReplayView,
) => FindingOf<Kind, Evidence>[];

export interface DetectorSpec<Kind extends string, Evidence> {
  kind: Kind;
  /** In a replay that lacks any of these, it finds nothing. */
  needs: readonly DataKind[];
  find(view: ReplayView): Evidence[];
}

export function detector<Kind extends string, Evidence extends Timed>({
  kind,
  needs,
  find,
}: DetectorSpec<Kind, Evidence>): Detector<Kind, Evidence> {
  return view =>
    holds(view.replay.timeline, ...needs)
      ? find(view)
          .filter(({timeSec}) => isJudged(view, timeSec))
          .map(evidence => ({kind, timeSec: evidence.timeSec, evidence}))
      : [];
}

function isJudged(
  {match, replay, player, own}: ReplayView,
  timeSec: number,
): boolean {
  const wasAway =
    own.leftAtSec !== null &&
    timeSec >= own.leftAtSec &&
    timeSec <= (cameBackAtSec(match, player) ?? Infinity);
  return (
    !wasAway &&
    timeSec < replay.judgedUntilSec &&
    timeSec + LOOK_AHEAD_SEC <= (replay.timeline.cutOffAtSec ?? Infinity)
  );
}

export function fightAt(
  {replay}: TeamView,
  timeSec: number,
): StudiedFight | undefined {
  return replay.fights.find(
    fight => fight.startSec <= timeSec && timeSec <= fight.endSec,
  );
}
