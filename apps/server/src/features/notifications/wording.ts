import {at, counted, heroName, listed} from '@gma/analysis';
import type {NotificationKind, Result, ReviewContent} from '@gma/contract';
import type {ReportRow} from '../reports/tables';
import type {Content} from './tables';

const NAMES_IN_TITLE = 3;
/** Keeps the result in view on a lock screen, and ten names within a push's 4 KB. */
const NAME_LENGTH = 20;
const VERB = {win: 'won', loss: 'lost'};

export function reviewContent(
  reviewId: string,
  review: Pick<ReviewContent, 'heroName' | 'result' | 'habitPlan'>,
): Content {
  return {
    title: `Review ready: your ${review.heroName} ${review.result ?? 'game'}`,
    body: `Habit to fix: ${review.habitPlan.title}.`,
    target: {type: 'review', reviewId},
  };
}

export function reportContent({id, content, nextFocus}: ReportRow): Content {
  const {games, wins, scoreChange} = content;
  const record = `${counted(wins, 'win')}, ${counted(games - wins, 'loss', 'losses')}`;
  const news = [
    ...(games > 0 && scoreChange !== null ? [scoreNews(scoreChange)] : []),
    ...(nextFocus ? [`This week's focus: ${nextFocus.title}.`] : []),
  ];
  const otherwise =
    games > 0
      ? 'See your best game and what needs work.'
      : 'Your next game starts the new week.';
  return {
    title: `Weekly report: ${games > 0 ? record : 'no games'}`,
    body: news.join(' ') || otherwise,
    target: {type: 'report', reportId: id},
  };
}

function scoreNews(change: number): string {
  return change === 0
    ? 'Coach score unchanged.'
    : `Coach score ${change > 0 ? 'up' : 'down'} ${Math.abs(change)}.`;
}

export interface FriendLine {
  name: string;
  accountId: number;
  matchId: number;
  hero: number;
  result: Result;
  kills: number;
  deaths: number;
  assists: number;
}

/** For all the friends in one match. A tap opens it as the first of them played it. */
export function friendContent(lines: FriendLine[]): Content {
  const first = at(lines, 0);
  const target = {
    type: 'friendGame',
    playerId: String(first.accountId),
    matchId: first.matchId,
  } as const;
  if (lines.length === 1) {
    return {
      title: `${shortName(first)} ${VERB[first.result]} as ${heroName(first.hero)}`,
      body: `KDA ${kda(first)}. See the scoreboard and their build.`,
      target,
    };
  }
  const [winners = '', losers = ''] = (['win', 'loss'] as const).map(result =>
    namesOf(lines.filter(line => line.result === result)),
  );
  return {
    title:
      winners && losers
        ? `${winners} beat ${losers}`
        : `${winners || losers} ${VERB[first.result]} together`,
    body: lines
      .map(line => `${shortName(line)}: ${heroName(line.hero)}, ${kda(line)}`)
      .join('\n'),
    target,
  };
}

function shortName({name}: FriendLine): string {
  const letters = [...name];
  return letters.length > NAME_LENGTH
    ? `${letters.slice(0, NAME_LENGTH - 1).join('')}…`
    : name;
}

function kda({kills, deaths, assists}: FriendLine): string {
  return `${kills}/${deaths}/${assists}`;
}

function namesOf(lines: FriendLine[]): string {
  const names = lines.map(shortName);
  const shown = NAMES_IN_TITLE - 1;
  return listed(
    names.length > NAMES_IN_TITLE
      ? [...names.slice(0, shown), `${names.length - shown} others`]
      : names,
  );
}

/** The body of a burst's newest notification, standing for the others too. */
export function burstBody(body: string, others: number): string {
  return others > 0 ? `${body}\nAnd ${others} more in your inbox.` : body;
}

const KIND_NAMES: Record<NotificationKind, string> = {
  review_ready: 'review ready',
  weekly_report: 'weekly report',
  friend_finished: 'friend finished',
};

export function testContent(kind: NotificationKind): Content {
  return {
    title: `Test: ${KIND_NAMES[kind]}`,
    body: 'Notifications of this kind reach you here.',
    target: {type: 'inbox'},
  };
}
