import {LANING_ENDS_SEC} from '../../study/lanes';
import {seenDeathAt} from '../../study/recorded';
import {uncastSpellIn} from '../uncastSpell';
import {deathDetector} from './deathDetector';

export const deathSpellUncast = deathDetector({
  kind: 'death_spell_uncast',
  needs: ['fights', 'fightDetails'],
  judge({fight, wholeFight, timeSec}, view) {
    // In lane, a hero is often out of mana.
    const uncast =
      wholeFight && timeSec >= LANING_ENDS_SEC
        ? uncastSpellIn(wholeFight, view, 'died')
        : null;
    const seen = seenDeathAt(view.recorded, timeSec);
    return fight && uncast && (!seen || seen.pressable.includes(uncast.spell))
      ? {fight, ...uncast}
      : null;
  },
});
