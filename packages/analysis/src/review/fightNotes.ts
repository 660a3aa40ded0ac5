import type {FightReport, ReviewContent} from '@gma/contract';
import {
  clock,
  counted,
  listed,
  OUTCOME_VERBS,
  score,
  sentences,
  whole,
} from '../format';
import {otherSide} from '../match/sides';
import {maxBy, sumBy} from '../numbers';
import {outcomeFor, scoreFor, type StudiedFight} from '../study/fights';
import {shareIn, type FightShare} from '../study/fightShare';
import {named, takenBetween} from '../study/objectives';
import type {PlayerView, ReplayView} from '../study/playerView';
import {pointsGained, priceFor} from '../study/price';

const NOTABLE_HEALING = 400;
const NOTABLE_SWING = 5;

export function fightNotesOf(
  view: PlayerView,
): Pick<ReviewContent, 'fights' | 'fightNotes'> {
  if (!view.replay) {
    return {
      fights: [],
      fightNotes: 'The scoreboard does not show single fights.',
    };
  }
  const shares: FightShare[] = [];
  const fights = view.replay.fights.map((fight): FightReport => {
    const share = shareIn(fight, view);
    const {kills, losses} = scoreFor(fight, view.side);
    shares.push(share);
    return {
      startSec: fight.firstDeathSec,
      endSec: fight.endSec,
      outcome: outcomeFor(fight, view.side),
      kills,
      losses,
      wpSwing: pointsGained(priceFor(view.side, fight.chance)),
      part: sentences(
        partInWords(share, diedFirst(fight, view.player)),
        decider(fight, view),
      ),
    };
  });
  return {
    fights,
    fightNotes:
      fights.length === 0
        ? 'There was no teamfight: three heroes never died close together.'
        : overview(fights, shares),
  };
}

/** Why a fight has a result that its kills alone do not explain. */
function decider(fight: StudiedFight, {replay}: ReplayView): string | false {
  const {winner, losses, radiantGold, startSec, endSec} = fight;
  if (winner === null || losses[otherSide(winner)] - losses[winner] > 1) {
    return false;
  }
  const taken = takenBetween(replay.objectives, winner, startSec, endSec);
  return taken.length > 0
    ? `Taking ${named(taken)} decided it.`
    : `A gap of ${whole(Math.abs(radiantGold))} gold decided it.`;
}

function diedFirst(
  {deaths: [first, second]}: StudiedFight,
  player: number,
): boolean {
  return first?.player === player && first.timeSec !== second?.timeSec;
}

function partInWords(
  {presence, kills, died, damage, healing, dealtMost}: FightShare,
  first: boolean,
): string {
  if (presence !== 'present') {
    return {
      absent: 'You took no part in it.',
      dead: 'You were dead as it began.',
      unknown: 'You did not die; the replay has no damage figures for it.',
    }[presence];
  }
  const deeds = [
    damage > 0 &&
      `dealt ${whole(damage)} damage${dealtMost ? ' (team best)' : ''}`,
    healing >= NOTABLE_HEALING && `healed ${whole(healing)}`,
    kills > 0 && `took ${counted(kills, 'kill')}`,
    died ? (first ? 'died first' : 'died') : 'survived',
  ];
  return `You ${listed(deeds.filter(deed => deed !== false))}.`;
}

function overview(fights: FightReport[], shares: FightShare[]): string {
  const record = Object.entries(OUTCOME_VERBS).flatMap(([outcome, verb]) => {
    const count = fights.filter(fight => fight.outcome === outcome).length;
    return count > 0 ? `${verb} ${count}` : [];
  });
  const present = shares.filter(share => share.presence === 'present');
  const teamDamage = sumBy(present, share => share.teamDamage);
  const biggest = (sign: number, name: string): string | false => {
    const fight = maxBy(fights, ({wpSwing}) => sign * wpSwing);
    return (
      fight !== undefined &&
      sign * fight.wpSwing >= NOTABLE_SWING &&
      `${name} was at ${clock(fight.startSec)}: ${score(fight)}, ${sign > 0 ? '+' : '-'}${whole(sign * fight.wpSwing)} points.`
    );
  };
  return sentences(
    `Of ${counted(fights.length, 'teamfight')}, your team ${listed(record)}.`,
    present.length === 0
      ? 'The replay shows no part of yours in them.'
      : `You were in ${shares.some(share => share.presence === 'unknown') ? 'at least ' : ''}${present.length} and died in ${present.filter(share => share.died).length || 'none'}${teamDamage > 0 ? `, dealing ${whole((100 * sumBy(present, share => share.damage)) / teamDamage)}% of the team's damage in them` : ''}.`,
    biggest(1, 'The best'),
    biggest(-1, 'The costliest'),
  );
}
