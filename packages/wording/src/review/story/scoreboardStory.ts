import {type ScoreboardStory, type Viewpoint} from '@gma/analysis';
import type {Result} from '@gma/contract';
import {counted, sentences, whole} from '../../format';
import {heroAt, roleName} from '../../names';

export function sayScoreboardStory(
  story: ScoreboardStory,
  result: Result | null,
  you: Viewpoint,
): string {
  const {kills, theirKills, teamDeaths, ownDeaths, ownGpm, gpmLead, rival} =
    story;
  return sentences(
    result === 'win'
      ? 'Without a replay, the coach cannot see whether the win was ever in danger.'
      : 'Without a replay, no turning point can be named.',
    `Your team took ${counted(kills, 'kill')} to their ${theirKills}, and earned ${whole(Math.abs(gpmLead))} gold a minute ${gpmLead < 0 ? 'less' : 'more'} than them.`,
    story.lostAheadOnKills &&
      'The kills were there, so look at what your team did with them.',
    teamDeaths > 0 &&
      `You had ${ownDeaths || 'none'} of its ${counted(teamDeaths, 'death')}.`,
    rival &&
      `You earned ${whole(ownGpm)} gold a minute, and their ${roleName(you.position)}, ${heroAt(you, rival.player)}, ${whole(rival.gpm)}.`,
  );
}
