import {
  chanceFor,
  deathFactsOf,
  findingsOf,
  LANING_ENDS_SEC,
  mapAreaOf,
  matchupOf,
  ownCostOf,
  PRICE_WINDOW_SEC,
  priceOf,
  type DeathScene,
  type Finding,
  type ReplayView,
} from '@gma/analysis';
import type {ChatFact} from '@gma/wording';
import {
  heroLines,
  momentOf,
  note,
  wantsReasons,
  type Answer,
  type Asking,
  type Facts,
} from './answer';

type Part = 'all' | 'advice' | 'tip';

/** Points of win chance: a death that cost the player less was the team's. */
const OWN_FAULT_POINTS = 2;

export function findingOf(
  finding: Finding,
  view: ReplayView,
  part: Part,
): ChatFact {
  return {kind: 'finding', finding, matchup: matchupOf(finding, view), part};
}

export function adviceOn(
  view: ReplayView,
  {timeSec}: {timeSec: number},
  part: Part,
): Facts {
  const finding = findingsOf(view).find(each => each.timeSec === timeSec);
  return [finding && findingOf(finding, view, part)];
}

export function sparedOf(
  {me}: Asking,
  {replay, player}: ReplayView,
  timeSec: number,
): ChatFact & {kind: 'spared'} {
  const untilSec = timeSec + PRICE_WINDOW_SEC;
  return {
    kind: 'spared',
    player,
    timeSec,
    spared: chanceFor(
      me.side,
      replay.chance.sparing(player, timeSec - 1, untilSec),
    ),
    played: priceOf(replay, me.side, timeSec).wpAfter,
  };
}

export function oneDeath(
  asking: Asking,
  view: ReplayView,
  scene: DeathScene,
): Answer {
  const {me, isMine, want, claim, has} = asking;
  const {timeSec, wholeFight, paidOff, killer} = scene;
  const [place, another] = wholeFight?.parts?.[view.player]?.deathPlaces ?? [];
  const death: ChatFact = {
    kind: 'death',
    player: view.player,
    death: deathFactsOf(scene),
    area: place && !another ? mapAreaOf(place, view.match.patch) : null,
  };
  const focus = {
    timeSec,
    player: isMine ? (killer ?? undefined) : view.player,
    place: view.scenes.indexOf(scene) + 1,
  };
  if (want === 'whatIf') {
    const spared = sparedOf(asking, view, timeSec);
    return {
      focus,
      truths: {won: spared.spared >= 0.5, lost: spared.spared < 0.5},
      facts: [
        momentOf(asking) === null &&
          asking.place === null &&
          view.scenes.length > 1 &&
          note('costliestDeath'),
        spared,
        death,
      ],
    };
  }
  const finding = findingsOf(view).find(each => each.timeSec === timeSec);
  const own = finding && isMine ? ownCostOf(finding, view) : null;
  const {wpBefore, wpAfter} = priceOf(view.replay, me.side, timeSec);
  const isAtFault = !paidOff && (own ?? OWN_FAULT_POINTS) >= OWN_FAULT_POINTS;
  const setting = scene.fight
    ? 'fight'
    : timeSec <= LANING_ENDS_SEC
      ? 'lane'
      : 'safety';
  const isJudged =
    isMine &&
    (wantsReasons(asking) || claim !== null || has('happen', 'worst'));
  const advice = isJudged
    ? adviceOn(view, scene, want === 'advice' ? 'advice' : 'tip')
    : [];
  return {
    focus,
    truths: {
      happened: true,
      good: paidOff,
      bad: !paidOff,
      fault: isAtFault,
      possible: (!paidOff && finding !== undefined) || undefined,
      shouldNot: !paidOff,
    },
    facts: [
      death,
      want === 'where' && !place && note('placeUnknown'),
      {
        kind: 'cost',
        before: wpBefore,
        after: wpAfter,
        own: own !== null && own >= 1 && wpAfter < wpBefore ? own : null,
      },
      isJudged && paidOff && note('deathPaidOff'),
      ...advice,
      isJudged &&
        !advice[0] &&
        wantsReasons(asking) &&
        killer !== null &&
        heroLines(asking, killer, ['against', setting]),
      isJudged &&
        want === 'advice' &&
        heroLines(asking, me.player, ['playing', setting]),
    ],
  };
}
