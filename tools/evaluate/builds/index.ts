import {
  at,
  buildFactsOf,
  FITTED_BENCHMARKS,
  itemById,
  itemDelayOf,
  ownsOrUpgraded,
  roundTo,
  type BuildFinding,
  type Match,
} from '@gma/analysis';
import {fitItemTimings} from '@gma/analysis/fitting';
import type {RealMatch} from '../../data/realMatches';
import {buildLobbies} from '../../fit/builds';
import {crossValidated} from '../peers/folds';

const MOST_MISSING_ANSWERS = 25;
const MOST_MEDIAN_DELAY_SEC = 45;

export function evaluateBuilds(real: RealMatch[]): boolean {
  const players = crossValidated(buildLobbies(real), (seen, unseen) => {
    const benchmarks = {
      ...FITTED_BENCHMARKS,
      itemTimings: fitItemTimings(seen),
    };
    return unseen.flatMap(({match, contexts, kind}) =>
      contexts.map((_, player) => {
        const study = {match, contexts, benchmarks, replay: null};
        const findings = buildFactsOf(study, player).findings ?? [];
        const first = itemDelayOf(study, player);
        return {
          kind,
          findings,
          delaySec: first && first.boughtSec - first.usualSec,
          advisesOwned: advisesOwned(match, player, findings),
        };
      }),
    );
  });
  const rows = (['pro', 'amateur'] as const).map(kind => {
    const group = players.filter(player => player.kind === kind);
    const percent = (count: number): number =>
      roundTo((100 * count) / group.length, 1);
    const having = (test: (finding: BuildFinding) => boolean): number =>
      percent(group.filter(({findings}) => findings.some(test)).length);
    const delays = group
      .flatMap(({delaySec}) => delaySec ?? [])
      .sort((a, b) => a - b);
    return {
      kind,
      players: group.length,
      twoOrMore: percent(group.filter(({findings}) => findings[1]).length),
      firstItemTimed: percent(delays.length),
      medianDelaySec: at(delays, delays.length >> 1),
      early: having(found => found.kind === 'itemEarly'),
      late: having(found => found.kind === 'itemLate' && found.tone === 'bad'),
      missingAnswer: having(found => found.kind === 'missingAnswer'),
      oddSkills: having(
        found => found.kind === 'skillOrder' && found.tone === 'bad',
      ),
      advisedOwned: group.filter(player => player.advisesOwned).length,
    };
  });
  console.log('Build findings, item tables unseen (% of players)');
  console.table(rows);
  return rows.every(
    row =>
      row.advisedOwned === 0 &&
      row.missingAnswer <= MOST_MISSING_ANSWERS &&
      Math.abs(row.medianDelaySec) <= MOST_MEDIAN_DELAY_SEC,
  );
}

function advisesOwned(
  match: Match,
  player: number,
  findings: BuildFinding[],
): boolean {
  const owned = at(match.players, player).items.flatMap(
    id => itemById(id)?.key ?? [],
  );
  return findings.some(
    finding =>
      finding.kind === 'missingAnswer' && ownsOrUpgraded(owned, finding.item),
  );
}
