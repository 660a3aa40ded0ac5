import {spellsAt} from '../../findings/kits';
import {CAST_AHEAD} from '../../findings/uncastSpell';
import {
  castNormOf,
  spellDoesAny,
  tookPartInFight,
  type FightJob,
  type HeroInGame,
} from '../../heroes';
import {isFightUltimate} from '../../heroes/spellWeight';
import {holds} from '../../match';
import {at, sumBy} from '../../numbers';
import type {StudiedFight} from '../../study/fights';
import {untimedDeaths, type ReplayView} from '../../study/playerView';
import type {FightFacts} from '../fights';
import {activeSpellsOf} from './spells';
import type {FightRecord, HeroPoint} from './types';

const LEAST_FIGHTS = 4;
/** A spell that is cast in more fights than this, or in fewer, says nothing of the player. */
const TELLING_RATES = {least: 0.35, most: 0.98};

/** The hero's deciding spell, in the fights that the player took part in, against how often others cast it. */
export function castPoint(
  view: ReplayView,
  own: HeroInGame,
  fights: readonly FightFacts[],
): HeroPoint | null {
  const {match, replay, player, side} = view;
  const spell = activeSpellsOf(own).find(
    (key, rank) =>
      rank < 2 &&
      (isFightUltimate(key) || spellDoesAny(key, ['stun', 'hex', 'taunt'])),
  );
  const rate = spell && castNormOf(spell, match.patch)?.tookPart.rate;
  if (
    !spell ||
    !rate ||
    rate < TELLING_RATES.least ||
    rate > TELLING_RATES.most ||
    !holds(replay.timeline, 'fightDetails')
  ) {
    return null;
  }
  const joined = replay.fights.filter(
    ({parts, startSec}, index) =>
      parts &&
      tookPartInFight(at(parts, player)) &&
      at(fights, index).share.presence === 'present' &&
      spellsAt(view, player, startSec).includes(spell),
  );
  const recordWhere = (wasCast: boolean): FightRecord => {
    const alike = joined.filter(
      ({parts}: StudiedFight) =>
        (parts?.[player]?.spellsCast[spell] !== undefined) === wasCast,
    );
    return {
      fights: alike.length,
      won: sumBy(alike, ({winner}) => Number(winner === side)),
    };
  };
  const cast = recordWhere(true);
  const usual = Math.round(rate * joined.length);
  const isInDoubt = cast.fights < joined.length && CAST_AHEAD.includes(spell);
  return joined.length < LEAST_FIGHTS || isInDoubt
    ? null
    : {
        kind: 'casts',
        // One fight more or less is chance.
        weight:
          Math.abs(cast.fights - usual) < 2
            ? 0
            : (cast.fights - usual) /
              Math.sqrt(joined.length * rate * (1 - rate)),
        spell,
        cast,
        uncast: recordWhere(false),
        usual,
      };
}

/** Whether the player lived to do their job, and did the damage where that is the job. */
export function survivalPoints(
  view: ReplayView,
  job: FightJob,
  all: readonly FightFacts[],
): HeroPoint[] {
  const {support} = view;
  const joined = all.filter(({share}) => share.presence === 'present');
  const fights = joined.length;
  const count = (test: (fight: FightFacts) => boolean): number =>
    sumBy(joined, fight => Number(test(fight)));
  const firstIn = count(({diedFirst}) => diedFirst);
  const survived = count(fight => fight.survived);
  const topIn = count(({share}) => share.dealtMost);
  const goesFirst = job === 'initiator' || job === 'frontliner';
  const shareWhere = (outcome: FightFacts['outcome']): number => {
    const alike = joined.filter(
      fight => fight.outcome === outcome && fight.share.teamDamage > 0,
    );
    return alike.length < 2
      ? NaN
      : sumBy(alike, ({share}) => share.damage) /
          sumBy(alike, ({share}) => share.teamDamage);
  };
  const [inWon, inLost] = [shareWhere('won'), shareWhere('lost')];
  const points: (HeroPoint | false)[] = [
    !support &&
      inWon >= 0.22 &&
      inLost <= 0.6 * inWon && {
        kind: 'quiet_in_losses',
        weight: -1.2,
        inWon,
        inLost,
      },
    !goesFirst &&
      firstIn >= Math.max(3, fights / 3) && {
        kind: 'died_first',
        weight: (-3 * firstIn) / fights,
        fights,
        firstIn,
      },
    support &&
      // With a death of unknown time, some fights' survival is unknown too.
      untimedDeaths(view) === 0 &&
      survived >= 0.75 * fights && {
        kind: 'outlived',
        weight: survived / fights,
        fights,
        survived,
      },
    topIn >= Math.max(3, fights / 2) && {
      kind: 'top_damage',
      weight: (2 * topIn) / fights,
      fights,
      topIn,
    },
  ];
  return fights < LEAST_FIGHTS ? [] : points.filter(point => point !== false);
}
