import {listed, sentences} from '../../format';
import {heroList} from '../../names';
import {sayObjectives} from '../../objectives';
import type {FindingWords} from '../findingWords';
import {killedYou} from './phrases';

export const deathBadTrade: FindingWords<'death_bad_trade'> = {
  title: 'A losing trade',
  happened(death, you) {
    const {enemiesLost, gained, alliesLost} = death;
    const returns = [
      enemiesLost.length > 0 && `killed ${heroList(you, enemiesLost)}`,
      gained.length > 0 && `took ${sayObjectives(gained)}`,
    ].filter(deed => deed !== false);
    return sentences(
      `${killedYou(death, you)} in an exchange that favoured them.`,
      `Within 30 s of it your team ${listed(returns)}${alliesLost.length > 0 ? `, and also lost ${heroList(you, alliesLost)}` : ''}.`,
    );
  },
  advice: ({wasTopEarner, gained, enemiesLost, timeSec}) => [
    gained.some(taken => taken.timeSec <= timeSec) &&
      'An objective tells them where your team is. Leave as it falls instead of staying for more.',
    wasTopEarner &&
      'You had earned the most gold on your team, so few things are worth your life. Commit only where you can walk away.',
    enemiesLost.length > 0 &&
      'Before you commit to a kill, count who can arrive in the next ten seconds, and leave as soon as it is done.',
    'When a kill or a building takes longer than you planned, drop it: their help is on the way.',
  ],
};
