import {at, resultOf, roundTo} from '@gma/analysis';
import {
  fitMetricNorms,
  isRepresentative,
  POSITIONS,
  peerComparisonsOf,
  unroundedImps,
  type MetricName,
} from '@gma/analysis/fitting';
import {bracketName} from '@gma/wording';
import type {RealMatch} from '../../data/realMatches';
import {fitImp, momentsOf} from '../../fit/peers/fitImp';
import {isRecent, lobbyOf, type RealLobby} from '../../fit/peers/lobbies';
import {crossValidated} from './folds';

const SHOWN_METRICS: MetricName[] = [
  'gpm',
  'kills',
  'deaths',
  'lastHits',
  'heroDamage',
  'lastHitsAt10',
  'deathsAt10',
  'observers',
];
const SETS = ['pro', 'amateur', 'public', 'turbo', 'before 2020'];
const MOST_MEAN_IMP = 5;
const MOST_MEAN_Z = 0.25;
/** A core who wards is many deviations out, so this mean also gets two standard errors. */
const MOST_MEAN_OBSERVERS_Z = 0.2;

interface Judged {
  set: string;
  position: number;
  bracket: number;
  won: boolean;
  imp: number;
  z: (number | undefined)[];
}

export function evaluatePeers(real: RealMatch[]): boolean {
  const lobbies = real
    .filter(({match}) => isRepresentative(match))
    .map(lobbyOf);
  const players = crossValidated(lobbies, judge);
  const inSet = (set: string): Judged[] =>
    players.filter(player => player.set === set);
  const byPosition = (set: string): Judged[][] =>
    POSITIONS.map(position =>
      inSet(set).filter(player => player.position === position),
    );

  const groups: [string, Judged[]][] = [
    ...SETS.map((set): [string, Judged[]] => [set, inSet(set)]),
    ...byPosition('amateur').map((group, column): [string, Judged[]] => [
      `amateur, position ${column + 1}`,
      group,
    ]),
    ...[2, 3, 4, 5, 6, 7].map((bracket): [string, Judged[]] => [
      `amateur, ${bracketName(bracket)}`,
      inSet('amateur').filter(player => player.bracket === bracket),
    ]),
  ];
  console.log('Peer comparisons on unseen matches: mean z (sd)');
  console.table(
    Object.fromEntries(
      groups.map(([name, group]) => [
        name,
        {
          players: group.length,
          ...Object.fromEntries(
            SHOWN_METRICS.map((metric, index) => [
              metric,
              summary(zOf(group, index), 2),
            ]),
          ),
        },
      ]),
    ),
  );

  console.log('IMP on unseen matches: mean (sd)');
  console.table(
    Object.fromEntries(
      SETS.map(set => [
        set,
        {
          ...Object.fromEntries(
            byPosition(set).map((group, column) => [
              `position ${column + 1}`,
              summary(impOf(group), 1),
            ]),
          ),
          wins: summary(impOf(inSet(set).filter(({won}) => won)), 1),
        },
      ]),
    ),
  );
  return (
    SETS.flatMap(byPosition).every(
      group => Math.abs(momentsOf(impOf(group)).mean) <= MOST_MEAN_IMP,
    ) &&
    groups.every(([, group]) =>
      SHOWN_METRICS.every((metric, index) =>
        isNearZero(metric, zOf(group, index)),
      ),
    )
  );
}

function judge(seen: RealLobby[], unseen: RealLobby[]): Judged[] {
  const recent = seen.filter(isRecent);
  const benchmarks = fitMetricNorms(recent);
  const model = fitImp(recent, benchmarks);
  return unseen.flatMap(lobby => {
    const {match, contexts} = lobby;
    const comparisons = peerComparisonsOf(match, contexts, benchmarks);
    return unroundedImps(contexts, comparisons, model).map((imp, player) => ({
      set: setOf(lobby),
      position: at(contexts, player).position,
      bracket: at(contexts, player).bracket,
      won: resultOf(match, player) === 'win',
      imp,
      z: SHOWN_METRICS.map(metric => at(comparisons, player)[metric]?.z),
    }));
  });
}

function setOf(lobby: RealLobby): string {
  if (lobby.match.queue === 'turbo') {
    return 'turbo';
  }
  if (!isRecent(lobby)) {
    return 'before 2020';
  }
  return lobby.kind === 'pub' ? 'public' : lobby.kind;
}

function zOf(group: Judged[], index: number): number[] {
  return group.flatMap(player => player.z[index] ?? []);
}

function impOf(group: Judged[]): number[] {
  return group.map(player => player.imp);
}

function isNearZero(metric: MetricName, scores: number[]): boolean {
  const {mean, sd} = momentsOf(scores);
  const most =
    metric === 'observers'
      ? MOST_MEAN_OBSERVERS_Z + (2 * sd) / Math.sqrt(scores.length)
      : MOST_MEAN_Z;
  return scores.length === 0 || Math.abs(mean) <= most;
}

function summary(values: number[], decimals: number): string {
  const {mean, sd} = momentsOf(values);
  return values.length === 0
    ? '-'
    : `${roundTo(mean, decimals)} (${roundTo(sd, decimals)})`;
}
