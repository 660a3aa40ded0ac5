import {
  at,
  itemByKey,
  maxBy,
  type DraftCause,
  type EarlyItem,
  type LaneCause,
  type RichHeroCause,
  type UnusedLeadCause,
  type Viewpoint,
} from '@gma/analysis';
import {
  capitalised,
  chance,
  clock,
  counted,
  sentences,
  spelled,
  whole,
} from '../../format';
import {heroList} from '../../names';
import {isOwn, otherTeam, team, who, whoAll, whose} from './people';
import type {CauseWords} from './words';

/** With fewer kills than this, a hero got rich on creeps. */
const FED_KILLS = 4;
const HUGE_KILLS = 10;
const TOLD_GOLD = 1500;
/** A lead taken later than this is no snowball. */
const SNOWBALL_BY_SEC = 1800;
const MIN_KILLS_ON_YOU = 2;
const MIN_KILLS_ON_OTHER = 3;

function hundreds(amount: number): string {
  return whole(Math.round(amount / 100) * 100);
}

function gold(amount: number): string {
  return `${hundreds(amount)} gold`;
}

/** `their line-up was stronger late, with Spectre and Medusa (about 62% on even gold)`. */
export function sayDraftEdge(edge: DraftCause, you: Viewpoint): string {
  return `${isOwn(you, edge.side) ? 'your' : 'their'} line-up was stronger ${edge.stage}, with ${heroList(you, edge.players)} (an estimated ${chance(edge.chance)} on even gold)`;
}

export function sayDraft(cause: DraftCause, you: Viewpoint): CauseWords {
  const {side, stage, players} = cause;
  return {
    title: `${isOwn(you, side) ? 'Your' : 'Their'} ${stage} game`,
    text: `${capitalised(sayDraftEdge(cause, you))}.`,
    headline: `${isOwn(you, side) ? 'Your' : 'Their'} line-up looked stronger ${stage}, with ${heroList(you, players)}.`,
  };
}

export function sayLane(cause: LaneCause, you: Viewpoint): CauseWords {
  const {side, players, losers, goldLead, kills, lanesWon} = cause;
  const lane = cause.lane === 'middle' ? 'mid' : cause.lane;
  const own = isOwn(you, side);
  const compared = (heroes: number[]): number[] =>
    cause.comparesCores ? heroes.slice(0, 1) : heroes;
  const winners = whoAll(you, compared(players));
  const margin = `${gold(goldLead)}${kills >= 2 && !cause.comparesCores ? `, with ${kills} kills` : ''}`;
  const won = `${winners} beat ${whoAll(you, compared(losers))} in ${lane === 'mid' ? lane : `${lane} lane`} by ${margin}`;
  return {
    title:
      lanesWon > 1
        ? `${capitalised(spelled(lanesWon))} lanes ${own ? 'won' : 'lost'}`
        : `${capitalised(lane)} lane ${own ? 'won' : 'lost'}`,
    text:
      lanesWon > 1
        ? `${capitalised(team(you, side))} won ${lanesWon === 3 ? 'all three' : 'two'} lanes: ${won}.`
        : `${capitalised(won)}.`,
    headline: `${capitalised(winners)} won ${lane} lane by ${gold(goldLead)}.`,
  };
}

export function sayRichHero(
  cause: RichHeroCause,
  earlyItem: EarlyItem | null,
  you: Viewpoint,
): CauseWords {
  const {timeSec, rival, goldLead, victims, lastHits, final} = cause;
  const player = at(cause.players, 0);
  const hero = who(you, player);
  const isFed = victims.length >= FED_KILLS;
  const rise = timeSec <= SNOWBALL_BY_SEC ? 'snowballed' : 'took over';
  const source = isFed
    ? `${victims.length} kills${sayVictim(victims, you)}`
    : counted(lastHits, 'last hit');
  const lead = `out-earned ${who(you, rival)} by ${gold(goldLead)}`;
  const item = earlyItem?.player === player && itemByKey(earlyItem.item)?.name;
  return {
    title: `${capitalised(hero)} ${isFed ? rise : 'got rich'}`,
    text: sentences(
      `By ${clock(timeSec)} ${hero} had ${source}${goldLead >= TOLD_GOLD ? ` and ${hundreds(goldLead)} more gold earned than ${who(you, rival)}` : ''}${final.kills >= HUGE_KILLS && final.kills > victims.length + 2 ? `, on the way to ${final.kills}/${final.deaths}` : ''}.`,
      item
        ? `${capitalised(whose(you, player))} ${item} came at ${clock(earlyItem.boughtSec)}, ${spelled(Math.round((earlyItem.usualSec - earlyItem.boughtSec) / 60))} minutes early.`
        : null,
    ),
    headline:
      final.kills >= HUGE_KILLS &&
      final.kills > victims.length + 2 &&
      final.kills > 2 * final.deaths
        ? `${capitalised(hero)} took over the game, going ${final.kills}/${final.deaths}.`
        : isFed
          ? `${capitalised(hero)} ${rise}: ${victims.length} kills by ${clock(timeSec)}.`
          : `${capitalised(hero)} ${lead}.`,
  };
}

/** ` (4 on you)`: the reader's share, or else the commonest victim's. */
function sayVictim(victims: readonly number[], you: Viewpoint): string {
  const killsOn = (player: number): number =>
    victims.filter(victim => victim === player).length;
  if (killsOn(you.player) >= MIN_KILLS_ON_YOU) {
    return ` (${killsOn(you.player)} on you)`;
  }
  const most = maxBy(victims, killsOn);
  return most !== undefined && killsOn(most) >= MIN_KILLS_ON_OTHER
    ? ` (${killsOn(most)} on ${who(you, most)})`
    : '';
}

export function sayUnusedLead(
  cause: UnusedLeadCause,
  you: Viewpoint,
): CauseWords {
  const leaders = capitalised(otherTeam(you, cause.side));
  const lead = gold(cause.goldLead);
  return {
    title: 'A lead left unused',
    text: `${leaders} ${leaders === 'They' ? 'were' : 'was'} well on top from ${clock(cause.timeSec)} to ${clock(cause.untilSec)}, up to ${lead} ahead, and took no barracks.`,
    headline: `${leaders} led by ${lead} and took no barracks with it.`,
  };
}
