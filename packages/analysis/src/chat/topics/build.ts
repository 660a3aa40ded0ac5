import {
  buildChecksOf,
  heroBuildsOf,
  itemName,
  ownsOrUpgraded,
  sayBuild,
  shownPurchases,
} from '../../builds';
import {keptPurchasesOf} from '../../builds/purchases';
import {maxedFirst} from '../../builds/skillOrder';
import {usualBuildOf} from '../../builds/timingChecks';
import {clock, listed, sentences, whole} from '../../format';
import {abilityById} from '../../game/abilities';
import {itemById} from '../../game/items';
import {decline, entryAt, isMe, who, Who, type Topic} from '../topic';
import {everOwned, itemStory} from './items';

const USUAL_ITEMS_NAMED = 3;

export const skills: Topic = {
  name: 'skills',
  fits: ({has}) => has('skills'),
  answer(asking) {
    const {
      view: {line, player},
      study,
      wording,
    } = asking;
    const talents = line.skills
      .map(abilityById)
      .filter(skill => skill.isTalent && skill.name !== 'Attributes');
    if (wording.includes('talent') && line.skills.length > 0) {
      return talents.length > 0
        ? `${Who(asking, player)} took these talents: ${talents.map(talent => talent.name).join('; ')}. I have no benchmark to judge them by.`
        : `The match lists no talent for ${who(asking, player)}.`;
    }
    const check = buildChecksOf(study, player).find(
      ({kind}) => kind === 'skillOrder',
    );
    const maxed = maxedFirst(line);
    if (check && isMe(asking)) {
      return sayBuild(check);
    }
    return maxed
      ? `${Who(asking, player)} maxed ${maxed} first.`
      : decline('This match shows too little of the skill order to judge it.');
  },
};

export const build: Topic = {
  name: 'build',
  fits: ({has}) => has('build', 'buy') && !has('wards', 'sentries'),
  answer(asking) {
    const {
      view: {match, player, line, position},
      review,
      place,
      study,
      wording,
    } = asking;
    const kept = keptPurchasesOf(match, player);
    if (
      place !== null &&
      kept.length > 0 &&
      !/final (item|build|inventory)/.test(wording)
    ) {
      return entryAt(kept, place, 'big item', own => ({
        text: itemStory(asking, player, own.item),
      }));
    }
    const final = shownPurchases({...match, timeline: null}, player).flatMap(
      ({itemId}) => itemById(itemId)?.name ?? [],
    );
    const isFinal = kept.length === 0 || place === -1 || asking.has('end');
    const owned = everOwned(match, player);
    const lacking =
      (usualBuildOf(study, player) ? heroBuildsOf(line.heroId) : [])
        .find(usual => usual.position === position)
        ?.items.filter(({key}) => !ownsOrUpgraded(owned, key))
        .sort((a, b) => b.share - a.share)
        .slice(0, USUAL_ITEMS_NAMED) ?? [];
    const wantsAdvice =
      /\b(should|shouldve|better|instead|miss|need|else|wrong)\b/.test(wording);
    return sentences(
      isFinal
        ? `${Who(asking, player)} finished with ${listed(final) || 'no items'}.`
        : `${Who(asking, player)} built ${listed(kept.map(own => `${itemName(own.item)} (${clock(own.boughtSec)})`))}.`,
      isMe(asking) &&
        review.buildChecks
          .filter(
            ({kind}) =>
              !['skillOrder', 'itemsBought', 'finalItems'].includes(kind),
          )
          .map(check => check.text)
          .join(' '),
      isMe(asking) &&
        wantsAdvice &&
        lacking.length > 0 &&
        `Common on this hero and not in your build: ${listed(lacking.map(({key, share}) => `${itemName(key)} (${whole(100 * share)}% of games)`))}.`,
    );
  },
};
