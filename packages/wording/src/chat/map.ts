import {
  itemName,
  sideOf,
  spellNameOf,
  type FightDeciders,
  type FightFacts,
  type LaneResult,
  type MapArea,
  type Objective,
} from '@gma/analysis';
import {
  capitalised,
  clock,
  counted,
  listed,
  OUTCOME_VERBS,
  score,
  sentences,
  whole,
} from '../format';
import {heroAt, heroList} from '../names';
import {sayObjective, sayObjectives} from '../objectives';
import {sayPartInFight, thirdPerson} from '../review/fights';
import {sayLaneResult} from '../review/laning';
import {
  during,
  heroTally,
  place,
  who,
  whose,
  type Asker,
  type Party,
  type Span,
  type Tally,
} from './people';

const clocks = (moments: number[]): string => listed(moments.map(clock));

export const MAP_WORDS = {
  fight: (
    {fight, area}: {fight: FightFacts; area: MapArea | null},
    {you}: Asker,
  ) =>
    `Your team ${OUTCOME_VERBS[fight.outcome]} the fight at ${clock(fight.startSec)}${place(area, you)}, ${score(fight)}, for ${fight.wpSwing < 0 ? '-' : '+'}${counted(Math.abs(fight.wpSwing), 'point')} of win chance.`,
  fightCourse: (
    {
      first,
      missing,
      star,
      keySpell,
    }: FightDeciders & {first: number | null; missing: number[]},
    {you}: Asker,
  ) =>
    sentences(
      missing.length > 0 &&
        `Your team began it with ${listed(missing.map(player => who(player, you)))} dead.`,
      first !== null && `${capitalised(who(first, you))} died first.`,
      keySpell &&
        `${capitalised(who(keySpell.player, you))} cast ${spellNameOf(keySpell.spell)}.`,
      star &&
        `${capitalised(who(star.player, you))} ${listed([star.kills > 0 && `took ${counted(star.kills, 'kill')}`, star.by === 'damage' && "dealt that side's most damage"].filter(part => part !== false))}.`,
    ),
  fightPart: (
    {player, fight}: {player: number; fight: FightFacts},
    {you}: Asker,
  ) =>
    sayPartInFight(
      {...fight, decidedBy: null},
      player === you.player
        ? undefined
        : thirdPerson(
            heroAt(you, player),
            sideOf(player) === sideOf(you.player),
          ),
    ),
  pressed: (
    {
      player,
      spells,
      items,
    }: {player: number; spells: string[]; items: string[]},
    {you}: Asker,
  ) =>
    `In it, ${who(player, you)} used ${listed([...new Set(spells.flatMap(key => spellNameOf(key) ?? [])), ...items.map(itemName)]) || 'no spell or big item'}.`,
  fightRecord: (
    {
      player,
      present,
      absent,
      dead,
      diedFirst,
    }: {
      player: number;
      present: number;
      absent: number[];
      dead: number;
      diedFirst: number;
    },
    {you}: Asker,
  ) =>
    `${who(player, you)} took part in ${counted(present, 'teamfight')}${diedFirst > 0 ? ` (dying first in ${diedFirst})` : ''}${dead > 0 ? `, missed ${dead} while dead` : ''} and missed ${absent.length > 0 ? `${absent.length} while alive, at ${clocks(absent)}` : 'none while alive'}.`,
  fightCount: (
    {
      span,
      isOurs,
      won,
      lost,
      even,
    }: {
      span: Span | null;
      isOurs: boolean;
      won: number;
      lost: number;
      even: number;
    },
    {review}: Asker,
  ) =>
    `Of ${counted(won + lost + even, 'teamfight')}${during(span, review)}, ${isOurs ? 'your' : 'their'} team won ${won}${even > 0 ? `, drew ${even}` : ''} and lost ${lost}.`,
  atFight: ({timeSec}: {timeSec: number}) =>
    `Take the fight at ${clock(timeSec)}.`,
  likelyLane: ({opponents}: {opponents: number[]}, {you}: Asker) =>
    `By position, you probably laned against ${heroList(you, opponents)}.`,
  lane: (
    {player, result}: {player: number; result: LaneResult},
    {you}: Asker,
  ) => sayLaneResult(result, you, capitalised(who(player, you))),
  objectives: (
    {
      party,
      objective,
      taken,
      span,
    }: {
      party: 'us' | 'them';
      objective: Objective['kind'] | null;
      taken: Objective[];
      span: Span | null;
    },
    {you, review}: Asker,
  ) => {
    const what = {
      roshan: 'Roshan',
      tormentor: 'Tormentor',
      tower: 'tower',
      barracks: 'barracks',
      ancient: 'Ancient',
      any: 'building or Roshan',
    }[objective ?? 'any'];
    const [first] = taken;
    const list =
      taken.length <= 4
        ? (objective && taken.length > 1 ? `${sayObjectives(taken)}: ` : '') +
          listed(
            taken.map(
              each =>
                `${objective === 'roshan' && taken.length > 1 ? '' : `${sayObjective(each)} `}at ${clock(each.timeSec)}`,
            ),
          )
        : `${sayObjectives(taken)}, starting at ${clock(first?.timeSec ?? 0)}`;
    return `${who(party, you)} took ${first ? list : `no ${what}${during(span, review)}`}.`;
  },
  aegises: (
    {pickups}: {pickups: {player: number; timeSec: number; stolen: boolean}[]},
    {you}: Asker,
  ) =>
    `The Aegis went to ${listed(pickups.map(({player, timeSec, stolen}) => `${who(player, you)} at ${clock(timeSec)}${stolen ? ' (stolen)' : ''}`))}.`,
  buybacks: (
    {
      party,
      buybacks,
      span,
    }: {
      party: Party;
      buybacks: {player: number; timeSec: number; diedSec: number | null}[];
      span: Span | null;
    },
    {you, review}: Asker,
  ) =>
    buybacks.length === 0
      ? `${who(party, you)} did not buy back${during(span, review)}.`
      : `${listed(buybacks.map(({player, timeSec, diedSec}, index) => `${player === buybacks[index - 1]?.player ? '' : `${who(player, you)} bought back `}at ${clock(timeSec)}${diedSec === null ? '' : ` (and died again at ${clock(diedSec)})`}`))}.`,
  wardsLost: (
    {
      party,
      ward,
      placed,
      destroyed,
      by,
    }: {
      party: Party;
      ward: 'observer' | 'sentry';
      placed: number;
      destroyed: number;
      by: Tally<number>;
    },
    {you}: Asker,
  ) =>
    `${whole(destroyed)} of ${whose(party, you)} ${counted(placed, `${ward} ward`)} got dewarded${by.length > 0 ? `, by ${heroTally(by, you)}` : ''}.`,
  wardsStanding: (
    {party, timeSec, areas}: {party: Party; timeSec: number; areas: MapArea[]},
    {you}: Asker,
  ) =>
    `At ${clock(timeSec)} ${who(party, you)} had ${areas.length === 0 ? 'no observer up' : `${counted(areas.length, 'observer')} up: ${listed(areas.map(area => place(area, you).trim()))}`}.`,
  wardPlaces: (
    {
      party,
      rows,
      wereLost,
    }: {party: Party; rows: Tally<MapArea>; wereLost: boolean},
    {you}: Asker,
  ) =>
    `${whose(party, you)} ${wereLost ? 'lost ' : ''}observers stood mostly ${listed(rows.map(({key, count}) => `${place(key, you).trim()} (${count})`))}.`,
};
