import {heroById} from '../../game/heroes';
import {wasForTheBase} from '../../study/deathScenes';
import {shareIn} from '../../study/fightShare';
import {deathDetector} from './deathDetector';

/** Under this share of the team's damage, a carry or mid died before it mattered. */
const SMALL_SHARE = 0.15;

export const deathInFight = deathDetector({
  kind: 'death_in_fight',
  judge(scene, view) {
    const {fight, wholeFight} = scene;
    if (!fight || !wholeFight) {
      return null;
    }
    const {damage, teamDamage} = shareIn(wholeFight, view);
    return {
      fight,
      damage,
      teamDamage,
      dealtLittle: view.position <= 2 && damage < SMALL_SHARE * teamDamage,
      forTheBase: wasForTheBase(scene),
      isRanged: heroById(view.line.heroId)?.isMelee === false,
    };
  },
});
