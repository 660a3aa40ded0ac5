import type {StudiedFight} from '../study/fights';
import type {ReplayView, Role} from '../study/playerView';
import type {TeamView} from '../study/replay';

export interface Timed {
  timeSec: number;
}

/** One kind of mistake. Its sentences see only the evidence, so they can claim nothing else. */
export interface DetectorSpec<Evidence extends Timed> {
  kind: string;
  title: string;
  find(view: ReplayView): Evidence[];
  happened(evidence: Evidence): string;
  /** What to do instead, best first: a review never gives the same line twice. */
  advice(evidence: Evidence, role: Role): (string | false)[];
}

export interface Finding extends Timed {
  kind: string;
  title: string;
  happened(): string;
  advice(): (string | false)[];
}

export type Detector = (view: ReplayView) => Finding[];

export function detector<Evidence extends Timed>(
  spec: DetectorSpec<Evidence>,
): Detector {
  return view => {
    const findings: Finding[] = [];
    for (const evidence of spec.find(view)) {
      if (evidence.timeSec < view.replay.judgedUntilSec) {
        findings.push({
          kind: spec.kind,
          title: spec.title,
          timeSec: evidence.timeSec,
          happened: () => spec.happened(evidence),
          advice: () => spec.advice(evidence, view),
        });
      }
    }
    return findings;
  };
}

export function fightAt(
  {replay}: TeamView,
  timeSec: number,
): StudiedFight | undefined {
  return replay.fights.find(
    fight => fight.startSec <= timeSec && timeSec <= fight.endSec,
  );
}
