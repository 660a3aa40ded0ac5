import type {Queue} from '@gma/contract';
import {sampleIndexAt} from '../match/samples';
import {at} from '../numbers';
import {curveAt, knotPosition, normalMinute, usualGold, usualXp} from './clock';
import {signOf, type ModelInput} from './modelInput';
import {
  deadTimesOf,
  LONGEST_PAYOUT_SEC,
  LONGEST_RESPAWN_SEC,
  paidBetween,
  payoutsOf,
  type DeadTime,
  type Cause,
  type Payout,
} from './events';
import {LEAD, LEAD_NAMES} from './leads';
import {leadChangesOf, type LeadChange} from './leadChanges';
import {purchasesByMinute, type MinutePurchases} from './purchases';
import {NO_SAMPLE, samplesOf, type Sample} from './samples';

/** What each cause pays, as a curve over the knots. */
export type Bounties = Record<'gold' | 'xp', Record<Cause, number[]>>;

/** A hero counts as less and less dead over this last part of the longest respawn. */
const RETURN_SHARE = 1 / 8;
/** An earlier bounty is weighed as at this minute: measured against the starting gold, first blood would cost twice what results show. */
const FIRST_BOUNTY_MINUTE = 2;

/** A player whose deaths and buybacks are left out from this second on. */
export interface Spared {
  player: number;
  fromSec: number;
}

function isSpared(
  spared: Spared | null,
  player: number | null,
  timeSec: number,
): boolean {
  return (
    spared !== null && spared.player === player && timeSec >= spared.fromSec
  );
}

/** The state of a match at one second, for fitting and for use alike. Each `moveTo` overwrites it. */
export class GameState {
  minute = 0;
  /** The sample that it rests on; -1 before the first. */
  sample = -1;
  readonly leads = new Float64Array(LEAD_NAMES.length);
  /** Each hero's estimated total, where 1 is usual for the minute. */
  readonly gold = new Float64Array(10);
  readonly xp = new Float64Array(10);
  readonly purchases: MinutePurchases[];

  /** Each hero's respawn time left, where 1 is the longest. */
  private readonly respawn = new Float64Array(10);
  private readonly samples: Sample[];
  private readonly deadTimes: DeadTime[];
  private readonly deathTimes: number[];
  private readonly payouts: {payout: Payout; gold: number; xp: number}[];
  private readonly payoutTimes: number[];
  private readonly leadChanges: LeadChange[];

  constructor(
    private readonly input: ModelInput,
    private readonly queue: Queue,
    bounties: Bounties,
  ) {
    this.purchases = purchasesByMinute(input);
    this.samples = samplesOf(input, queue, this.purchases);
    this.leadChanges = leadChangesOf(input, queue);
    this.deadTimes = deadTimesOf(input, queue);
    this.deathTimes = this.deadTimes.map(({timeSec}) => timeSec);
    this.payouts = payoutsOf(input, this.deadTimes).map(payout => {
      const position = knotPosition(normalMinute(payout.timeSec, queue));
      return {
        payout,
        gold: curveAt(bounties.gold[payout.cause], position),
        xp: curveAt(bounties.xp[payout.cause], position),
      };
    });
    this.payoutTimes = this.payouts.map(({payout}) => payout.timeSec);
  }

  /** Uses the last sample taken by `sampledBySec`, and every event up to `timeSec`. */
  moveTo(
    timeSec: number,
    sampledBySec: number,
    spared: Spared | null = null,
  ): void {
    this.minute = normalMinute(timeSec, this.queue);
    this.sample = sampleIndexAt(this.input.sampleTimes, sampledBySec);
    const sample = this.sample < 0 ? NO_SAMPLE : at(this.samples, this.sample);
    this.leads.fill(0);
    this.estimateTotals(timeSec, sample, spared);
    this.countDeadHeroes(timeSec, spared);
    this.countTotals(0);
    this.countTotals(5);
    this.add(LEAD.recentGold, -sample.earlierGold);
    this.add(LEAD.recentLastHits, sample.recentLastHits);
    this.add(LEAD.itemWorth, sample.itemWorth);
    this.add(LEAD.denies, sample.denies);
    this.add(LEAD.observers, sample.observers);
    for (const change of this.leadChanges) {
      if (change.timeSec > timeSec) {
        break;
      }
      if (
        timeSec < change.endSec &&
        !isSpared(spared, change.buyer, change.timeSec)
      ) {
        this.add(
          change.lead,
          change.sign * (1 - (timeSec - change.timeSec) / change.fadeSec),
        );
      }
    }
  }

