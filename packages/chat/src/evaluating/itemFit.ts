import {
  caseFor,
  heroKnowledgeOf,
  missingAnswerOf,
  STRONG_CASE,
  usualBuildOf,
  usualItemOf,
  type PlayerView,
} from '@gma/analysis';
import {heroIdOf, playersOf, type Asking, type Facts} from './answer';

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
): {fit: number; isRight: boolean; facts: Facts} {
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
  const isRight =
    missingAnswerOf(asking.study, view.player)?.item === key ||
    (share ?? 0) >= STAPLE ||
    (weight >= STRONG_CASE && (share ?? FAIR) >= FAIR) ||
    (share === null && known !== undefined);
  return {
    fit:
      ((share ?? FAIR) >= FAIR ? weight : 0) + (share ?? 0) + Number(isRight),
    isRight,
    facts: [
      'item' in found && view === asking.me
        ? {kind: 'itemCase', itemCase: found}
        : view === asking.me &&
          (known ?? (!isRight && {kind: 'noCase', item: key, enemy: null})),
      share !== null && {
        kind: 'itemShare',
        item: key,
        share,
        heroId: view.line.heroId,
      },
    ],
  };
}
