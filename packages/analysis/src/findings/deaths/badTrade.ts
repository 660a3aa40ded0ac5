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
      ...new Set(enemiesLost),
      ...(gained.length > 0 ? [named(gained)] : []),
    ];
    return sentences(
      `${killedYou(scene)} within 30 s of your team getting ${listed(returns)}, and the exchange favoured them.`,
      alliesLost.length > 0 && `${listed([...new Set(alliesLost)])} died too.`,
    );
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
