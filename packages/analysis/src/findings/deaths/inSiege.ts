import {sentences} from '../../format';
import {company, deathDetector, killedYou} from './deathDetector';

export const deathInSiege = deathDetector({
  kind: 'death_in_siege',
  title: 'Died as they broke the base',
  judge: ({underSiege, fight}) => (underSiege && fight === null ? {} : null),
  happened: scene =>
    sentences(
      `${killedYou(scene)} while they were taking buildings in your base.`,
      company(scene),
    ),
  advice: () => [
    'Defend from behind your buildings, and step up only with the whole team. If you cannot hold one, let it go and stay alive for the next.',
    'In a siege, clear their creeps from range and wait for one of them to come too far.',
  ],
});
