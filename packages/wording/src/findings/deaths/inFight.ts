import {sentences, whole} from '../../format';
import {survivingFight} from '../advice/survival';
import type {FindingWords} from '../findingWords';
import {killedYou, inFight} from './phrases';

export const deathInFight: FindingWords<'death_in_fight'> = {
  title: 'Died in a costly fight',
  happened: (death, you, matchup) =>
    sentences(
      `${killedYou(death, you)} ${inFight(death.fight, matchup)}.`,
      matchup?.castNothing
        ? 'You cast nothing in it.'
        : death.dealtLittle &&
            `You dealt ${death.damage > 0 ? whole(death.damage) : 'none'} of your team's ${whole(death.teamDamage)} damage.`,
    ),
  advice: (
    {fight, outlook, dealtLittle, forTheBase, isRanged},
    you,
    matchup,
  ) => [
    ...survivingFight(matchup, you),
    fight.enemiesDeadBefore >= fight.alliesDeadBefore + 2 &&
      'Two kills up, step back and check your health and spells before you go for another.',
    dealtLittle &&
      'Wait for their opening spells to go elsewhere, then hit the nearest safe target.',
    forTheBase &&
      'With the base at stake, let them come to your towers, and start only with all five in place.',
    outlook === 'behind' &&
      !forTheBase &&
      'From behind, fight only under your own tower, or after catching one of them.',
    outlook === 'ahead' &&
      'From ahead, a brawl is their best hope: fight only for a tower or Roshan.',
    you.support &&
      `${isRanged ? 'Cast your spells from their longest range' : 'Go in to cast your spells'}, then step back until they are ready again.`,
    fight.alliesDeadBefore > 0 &&
      'When the first teammate falls, decide at once: all in on one target, or all out.',
    'Keep track of who can reach you, and back off as soon as they turn to you.',
  ],
};
