import {
  decidingSpellsOf,
  DISABLES,
  spellDoesAny,
  spellEffectsOf,
  spellMechanicsOf,
} from '../../heroes';
import {otherSide, sideOf} from '../../match/sides';
import {at} from '../../numbers';
import {
  outcomeFor,
  scoreFor,
  type KillScore,
  type StudiedFight,
} from '../../study/fights';
import {shareIn} from '../../study/fightShare';
import {takenBetween, type Objective} from '../../study/objectives';
import {type ReplayView} from '../../study/playerView';
import {pointsGained, priceFor, priceOf, type Price} from '../../study/price';
import {PRICE_WINDOW_SEC} from '../../winProbability';
import {isSameMoment} from '../mistakes';

/** A good play. Heroes are player indexes; `taken` is what the team took after it. */
export type GoodPlay = {timeSec: number} & (
  | {
      kind: 'won_fight';
      score: KillScore;
      /** Killed by the player. */
      victims: number[];
      /** The hero's most decisive spell of those that were cast in it. */
      spell: string | null;
      damage: number;
      dealtMost: boolean;
      /** 0 unless it was enough to matter. */
      healing: number;
      taken: Objective[];
    }
  | {
      kind: 'clean_kill';
      victims: number[];
      /** Killed by teammates in the same 30 s, whose gain it shares. */
      otherVictims: number[];
      taken: Objective[];
    }
  | {kind: 'turning_buyback'; kills: number; withinSec: number}
  | {kind: 'aegis_steal'}
);

export interface MomentStrength extends Price {
  kind: 'moment';
  play: GoodPlay;
  /** Percentage points of win chance. */
  wpGain: number;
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
): MomentStrength[] {
  const bestFirst = [
    ...turningBuybacks(view),
    ...wonFights(view),
    ...cleanKills(view),
    ...stolenAegises(view),
  ]
    .filter(
      ({play, wpGain}) =>
        play.timeSec < view.replay.judgedUntilSec && wpGain >= MIN_POINTS,
    )
    .sort((a, b) => b.wpGain - a.wpGain);
  const listedTimes = [...mistakeTimes];
  const best: MomentStrength[] = [];
  for (const moment of bestFirst) {
    const {timeSec} = moment.play;
    if (
      best.length < MAX_MOMENTS &&
      !listedTimes.some(otherSec => isSameMoment(view, otherSec, timeSec))
    ) {
      listedTimes.push(timeSec);
      best.push(moment);
    }
  }
  return best;
}

/** Unless a price is given, a play is priced over 30 s, as a mistake is. */
function priced(
  {replay, side}: ReplayView,
  play: GoodPlay,
  price = priceOf(replay, side, play.timeSec),
): MomentStrength {
  return {kind: 'moment', play, wpGain: pointsGained(price), ...price};
}

function followUp(
  {replay, side}: ReplayView,
  fromSec: number,
  toSec: number,
): Objective[] {
  return takenBetween(replay.objectives, side, fromSec, toSec + FOLLOW_UP_SEC);
}

function wonFights(view: ReplayView): MomentStrength[] {
  return view.replay.fights.flatMap(fight => {
    if (outcomeFor(fight, view.side) !== 'won') {
      return [];
    }
    const {kills, damage, healing, teamDamage, dealtMost} = shareIn(
      fight,
      view,
    );
    const bigDamage =
      damage > 0 &&
      damage >= BIG_SHARE[view.support ? 'support' : 'core'] * teamDamage;
    const spell = decidingSpellIn(fight, view);
    // An ultimate that holds or saves heroes wins fights without any damage to show for it.
    const heldOrSaved =
      spell !== null &&
      spellMechanicsOf(spell)?.isUltimate &&
      spellDoesAny(spell, [...DISABLES, 'save']);
    if (!bigDamage && !heldOrSaved && healing < BIG_HEAL && kills < 2) {
      return [];
    }
    return priced(
      view,
      {
        kind: 'won_fight',
        timeSec: fight.firstDeathSec,
        score: scoreFor(fight, view.side),
        victims: [
          ...new Set(
            fight.deaths
              .filter(({killer}) => killer === view.player)
              .map(({player}) => player),
          ),
        ],
        spell,
        damage,
        dealtMost,
        healing: healing >= BIG_HEAL ? healing : 0,
        taken: followUp(view, fight.firstDeathSec, fight.lastDeathSec),
      },
      priceFor(view.side, fight.chance),
    );
  });
}

function decidingSpellIn(
  {parts}: StudiedFight,
  {facts, player}: ReplayView,
): string | null {
  const cast = parts?.[player]?.spellsCast ?? {};
  return (
    decidingSpellsOf(at(facts.contexts, player).heroId, 'fight')?.find(
      spell =>
        cast[spell] &&
        spellEffectsOf(spell).some(effect => effect !== 'mobility'),
    ) ?? null
  );
}

function cleanKills(view: ReplayView): MomentStrength[] {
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
    .map(({timeSec}) => {
      const victims = (byPlayer: boolean): number[] =>
        replay.deaths
          .filter(
            death =>
              (death.killer === player) === byPlayer &&
              death.timeSec >= timeSec &&
              death.timeSec <= timeSec + PRICE_WINDOW_SEC,
          )
          .map(death => death.player);
      return priced(view, {
        kind: 'clean_kill',
        timeSec,
        victims: victims(true),
        otherVictims: victims(false),
        taken: followUp(view, timeSec, timeSec),
      });
    });
}

function turningBuybacks(view: ReplayView): MomentStrength[] {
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
    return priced(view, {
      kind: 'turning_buyback',
      timeSec,
      kills,
      withinSec: BUYBACK_EFFECT_SEC,
    });
  });
}

function stolenAegises(view: ReplayView): MomentStrength[] {
  const {replay, player, side} = view;
  return replay.timeline.aegises
    .filter(
      aegis =>
        aegis.player === player &&
        replay.timeline.roshanKills.findLast(
          kill => kill.timeSec <= aegis.timeSec,
        )?.side === otherSide(side),
    )
    .map(({timeSec}) => priced(view, {kind: 'aegis_steal', timeSec}));
}
