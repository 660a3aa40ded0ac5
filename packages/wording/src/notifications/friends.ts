import {
  at,
  heroName,
  type Highlight,
  type ScoreboardFigure,
} from '@gma/analysis';
import type {Result} from '@gma/contract';
import {listed, sentences, whole} from '../format';
import type {NotificationText} from './text';

const NAMES_IN_TITLE = 3;
/** Keeps the result in view on a lock screen, and ten names within a push's 4 KB. */
const NAME_LENGTH = 20;
/** A party of five has a highlight each. Ten would not fit in a push. */
const MOST_HIGHLIGHTS = 5;
const VERB = {win: 'won', loss: 'lost'};

const BEST: Record<ScoreboardFigure, string> = {
  kills: 'Most kills',
  assists: 'Most assists',
  lastHits: 'Most last hits',
  gpm: 'Highest GPM',
  heroDamage: 'Most hero damage',
  towerDamage: 'Most tower damage',
  healing: 'Most healing',
};

export interface FriendGame {
  name: string;
  hero: number;
  result: Result;
  kills: number;
  deaths: number;
  assists: number;
  highlight: Highlight | null;
}

/** For all the friends in one match. */
export function sayFriendsFinished(friends: FriendGame[]): NotificationText {
  const first = at(friends, 0);
  if (friends.length === 1) {
    return {
      title: `${shortName(first)} ${VERB[first.result]} as ${heroName(first.hero)}`,
      body: first.highlight
        ? `${sayHighlight(first.highlight)} KDA ${kda(first)}.`
        : `KDA ${kda(first)}. See the scoreboard and their build.`,
    };
  }
  const [winners = '', losers = ''] = (['win', 'loss'] as const).map(result =>
    namesOf(friends.filter(friend => friend.result === result)),
  );
  const lines = friends.map(friend =>
    sentences(
      `${shortName(friend)}: ${heroName(friend.hero)}, ${kda(friend)}.`,
      friends.length <= MOST_HIGHLIGHTS &&
        friend.highlight &&
        sayHighlight(friend.highlight),
    ),
  );
  return {
    title:
      winners && losers
        ? `${winners} beat ${losers}`
        : `${winners || losers} ${VERB[first.result]} together`,
    body: lines.join('\n'),
  };
}

function sayHighlight(highlight: Highlight): string {
  switch (highlight.kind) {
    case 'winStreak':
      return `${highlight.games} wins in a row.`;
    case 'endedLosingStreak':
      return `First win after ${highlight.games} losses.`;
    case 'deathless':
      return `No deaths in ${Math.floor(highlight.durationSec / 60)} minutes.`;
    case 'killParticipation':
      return highlight.takedowns === highlight.teamKills
        ? `Part of all the team's ${highlight.teamKills} kills.`
        : `Part of ${highlight.takedowns} of the team's ${highlight.teamKills} kills.`;
    case 'bestInGame':
    case 'bestOnTeam': {
      const {kind, figure, value} = highlight;
      const best = `${BEST[figure]} ${kind === 'bestInGame' ? 'in the game' : 'on the team'}`;
      // The KDA beside it has these two.
      return figure === 'kills' || figure === 'assists'
        ? `${best}.`
        : `${best}: ${whole(value)}.`;
    }
  }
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

function namesOf(friends: FriendGame[]): string {
  const names = friends.map(shortName);
  const shown = NAMES_IN_TITLE - 1;
  return listed(
    names.length > NAMES_IN_TITLE
      ? [...names.slice(0, shown), `${names.length - shown} others`]
      : names,
  );
}
