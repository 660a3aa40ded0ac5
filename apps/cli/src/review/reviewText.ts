import type {Mistake, Recap, ReviewContent, ReviewItem} from '@gma/contract';
import {chance, clock, sayCost} from '@gma/wording';
import {chanceChart} from './chanceChart';
import {colours, paragraph, WIDTH} from './style';

const RESULTS = {win: 'Won', loss: 'Lost', unscored: 'Not scored'};
const BULLET = '  • ';

/** A review for reading in a terminal, the most useful part first. */
export function reviewText(review: ReviewContent): string {
  const {habitPlan, mistakes, leaks, positives, winProbability} = review;
  // Only a walkover has no position, and it has nothing to review.
  if (review.position === null) {
    return `${header(review)}\n${paragraph(review.whatLostTheGame, '')}\n\n`;
  }
  const blocks = [
    header(review),
    section('The habit to fix', [
      paragraph(habitPlan.title, '  ', colours.bold),
      paragraph(`${habitPlan.evidence} ${habitPlan.recurrence ?? ''}`),
      paragraph(habitPlan.drill, '  → ', colours.cyan),
      ...(habitPlan.target ? [paragraph(habitPlan.target, '    ')] : []),
    ]),
    section(
      review.result === 'win'
        ? 'What won it, and what nearly lost it'
        : 'What lost the game',
      [paragraph(review.whatLostTheGame)],
    ),
    section(
      `Your ${review.heroName} this game`,
      review.heroNotes ? [paragraph(review.heroNotes)] : [],
    ),
    section(
      "Your team's win chance",
      winProbability.length > 0 ? chanceChart(review, WIDTH) : [],
    ),
    section('Mistakes, costliest first', mistakes.flatMap(mistakeLines)),
    section('Each death, from your seat', [
      ...review.recaps.flatMap(recapLines),
      ...(review.recapNote ? [paragraph(review.recapNote)] : []),
    ]),
    section(
      'What kept killing you',
      review.topKiller ? [paragraph(review.topKiller.text)] : [],
    ),
    section(
      'Slow leaks',
      leaks.map(leak => paragraph(leak.text, BULLET)),
    ),
    section(
      'What went well',
      positives.map(text => paragraph(text, BULLET)),
    ),
    section(
      'Your record',
      review.recordNote ? [paragraph(review.recordNote)] : [],
    ),
    section('Draft', review.draftNote ? [paragraph(review.draftNote)] : []),
    section('Lane', [paragraph(review.laneNotes)]),
    section('Fights', [paragraph(review.fightNotes)]),
    section('Wards', review.wardNotes ? [paragraph(review.wardNotes)] : []),
    section('Build', [
      paragraph(review.buildNotes),
      ...review.items.map(item => paragraph(itemLine(item), BULLET)),
    ]),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n\n`;
}

function header(review: ReviewContent): string {
  const {heroName, position, result, durationSec, imp, score} = review;
  const paint = result === 'win' ? colours.green : colours.red;
  return [
    colours.dim('─'.repeat(WIDTH)),
    paragraph(
      position === null
        ? `${heroName} · ${RESULTS[result ?? 'unscored']}`
        : `${heroName}, position ${position} · ${RESULTS[result ?? 'unscored']} · ${clock(durationSec)} · IMP ${imp > 0 ? '+' : ''}${imp}`,
      '',
      line => colours.bold(result ? paint(line) : line),
    ),
    paragraph(
      `Match ${review.matchId}, slot ${review.slot}${score ? `, score ${score.own}-${score.enemy}` : ''}`,
      '',
      colours.dim,
    ),
    '',
    paragraph(review.verdict, ''),
    ...review.caveats.map(caveat => paragraph(caveat, '! ', colours.yellow)),
  ].join('\n');
}

function section(title: string, lines: string[]): string {
  return lines.length === 0
    ? ''
    : [colours.bold(colours.blue(title)), ...lines].join('\n');
}

/** `Bloodstone, 24:10 (usual 21:30): wrong; Black King Bar was the better buy`. */
function itemLine({
  name,
  timeSec,
  usualSec,
  verdict,
  instead,
}: ReviewItem): string {
  return [
    name,
    timeSec === null ? '' : `, ${clock(timeSec)}`,
    usualSec === null ? '' : ` (usual ${clock(usualSec)})`,
    verdict ? `: ${verdict}` : '',
    instead ? `; ${instead} was the better buy` : '',
  ].join('');
}

function recapLines({timeSec, where, text}: Recap): string[] {
  return [
    paragraph(`${clock(timeSec)}, ${where}`, BULLET, colours.yellow),
    paragraph(text, '    '),
  ];
}

function mistakeLines(mistake: Mistake): string[] {
  const {rank, timeSec, title, wpBefore, wpAfter, severity} = mistake;
  return [
    paragraph(
      `${clock(timeSec)} ${title} (${chance(wpBefore)} to ${chance(wpAfter)}: ${sayCost(mistake)})`,
      `  ${rank}. `,
      severity === 'blunder' ? colours.red : colours.yellow,
    ),
    paragraph(mistake.happened, '     '),
    paragraph(mistake.advice, '     → ', colours.cyan),
    ...(mistake.betterMove
      ? [paragraph(mistake.betterMove.text, '       ')]
      : []),
  ];
}
