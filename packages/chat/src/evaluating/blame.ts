import {at, sideOf, sumBy} from '@gma/analysis';
import {
  momentOf,
  note,
  playersOf,
  section,
  teamOfPlayer,
  type Answer,
  type Asking,
} from './answer';
import {
  bestFirst,
  causesAbout,
  lineOf,
  NOTABLE_IMP,
  performance,
  placeOf,
  scoreLineOf,
  tellingFigures,
} from './players';

/** Points of win chance, over a player's costliest moments. */
const NOTABLE_OWN_POINTS = 15;
export function blame(asking: Asking): Answer | null {
  const {review, view, me, party, want, has, heroes} = asking;
  const team = bestFirst(asking, playersOf('us', me));
  if (has('carried') || (review.result === 'win' && !has('throw', 'mates'))) {
    const answer = performance({
      ...asking,
      rank: has('carried') ? 'best' : 'worst',
    });
    const leads = (figure: 'kills' | 'gpm'): boolean =>
      playersOf(teamOfPlayer(view.player, me), me).every(
        player => at(view.match.players, player)[figure] <= view.line[figure],
      );
    const isTop =
      placeOf(asking, view.player) === 1 ||
      (leads('kills') && leads('gpm')) ||
      ((leads('kills') || leads('gpm')) &&
        lineOf(asking, view.player).imp >= NOTABLE_IMP);
    const gotCarried =
      has('gotCarried') &&
      at(asking.study.imps, view.player) < NOTABLE_IMP &&
      placeOf(asking, view.player) > 3;
    return {
      ...answer,
      truths: {
        ...answer.truths,
        happened: has('gotCarried') ? gotCarried : isTop,
        fault: isTop && !has('lost'),
      },
      facts: [!has('carried') && {kind: 'outcome'}, ...answer.facts],
    };
  }
  if (sideOf(view.player) !== me.side) {
    const answer = performance({...asking, want: 'why'});
    return {
      ...answer,
      facts: [section('mainCause'), ...answer.facts],
      truths: {
        fault:
          placeOf(asking, view.player) === 1 ||
          causesAbout(asking, view.player).some(Boolean),
      },
    };
  }
  const weakest = at(team, team.length - 1);
  const ownPoints = sumBy(review.mistakes, ({ownDelta}) => ownDelta ?? 0);
  const shareOf = (player: number): 'most' | 'part' | 'little' => {
    const {imp} = lineOf(asking, player);
    return player === weakest.player && imp <= -NOTABLE_IMP
      ? 'most'
      : imp <= -NOTABLE_IMP ||
          (player === me.player && ownPoints >= NOTABLE_OWN_POINTS)
        ? 'part'
        : 'little';
  };
  const isOpen = typeof party !== 'number' || want === 'who' || has('or');
  const player =
    want === 'who' && shareOf(weakest.player) === 'most'
      ? weakest.player
      : view.player;
  const share = shareOf(player);
  const isLost = review.result === 'loss';
  const isAtFault =
    isLost &&
    (typeof party === 'number'
      ? [party, ...heroes].some(each => shareOf(each) === 'most')
      : share !== 'most' || !has('mates'));
  return {
    truths: {
      fault: isAtFault,
      happened: isAtFault,
      lost: isAtFault,
      worst: player === weakest.player,
      bad: isAtFault,
    },
    focus: {
      player: isOpen ? weakest.player : player,
      timeSec: momentOf(asking) ?? undefined,
    },
    facts: [
      isLost &&
        party === 'us' &&
        has('mates') &&
        want !== 'who' &&
        note(share === 'most' ? 'notTeam' : 'mostlyTeam'),
      ...(isLost
        ? (heroes.length > 1 ? heroes : [player]).map(
            each =>
              ({kind: 'blame', player: each, share: shareOf(each)}) as const,
          )
        : [{kind: 'outcome'} as const]),
      ...(isOpen
        ? [
            {
              kind: 'ratings',
              scope: 'us',
              worstFirst: true,
              lines: team.toReversed(),
            } as const,
          ]
        : (heroes.length > 1 ? heroes : [player]).map(each =>
            scoreLineOf(asking, each),
          )),
      section('mainCause'),
      ...(player === me.player
        ? [
            !isOpen &&
              (review.mistakes.length > 0
                ? ({kind: 'mistake', index: 0, part: 'happened'} as const)
                : section('habitEvidence')),
          ]
        : tellingFigures(asking, at(asking.study.views, player))),
    ],
  };
}
