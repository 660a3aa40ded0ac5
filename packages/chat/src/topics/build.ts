import {
  abilityById,
  firstMaxedSkillOf,
  heroBuildsOf,
  itemById,
  itemName,
  keptPurchasesOf,
  ownsOrUpgraded,
  purchaseLogOf,
  shownPurchases,
  skillCheck,
  skillName,
  teamOf,
  usualBuildOf,
} from '@gma/analysis';
import {clock, listed, percent, sayBuild, sentences} from '@gma/wording';
import {
  decline,
  entryAt,
  isMe,
  teamAsked,
  who,
  Who,
  type Asking,
  type Topic,
} from '../topic';
import {itemStory} from './items';
import {everOwned} from './purchases';

const USUAL_ITEMS_NAMED = 3;
const OPENING_POINTS = 3;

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
    const opening = line.skills
      .slice(0, OPENING_POINTS)
      .map(id => skillName(abilityById(id).key));
    if (
      /\b(first|start|level 1|lvl 1)\b/.test(wording) &&
      !wording.includes('max') &&
      opening[0]
    ) {
      return {
        place: 1,
        text: `${Who(asking, player)} put the first points into ${opening.filter(Boolean).join(', then ')}.`,
      };
    }
    const check = skillCheck(study, player);
    const maxed = firstMaxedSkillOf(line);
    if (check && isMe(asking)) {
      return sayBuild(check);
    }
    return maxed
      ? `${Who(asking, player)} maxed ${skillName(maxed)} first.`
      : decline('This match shows too little of the skill order to judge it.');
  },
};

export const startingItems: Topic = {
  name: 'startingItems',
  fits: ({has}) => has('startingItems'),
  answer(asking) {
    const {match, player} = asking.view;
    const names = purchaseLogOf(match, player)
      .filter(({timeSec}) => timeSec < 0)
      .map(({item}) => itemName(item));
    return names.length > 0
      ? `Before the horn ${who(asking, player)} bought ${listed([...new Set(names)])}. I have no benchmark to judge that by.`
      : decline('This match does not show the starting items.');
  },
};

function finalBuild(asking: Asking, player: number): string {
  const names = shownPurchases(
    {...asking.study.match, timeline: null},
    player,
  ).flatMap(({itemId}) => itemById(itemId)?.name ?? []);
  return `${Who(asking, player)} finished with ${listed(names) || 'no items'}.`;
}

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
    const team = teamAsked(asking);
    if (team) {
      return sentences(...teamOf(team).map(each => finalBuild(asking, each)));
    }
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
        ? finalBuild(asking, player)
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
        `Common on this hero and not in your build: ${listed(lacking.map(({key, share}) => `${itemName(key)} (${percent(share)} of games)`))}.`,
    );
  },
};
