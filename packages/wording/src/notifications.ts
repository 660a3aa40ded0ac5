import {at, heroName} from '@gma/analysis';
import type {
  NotificationKind,
  Result,
  ReviewContent,
  WeeklyReport,
} from '@gma/contract';
import {counted, listed} from './format';

export interface NotificationText {
  title: string;
  body: string;
}

const NAMES_IN_TITLE = 3;
/** Keeps the result in view on a lock screen, and ten names within a push's 4 KB. */
const NAME_LENGTH = 20;
const VERB = {win: 'won', loss: 'lost'};

export function sayReviewReady(
  review: Pick<ReviewContent, 'heroName' | 'result' | 'habitPlan'>,
): NotificationText {
  return {
    title: `Review ready: your ${review.heroName} ${review.result ?? 'game'}`,
    body: `Habit to fix: ${review.habitPlan.title}.`,
  };
}

export function sayReportReady({
  games,
  wins,
  scoreChange,
  nextFocus,
}: Pick<
  WeeklyReport,
  'games' | 'wins' | 'scoreChange' | 'nextFocus'
>): NotificationText {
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
  };
}

function scoreNews(change: number): string {
  return change === 0
    ? 'Coach score unchanged.'
    : `Coach score ${change > 0 ? 'up' : 'down'} ${Math.abs(change)}.`;
}

export interface FriendGame {
  name: string;
  hero: number;
  result: Result;
  kills: number;
  deaths: number;
  assists: number;
}

/** For all the friends in one match. */
export function sayFriendsFinished(lines: FriendGame[]): NotificationText {
  const first = at(lines, 0);
  if (lines.length === 1) {
    return {
      title: `${shortName(first)} ${VERB[first.result]} as ${heroName(first.hero)}`,
      body: `KDA ${kda(first)}. See the scoreboard and their build.`,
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
  };
}

function shortName({name}: FriendGame): string {
  const letters = [...name];
  return letters.length > NAME_LENGTH
    ? `${letters.slice(0, NAME_LENGTH - 1).join('')}…`
    : name;
}

function kda({kills, deaths, assists}: FriendGame): string {
  return `${kills}/${deaths}/${assists}`;
}

function namesOf(lines: FriendGame[]): string {
  const names = lines.map(shortName);
  const shown = NAMES_IN_TITLE - 1;
  return listed(
    names.length > NAMES_IN_TITLE
      ? [...names.slice(0, shown), `${names.length - shown} others`]
      : names,
  );
}

/** The body of a burst's newest notification, standing for the others too. */
export function sayBurstBody(body: string, others: number): string {
  return others > 0 ? `${body}\nAnd ${others} more in your inbox.` : body;
}

const KIND_NAMES: Record<NotificationKind, string> = {
  review_ready: 'review ready',
  weekly_report: 'weekly report',
  friend_finished: 'friend finished',
};

export function sayTestNotification(kind: NotificationKind): NotificationText {
  return {
    title: `Test: ${KIND_NAMES[kind]}`,
    body: 'Notifications of this kind reach you here.',
  };
}
