import {clamp} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';
import {clock} from '@gma/wording';
import {colours} from './style';

const EIGHTHS = ' ▁▂▃▄▅▆▇█';
const AXIS_LABELS = ['100%', '', '', ' 50%', '', '  0%'];
const AXIS_WIDTH = 6;
const TICK_SEC = 600;

/** The team's win chance as bars, with each mistake's rank under its moment. */
export function chanceChart(review: ReviewContent, width: number): string[] {
  const {winProbability, durationSec, mistakes} = review;
  const columns = width - AXIS_WIDTH;
  const columnAt = (timeSec: number): number =>
    clamp(Math.round((timeSec / durationSec) * (columns - 1)), 0, columns - 1);
  const chances = Array.from(
    {length: columns},
    (_, column) =>
      winProbability.findLast(({timeSec}) => columnAt(timeSec) <= column)?.p ??
      0,
  );
  const bars = AXIS_LABELS.map((label, row) => {
    const cells = chances.map(p => {
      const height = p * AXIS_LABELS.length - (AXIS_LABELS.length - 1 - row);
      const cell = EIGHTHS.charAt(clamp(Math.round(height * 8), 0, 8));
      return p >= 0.5 ? colours.green(cell) : colours.red(cell);
    });
    return colours.dim(`${label.padStart(4)} │`) + cells.join('');
  });
  const ticks = Array.from(
    {length: Math.floor(durationSec / TICK_SEC) + 1},
    (_, tick): Label => [
      columnAt(tick * TICK_SEC),
      `${clock(tick * TICK_SEC)} `,
    ],
  );
  const ranks = mistakes.map(({timeSec, rank}): Label => [
    columnAt(timeSec),
    String(rank),
  ]);
  return [
    ...bars,
    ...(ranks.length > 0 ? [colours.bold(labelRow(ranks, columns))] : []),
    colours.dim(labelRow(ticks, columns)),
  ];
}

type Label = [column: number, text: string];

/** A label moves right of the one before it, and is left out past the edge. */
function labelRow(labels: Label[], columns: number): string {
  let row = '';
  for (const [column, text] of labels.toSorted((a, b) => a[0] - b[0])) {
    const longer = row.padEnd(column) + text;
    row = longer.trimEnd().length <= columns ? longer : row;
  }
  return ' '.repeat(AXIS_WIDTH) + row.trimEnd();
}
