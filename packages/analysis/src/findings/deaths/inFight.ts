import {ordinal, score, sentences, whole} from '../../format';
import {heroById} from '../../game/heroes';
import {wasForTheBase} from '../../study/deathScenes';
import {shareIn} from '../../study/fightShare';
import {deathDetector, killedYou} from './deathDetector';

/** Under this share of the team's damage, a carry or mid died before it mattered. */
const SMALL_SHARE = 0.15;
const BEHIND = 0.35;
const AHEAD = 0.65;

export const deathInFight = deathDetector({
  kind: 'death_in_fight',
  title: 'Died in a costly fight',
  judge: ({fight}, view) =>
    fight
      ? {
          fight,
          share: shareIn(fight.source, view),
          isRanged: heroById(view.line.heroId)?.isMelee === false,
        }
      : null,
  happened: (scene, {fight, share}) =>
    sentences(
      `${killedYou(scene)} in a fight that went ${score(fight)}; yours was your team's ${ordinal(fight.alliesDeadBefore + 1)} death.`,
      share.teamDamage > 0 &&
        `You dealt ${share.damage > 0 ? whole(share.damage) : 'none'} of the team's ${whole(share.teamDamage)} damage.`,
    ),
  advice: (scene, {position, support}, {fight, share, isRanged}) => [
    fight.enemiesDeadBefore >= fight.alliesDeadBefore + 2 &&
      'Your team was two kills up when you fell. Once you are that far ahead, step back and check your health and spells before you go for another.',
    position <= 2 &&
      share.damage < SMALL_SHARE * share.teamDamage &&
      'You died before your damage counted. Wait for their opening spells to go elsewhere, then hit the nearest safe target.',
    wasForTheBase(scene) &&
      'With the base at stake, let them come to your towers, and start only when all five of you are in place.',
    scene.chanceBefore < BEHIND &&
      !wasForTheBase(scene) &&
      'From behind, a straight fight favours them. Fight under your own tower, or only after catching one of them.',
    scene.chanceBefore > AHEAD &&
      'Your team was ahead before this fight, so a brawl was their best hope. Fight only for a tower or Roshan, with the lanes pushed first.',
    support &&
      `${isRanged ? 'Cast your spells from their longest range' : 'Go in to cast your spells'}, then step back out until they are ready again.`,
    fight.alliesDeadBefore > 0 &&
      'When the first teammate falls, decide at once: all in on one target, or all out.',
    fight.alliesDeadBefore === 0 &&
      'You were the first of your team to fall. Keep track of who can reach you, and back off as soon as they turn to you.',
    scene.killer !== null &&
      `Before a fight, decide what you will do when ${scene.killer} turns on you, and keep a spell or an item back for it.`,
  ],
});
