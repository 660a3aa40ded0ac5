import {
  itemName,
  spellNameOf,
  type HeroPoint,
  type JobMetric,
  type KillsAndDeaths,
  type MainThreat,
  type Viewpoint,
} from '@gma/analysis';
import {clock, counted, percent, times, whole} from '../../format';
import {heroAt} from '../../names';

export interface SaidPoint {
  /** Completes "you ...". Unused for a point of no weight. */
  judgement: string;
  proof: string;
}

const OUTPUTS: Record<
  JobMetric,
  {good: string; poor: string; say: (value: number) => string}
> = {
  deaths: {
    good: 'were hard to kill',
    poor: 'died too often to do the job',
    say: value => (value === 0 ? 'You never died' : `You died ${times(value)}`),
  },
  heroDamage: {
    good: 'delivered the damage',
    poor: 'dealt too little damage',
    say: value => `You dealt ${whole(value)} hero damage`,
  },
  stunSec: {
    good: 'kept them disabled',
    poor: 'landed too few disables',
    say: value => `Your disables lasted ${whole(value)} seconds`,
  },
  healing: {
    good: 'kept your team healed',
    poor: 'healed too little',
    say: value => `You healed ${whole(value)}`,
  },
  towerDamage: {
    good: 'took the buildings',
    poor: 'did too little to their buildings',
    say: value => `You dealt ${whole(value)} to buildings`,
  },
  killShare: {
    good: 'were there for the kills',
    poor: 'missed too many of the kills',
    say: value => `You were in on ${percent(value)} of your team's kills`,
  },
};

function score({kills, deaths}: KillsAndDeaths): string {
  return `${kills}/${deaths}`;
}

function some(count: number): string {
  return count === 0 ? 'none' : whole(count);
}

export function sayPoint(point: HeroPoint, you: Viewpoint): SaidPoint {
  const isGood = point.weight > 0;
  const threatName = (threat: MainThreat): string =>
    `${heroAt(you, threat.player)} (${score(threat)})`;
  switch (point.kind) {
    case 'casts': {
      const {cast, uncast, usual} = point;
      const spell = spellNameOf(point.spell);
      const fights = cast.fights + uncast.fights;
      const mattered =
        Math.min(cast.fights, uncast.fights) >= 2 &&
        cast.won / cast.fights - uncast.won / uncast.fights >= 0.4;
      return {
        judgement: isGood
          ? `had ${spell} ready when it counted`
          : `fought too often without ${spell}`,
        proof: `You cast ${spell} in ${cast.fights === fights ? 'all' : `${some(cast.fights)} of`} ${fights} fights with it learnt (usual: ${usual})${mattered ? `; your team won ${cast.won} of those, and ${some(uncast.won)} of the other ${uncast.fights}` : ''}.`,
      };
    }
    case 'targets': {
      const {casts, threat, onThreat, favourite, onFavourite} = point;
      const spell = spellNameOf(point.spell);
      return onThreat === onFavourite
        ? {
            judgement: `put ${spell} on the right hero`,
            proof: `${threatName(threat)}, their best core, took ${onThreat} of your ${casts} casts of ${spell} on enemies.`,
          }
        : {
            judgement: `let ${heroAt(you, threat.player)} play free of ${spell}`,
            proof: `Of ${casts} casts of ${spell} on enemies, ${onFavourite} went on ${heroAt(you, favourite)} and ${some(onThreat)} on ${threatName(threat)}.`,
          };
    }
    case 'saves': {
      const {casts, onSelf, core, onCore} = point;
      const spell = spellNameOf(point.spell);
      return {
        judgement: isGood
          ? 'looked after the right core'
          : `needed ${spell} for yourself too often`,
        proof: `Of ${casts} casts of ${spell}, ${some(onSelf)} went on you and ${some(onCore)} on ${heroAt(you, core)}, your top damage dealer.`,
      };
    }
    case 'damage_on_threat':
      return {
        judgement: 'hit the hero who mattered',
        proof: `${percent(point.share)} of your team's damage to ${threatName(point.threat)} was yours.`,
      };
    case 'damage_spread': {
      const {favourite, onFavourite, threat, onThreat} = point;
      return {
        judgement: '',
        proof:
          favourite === threat.player
            ? `Their best core, ${threatName(threat)}, took the most of your damage: ${percent(onThreat)}.`
            : `${heroAt(you, favourite)} took ${percent(onFavourite)} of your damage; their best core, ${threatName(threat)}, ${percent(onThreat)}.`,
      };
    }
    case 'damage_on_tank':
      return {
        judgement: 'spent too much on their front line',
        proof: `${heroAt(you, point.tank)} took ${percent(point.onTank)} of your damage, and ${threatName(point.threat)} only ${percent(point.onThreat)}.`,
      };
    case 'head_to_head': {
      const {kills, deaths} = point;
      const enemy = heroAt(you, point.enemy);
      return {
        judgement: isGood
          ? `had the better of ${enemy}`
          : `lost out to ${enemy}`,
        proof: isGood
          ? `You killed ${enemy} ${times(kills)}, for ${deaths === 0 ? 'no death' : counted(deaths, 'death')} in return.`
          : `${enemy} killed you ${times(deaths)}, for ${kills === 0 ? 'no kill' : counted(kills, 'kill')} in return.`,
      };
    }
    case 'soaked':
      return {
        judgement: 'held the front',
        proof: `You drew ${percent(point.share)} of their damage, and ${point.deaths === 0 ? 'never died' : `died ${times(point.deaths)}`}.`,
      };
    case 'quiet_in_losses':
      return {
        judgement: 'were kept out of the hard fights',
        proof: `You dealt ${percent(point.inWon)} of your team's damage in the fights won, and ${percent(point.inLost)} in those lost.`,
      };
    case 'top_damage':
      return {
        judgement: 'carried the fights',
        proof: `You led your team's damage in ${point.topIn} of your ${point.fights} fights.`,
      };
    case 'died_first':
      return {
        judgement: 'were too easy to reach',
        proof: `You were the first to die in ${point.firstIn} of your ${point.fights} fights.`,
      };
    case 'outlived':
      return {
        judgement: 'stayed alive to keep casting',
        proof: `You lived through ${point.survived} of your ${point.fights} fights.`,
      };
    case 'key_item': {
      const item = itemName(point.item);
      return {
        judgement: isGood
          ? `came alive with ${item}`
          : 'fell away as the game went on',
        proof: `You were ${score(point.before)} before ${item} (${clock(point.timeSec)}), and ${score(point.after)} after.`,
      };
    }
    case 'peak': {
      const {fromSec, toSec} = point;
      const span =
        toSec === null
          ? `from ${clock(fromSec)}`
          : fromSec === 0
            ? `before ${clock(toSec)}`
            : `from ${clock(fromSec)} to ${clock(toSec)}`;
      return {
        judgement: `${isGood ? 'used' : 'did little with'} your hero's best minutes`,
        proof: `${heroAt(you, you.player)} peaks ${point.peak === 'mid' ? 'in the mid game' : point.peak}: ${span} you went ${score(point)}.`,
      };
    }
    case 'output': {
      const {good, poor, say} = OUTPUTS[point.metric];
      const usual = (point.metric === 'killShare' ? percent : whole)(
        point.usual,
      );
      return {
        judgement: isGood ? good : poor,
        proof: `${say(point.value)} (usual: ${usual}).`,
      };
    }
  }
}
