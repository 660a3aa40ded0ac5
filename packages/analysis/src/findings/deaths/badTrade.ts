import {listed} from '../../format';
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
      enemiesLost.length > 0 && `killed ${listed([...new Set(enemiesLost)])}`,
      gained.length > 0 && `took ${named(gained)}`,
    ].filter(deed => deed !== false);
    return `${killedYou(scene)} in an exchange that favoured them: your team ${listed(returns)}, and lost ${listed(['you', ...new Set(alliesLost)])}.`;
  },
  advice: ({wasTopEarner, gained}) => [
    gained.length > 0 &&
      'An objective tells them where your team is. Leave as it falls instead of staying for more.',
    wasTopEarner &&
      'As the richest hero on your team, you lose any one-for-one trade. Go for a kill only if you can walk away from it.',
    'Before you commit to a kill, count who can arrive in the next ten seconds, and leave as soon as it is done.',
    'When a kill takes longer than you planned, drop it: their help is on the way.',
  ],
});
