import {ordinal, score, sentences, whole} from '../../format';
import {heroAt} from '../../names';
import type {FindingWords} from '../findingWords';
import {killedYou} from './phrases';

export const deathInFight: FindingWords<'death_in_fight'> = {
  title: 'Died in a costly fight',
  happened: (death, you) =>
    sentences(
      `${killedYou(death, you)} in a fight that went ${score(death.fight)}; yours was your team's ${ordinal(death.fight.alliesDeadBefore + 1)} death.`,
      death.teamDamage > 0 &&
        `You dealt ${death.damage > 0 ? whole(death.damage) : 'none'} of the team's ${whole(death.teamDamage)} damage.`,
    ),
  advice: (
    {fight, killer, outlook, dealtLittle, forTheBase, isRanged},
    you,
  ) => [
    fight.enemiesDeadBefore >= fight.alliesDeadBefore + 2 &&
      'Your team was two kills up when you fell. Once you are that far ahead, step back and check your health and spells before you go for another.',
    dealtLittle &&
      'You died before your damage counted. Wait for their opening spells to go elsewhere, then hit the nearest safe target.',
    forTheBase &&
      'With the base at stake, let them come to your towers, and start only when all five of you are in place.',
    outlook === 'behind' &&
      !forTheBase &&
      'From behind, a straight fight favours them. Fight under your own tower, or only after catching one of them.',
    outlook === 'ahead' &&
      'Your team was ahead before this fight, so a brawl was their best hope. Fight only for a tower or Roshan, with the lanes pushed first.',
    you.support &&
      `${isRanged ? 'Cast your spells from their longest range' : 'Go in to cast your spells'}, then step back out until they are ready again.`,
    fight.alliesDeadBefore > 0 &&
      'When the first teammate falls, decide at once: all in on one target, or all out.',
    fight.alliesDeadBefore === 0 &&
      'You were the first of your team to fall. Keep track of who can reach you, and back off as soon as they turn to you.',
    killer !== null &&
      `Before a fight, decide what you will do when ${heroAt(you, killer)} turns on you, and keep a spell or an item back for it.`,
  ],
};
