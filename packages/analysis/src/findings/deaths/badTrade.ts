import {listed, sentences} from '../../format';
import {isUntraded} from '../../study/deathScenes';
import {named} from '../../study/objectives';
import {deathDetector, killedYou} from './deathDetector';

export const deathBadTrade = deathDetector({
  kind: 'death_bad_trade',
  title: 'A losing trade',
  judge: scene => (scene.fight === null && !isUntraded(scene) ? {} : null),
  happened(scene) {
    const {enemiesLost, gained, alliesLost} = scene;
    const returns = [
      enemiesLost.length > 0 && `killed ${listed(enemiesLost)}`,
      gained.length > 0 && `took ${named(gained)}`,
    ].filter(deed => deed !== false);
    return sentences(
      `${killedYou(scene)} in an exchange that favoured them.`,
      `Within 30 s of it your team ${listed(returns)}${alliesLost.length > 0 ? `, and also lost ${listed(alliesLost)}` : ''}.`,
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
});
