import {reviewOf, sumBy, teamOf} from '@gma/analysis';
import {clock, sayReview} from '@gma/wording';
import type {Cast} from './cast';

/** Smaller counts occur somewhere in every match, so only the expected facts can check them. */
const CHECKED = /\d+:\d\d|\d{1,3}(?:,\d{3})+|\d{3,}/g;
const WINDOW_SEC = 60;
const SIDES = ['radiant', 'dire'] as const;
const TOTALLED = ['kills', 'deaths', 'heroDamage', 'netWorth', 'gpm'] as const;

/** Lists the times and the numbers from 100 up that neither the match, its benchmarks nor its ten reviews hold. */
export function unsupportedIn({
  study,
  match,
  logs,
}: Cast): (answer: string, question: string) => string[] {
  const {standings, replay} = study;
  const {timeline, deaths = []} = logs ?? {};
  const sampleTimes = timeline?.sampleTimes ?? [];
  const reviews = match.players.map((_, player) => ({
    ...sayReview(reviewOf(study, player, [])),
    winProbability: [],
  }));
  const plain = (text: string): string[] =>
    (text.match(CHECKED) ?? []).map(number => number.replaceAll(',', ''));
  const events = JSON.stringify([timeline, replay?.fights, reviews]).matchAll(
    /Sec":(-?\d+)/g,
  );
  const leads = sampleTimes.map((_, index) => {
    const earned = (team: readonly number[]): number =>
      sumBy(team, player => timeline?.players[player]?.gold[index] ?? 0);
    return (
      100 *
      Math.round(
        Math.abs(earned(teamOf('radiant')) - earned(teamOf('dire'))) / 100,
      )
    );
  });
  const seconds = [
    match.durationSec,
    ...sampleTimes,
    ...Array.from(events, ([, timeSec]) => Math.abs(Number(timeSec))),
    ...study.curveOf('radiant').map(({timeSec}) => timeSec),
    ...match.players.map((_, player) =>
      sumBy(deaths, death =>
        death.player === player ? death.backAtSec - death.timeSec : 0,
      ),
    ),
  ];
  const supported = new Set([
    ...plain(JSON.stringify([match, reviews], null, 1)),
    ...standings.flatMap(row =>
      Object.values(row).map(standing =>
        String(Math.round(standing?.expected ?? 0)),
      ),
    ),
    ...SIDES.flatMap(side =>
      TOTALLED.map(field =>
        String(
          sumBy(teamOf(side), player => match.players[player]?.[field] ?? 0),
        ),
      ),
    ),
    ...leads.map(String),
    ...seconds.map(clock),
  ]);
  return (answer, question) => {
    const asked = /(\d+):(\d\d)/.exec(question);
    const askedSec = Number(asked?.[1]) * 60 + Number(asked?.[2]);
    const near = [-WINDOW_SEC, 0, WINDOW_SEC].map(shift =>
      clock(askedSec + shift),
    );
    // An item's usual time is a benchmark, not a moment of this match.
    return plain(
      answer.replace(/usual (time is )?\d+:\d\d|\d+:\d\d is usual/g, ''),
    ).filter(number => !supported.has(number) && !near.includes(number));
  };
}
