import {
  caseFor,
  heroBuildsOf,
  heroKnowledgeOf,
  itemByKey,
  missingAnswerOf,
  STRONG_CASE,
  usualBuildOf,
  usualItemOf,
  type PlayerView,
} from '@gma/analysis';
import {heroIdOf, note, playersOf, type Asking, type Facts} from './answer';
import {BIG_ITEM_COST} from './purchases';

/** Of a hero's games in one position: the share that makes an item a staple, and the least that makes it a fair choice. */
const STAPLE = 0.5;
export const FAIR = 0.1;

export function shareOf(
  {study}: Asking,
  {player, match}: PlayerView,
  key: string,
): number | null {
  const usual = usualBuildOf(study, player);
  return usual ? (usualItemOf(usual, key, match.patch)?.share ?? 0) : null;
}

/** How well an item suits the player's game: what it answers, and how often the hero buys it. */
export function fitOf(
  asking: Asking,
  view: PlayerView,
  key: string,
): {fit: number; isRight: boolean; caseWeight: number; facts: Facts} {
  const {weight = 0, ...found} =
    caseFor(asking.study, view.player, key, null) ?? {};
  const share = shareOf(asking, view, key);
  // The review's case is stricter, so a hero's known answer may have none.
  const [known] = playersOf('them', asking.me).flatMap(player => {
    const heroId = heroIdOf(asking, player);
    const {core = [], support = []} = heroKnowledgeOf(heroId)?.answers ?? {};
    const answer = [...core, ...support].find(({item}) => item === key);
    return answer
      ? {kind: 'itemAnswer' as const, answer, heroId, owned: false}
      : [];
  });
  // With no figures for this patch or position, the hero's usual items can vouch for an item, but not against it.
  const {heroId} = view.line;
  const builds = heroBuildsOf(heroId);
  const usual = [
    ...new Set([
      ...(heroKnowledgeOf(heroId)?.keyItems ?? []),
      ...(builds[0]?.items
        .filter(each => each.share >= STAPLE)
        .map(each => each.key) ?? []),
    ]),
  ];
  const isRight =
    missingAnswerOf(asking.study, view.player)?.item === key ||
    (share ?? 0) >= STAPLE ||
    (weight >= STRONG_CASE && (share ?? FAIR) >= FAIR) ||
    (share === null && (known !== undefined || usual.includes(key)));
  return {
    fit:
      ((share ?? FAIR) >= FAIR ? weight : 0) + (share ?? 0) + Number(isRight),
    isRight,
    caseWeight: weight,
    facts: [
      'item' in found && view === asking.me
        ? {kind: 'itemCase', itemCase: found}
        : view === asking.me &&
          (known ?? (!isRight && {kind: 'noCase', item: key, enemy: null})),
      share === null &&
        !isRight &&
        (itemByKey(key)?.cost ?? 0) > BIG_ITEM_COST &&
        builds.length > 0 &&
        builds.every(({items}) => items.every(each => each.key !== key)) &&
        note('offBuild'),
      share === null
        ? usual.length > 0 && {kind: 'usualBuild', heroId, items: usual}
        : {kind: 'itemShare', item: key, share, heroId},
    ],
  };
}