  private add(lead: number, value: number): void {
    this.leads[lead] = (this.leads[lead] ?? 0) + value;
  }

  /** Between samples each hero keeps the same share of the usual total, but for what events pay. */
  private estimateTotals(
    timeSec: number,
    sample: Sample,
    spared: Spared | null,
  ): void {
    const {gold, xp, payouts} = this;
    for (let player = 0; player < 10; player++) {
      gold[player] = sample.gold[player] ?? 1;
      xp[player] = sample.xp[player] ?? 1;
    }
    const minute = Math.max(this.minute, FIRST_BOUNTY_MINUTE);
    const perGold = 1 / usualGold(minute);
    const perXp = 1 / usualXp(minute);
    for (
      let next =
        sampleIndexAt(this.payoutTimes, sample.timeSec - LONGEST_PAYOUT_SEC) +
        1;
      next < payouts.length;
      next++
    ) {
      const due = payouts[next];
      if (!due || due.payout.timeSec > timeSec) {
        break;
      }
      const paid = paidBetween(due.payout, sample.timeSec, timeSec);
      if (
        paid !== 0 &&
        !isSpared(spared, due.payout.victim, due.payout.timeSec)
      ) {
        for (const player of due.payout.players) {
          gold[player] = (gold[player] ?? 0) + paid * due.gold * perGold;
          xp[player] = (xp[player] ?? 0) + paid * due.xp * perXp;
        }
      }
    }
  }

  private countDeadHeroes(timeSec: number, spared: Spared | null): void {
    const {deadTimes, respawn} = this;
    respawn.fill(0);
    for (
      let next =
        sampleIndexAt(this.deathTimes, timeSec - LONGEST_RESPAWN_SEC) + 1;
      next < deadTimes.length;
      next++
    ) {
      const deadTime = deadTimes[next];
      if (!deadTime || deadTime.timeSec > timeSec) {
        break;
      }
      const {player, certainty, respawnAtSec, buybackAtSec} = deadTime;
      if (
        timeSec < respawnAtSec &&
        (timeSec < buybackAtSec || isSpared(spared, player, buybackAtSec)) &&
        !isSpared(spared, player, deadTime.timeSec)
      ) {
        const left = (respawnAtSec - timeSec) / LONGEST_RESPAWN_SEC;
        const loss = -signOf(player) * certainty;
        respawn[player] = Math.max(respawn[player] ?? 0, left * certainty);
        this.add(LEAD.dead, loss * Math.min(1, left / RETURN_SHARE));
        this.add(LEAD.respawnTime, loss * left);
        this.add(
          LEAD.respawnTimeWithoutBuyback,
          deadTime.buybackOnCooldown ? loss * left : 0,
        );
      }
    }
  }

  private countTotals(firstPlayer: number): void {
    let gold = 0;
    let goldAlive = 0;
    let xp = 0;
    let poorest = Infinity;
    let nextPoorest = Infinity;
    for (let player = firstPlayer; player < firstPlayer + 5; player++) {
      const own = this.gold[player] ?? 0;
      gold += own;
      // An estimate can dip below zero, where a death would otherwise help.
      goldAlive += own - Math.max(0, own) * (this.respawn[player] ?? 0);
      xp += this.xp[player] ?? 0;
      nextPoorest = Math.min(nextPoorest, Math.max(poorest, own));
      poorest = Math.min(poorest, own);
    }
    const sign = signOf(firstPlayer);
    this.add(LEAD.gold, sign * gold);
    this.add(LEAD.goldAlive, sign * goldAlive);
    this.add(LEAD.coreGold, sign * (gold - poorest - nextPoorest));
    this.add(LEAD.recentGold, sign * gold);
    this.add(LEAD.xp, sign * xp);
  }
}
