import {ordinal, score, sentences, whole} from '../../format';
import {shareIn} from '../../study/fightShare';
import {deathDetector, killedYou} from './deathDetector';

/** Under this share of the team's damage, a core died before it mattered. */
const SMALL_SHARE = 0.15;

export const deathInFight = deathDetector({
  kind: 'death_in_fight',
  title: 'Died in a costly fight',
  judge: ({fight}, view) =>
    fight ? {fight, share: shareIn(fight.source, view)} : null,
  happened: (scene, {fight, share}) =>
    sentences(
      `${killedYou(scene)} in a fight that went ${score(fight)}; yours was your team's ${ordinal(fight.alliesDeadBefore + 1)} death.`,
      share.teamDamage > 0 &&
        `You dealt ${whole(share.damage)} of the team's ${whole(share.teamDamage)} damage.`,
    ),
  advice: ({chanceBefore, killer}, {support}, {fight, share}) => [
    fight.enemiesDeadBefore >= fight.alliesDeadBefore + 2 &&
      'Your team was two kills up when you fell. Once you are that far ahead, step back and check your health and spells before you go for another.',
    !support &&
      share.damage < SMALL_SHARE * share.teamDamage &&
      'You died before your damage counted. Wait for their opening spells to go elsewhere, then hit the nearest safe target.',
    chanceBefore < 0.35 &&
      'From behind, a straight fight favours them. Fight under your own tower, or only after catching one of them.',
    chanceBefore > 0.65 &&
      'You were ahead, so an even brawl was their best hope. Fight for a tower or Roshan, with the lanes pushed first.',
    support &&
      'Cast from your longest range, then step back out until your spells are ready again.',
    fight.alliesDeadBefore > 0 &&
      'When the first teammate falls, decide at once: all in on one target, or all out.',
    fight.alliesDeadBefore === 0 &&
      'You were the first of your team to fall. Keep track of who can reach you, and back off as soon as they turn to you.',
    killer !== null &&
      `Keep one defensive spell or item for ${killer} instead of spending everything at the start.`,
  ],
});
