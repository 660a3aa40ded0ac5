import type {Strength} from '@gma/contract';
import {counted, listed, score, sentences, whole} from '../../format';
import {otherSide, sideOf} from '../../match/sides';
import {outcomeFor, scoreFor} from '../../study/fights';
import {shareIn} from '../../study/fightShare';
import {named, takenBetween} from '../../study/objectives';
import {heroOf, type ReplayView} from '../../study/playerView';
import {pointsGained, priceFor, priceOf, type Price} from '../../study/price';
import {PRICE_WINDOW_SEC} from '../../winProbability';
import {isSameMoment} from '../mistakes';

interface GoodMoment {
  kind: string;
  title: string;
  timeSec: number;
  /** Without one, it is priced over 30 s like a mistake. */
  price?: Price;
  text(): string;
}

const MIN_POINTS = 3;
const MAX_MOMENTS = 2;
const FOLLOW_UP_SEC = 60;
const BUYBACK_EFFECT_SEC = 45;
/** The share of the team's damage that marks a real part in a fight. */
const BIG_SHARE = {core: 0.27, support: 0.17};
const BIG_HEAL = 800;

/** The player's best moments, and never one that is listed as a mistake too. */
export function bestMoments(
  view: ReplayView,
  mistakeTimes: readonly number[],
): Strength[] {
  const priced = [
    ...turningBuybacks(view),
    ...wonFights(view),
    ...pickOffs(view),
    ...stolenAegises(view),
  ]
    .filter(({timeSec}) => timeSec < view.replay.judgedUntilSec)
    .map(moment => {
      const price =
        moment.price ?? priceOf(view.replay, view.side, moment.timeSec);
      return {moment, price, wpGain: pointsGained(price)};
    })
    .filter(({wpGain}) => wpGain >= MIN_POINTS)
    .sort((a, b) => b.wpGain - a.wpGain);
  const taken = [...mistakeTimes];
  const best: Strength[] = [];
  for (const {moment, price, wpGain} of priced) {
    const {kind, title, timeSec} = moment;
    if (
      best.length < MAX_MOMENTS &&
      !taken.some(otherSec => isSameMoment(view, otherSec, timeSec))
    ) {
      taken.push(timeSec);
      best.push({
        kind,
        title,
        text: moment.text(),
        moment: {timeSec, ...price, wpGain},
      });
    }
  }
  return best;
}

function followUp(
  {replay, side}: ReplayView,
  fromSec: number,
  toSec: number,
): string | false {
  const taken = takenBetween(
    replay.objectives,
    side,
    fromSec,
    toSec + FOLLOW_UP_SEC,
  );
  return taken.length > 0 && `Your team went on to take ${named(taken)}.`;
}

function wonFights(view: ReplayView): GoodMoment[] {
  return view.replay.fights.flatMap(fight => {
    if (outcomeFor(fight, view.side) !== 'won') {
      return [];
    }
    const {kills, died, damage, healing, teamDamage, dealtMost} = shareIn(
      fight,
      view,
    );
    const bigDamage =
      damage > 0 &&
      damage >= BIG_SHARE[view.support ? 'support' : 'core'] * teamDamage;
    if (!bigDamage && healing < BIG_HEAL && kills < 2) {
      return [];
    }
    const deeds = (): string[] =>
      [
        kills > 0 && `took ${counted(kills, 'kill')}`,
        damage > 0 &&
          `dealt ${whole(damage)} damage${dealtMost ? ' (the most on your team)' : ''}`,
        healing >= BIG_HEAL && `healed ${whole(healing)}`,
        !died && 'survived',
      ].filter(deed => deed !== false);
    return {
      kind: 'won_fight',
      title: dealtMost
        ? 'Led a won fight'
        : healing >= BIG_HEAL
          ? 'Sustained a won fight'
          : 'A big part in a won fight',
      timeSec: fight.firstDeathSec,
      price: priceFor(view.side, fight.chance),
      text: () =>
        sentences(
          `In a fight that went ${score(scoreFor(fight, view.side))}, you ${listed(deeds())}.`,
          followUp(view, fight.firstDeathSec, fight.lastDeathSec),
        ),
    };
  });
}

/** The gain is the team's, so the account names all who fell in its 30 s. */
function killsInWords(view: ReplayView, timeSec: number): string {
  const fallen = (byPlayer: boolean): string =>
    listed(
      view.replay.deaths
        .filter(
          death =>
            (death.killer === view.player) === byPlayer &&
            death.timeSec >= timeSec &&
            death.timeSec <= timeSec + PRICE_WINDOW_SEC,
        )
        .map(death => heroOf(view, death.player)),
    );
  const others = fallen(false);
  return sentences(
    `You killed ${fallen(true)}, and your team lost nobody for it.`,
    others !== '' && `${others} fell too.`,
  );
}

function pickOffs(view: ReplayView): GoodMoment[] {
  const {replay, player, side} = view;
  return replay.deaths
    .filter(
      kill =>
        kill.killer === player &&
        !replay.fights.some(fight => fight.deaths.includes(kill)) &&
        !replay.deaths.some(
          death =>
            sideOf(death.player) === side &&
            Math.abs(death.timeSec - kill.timeSec) <= PRICE_WINDOW_SEC,
        ),
    )
    .map(({timeSec}) => ({
      kind: 'clean_kill',
      title: 'A clean kill',
      timeSec,
      text: () =>
        sentences(
          killsInWords(view, timeSec),
          followUp(view, timeSec, timeSec),
        ),
    }));
}

function turningBuybacks(view: ReplayView): GoodMoment[] {
  const {replay, player, side} = view;
  return replay.timeline.buybacks.flatMap(({player: buyer, timeSec}) => {
    const after =
      buyer === player
        ? replay.deaths.filter(
            death =>
              death.timeSec > timeSec &&
              death.timeSec <= timeSec + BUYBACK_EFFECT_SEC,
          )
        : [];
    const kills = after.filter(
      death => sideOf(death.player) === otherSide(side),
    ).length;
    if (kills < 2 || after.some(death => death.player === player)) {
      return [];
    }
    return {
      kind: 'turning_buyback',
      title: 'A buyback that paid',
      timeSec,
      text: () =>
        `You bought back, stayed alive, and they lost ${kills} heroes in the next ${BUYBACK_EFFECT_SEC} s.`,
    };
  });
}

function stolenAegises({replay, player, side}: ReplayView): GoodMoment[] {
  return replay.timeline.aegises
    .filter(
      aegis =>
        aegis.player === player &&
        replay.timeline.roshanKills.findLast(
          kill => kill.timeSec <= aegis.timeSec,
        )?.side === otherSide(side),
    )
    .map(({timeSec}) => ({
      kind: 'aegis_steal',
      title: 'Stole the Aegis',
      timeSec,
      text: () => 'They killed Roshan, and you took the Aegis from them.',
    }));
}
