import {ARCHON, sumBy} from '@gma/analysis';
import type {HeroStat, Meta} from '@gma/contract';
import type {Context} from '../../core/context';
import {heroCountsCache, type HeroCounts} from './heroCounts';
import type {HeroCount} from './tables';

type Rates = Pick<HeroStat, 'winRate' | 'pickRate'>;

const HEROES_IN_A_GAME = 10;

/** By hero ID, for a bracket or an unranked player. Empty without real figures: sample ones must not pass for advice. */
export async function heroRates(
  ctx: Context,
  bracket: number | null,
): Promise<Map<number, Rates>> {
  const {source, data} = await heroCountsCache.read(ctx);
  return source === 'server' && data
    ? ratesOf(data.counts, filledBracket(data.counts, bracket ?? ARCHON))
    : new Map();
}

export function tierListOf(
  {patch, counts, previous}: HeroCounts,
  asked: number,
): Meta['heroes'] {
  const bracket = filledBracket(counts, asked);
  const before = ratesOf(previous?.counts ?? [], bracket);
  return [...ratesOf(counts, bracket)]
    .map(([heroId, rates]) => {
      const old = before.get(heroId);
      return {
        heroId,
        bracket,
        patch,
        ...rates,
        winRateDelta: old ? rates.winRate - old.winRate : null,
        pickRateDelta: old ? rates.pickRate - old.pickRate : null,
      };
    })
    .sort((a, b) => b.winRate - a.winRate);
}

function picksIn(counts: HeroCount[], bracket: number): number {
  return sumBy(counts, ({picks}) => picks[bracket - 1] ?? 0);
}

/** Immortal is empty on OpenDota, where Divine stands in. */
function filledBracket(counts: HeroCount[], bracket: number): number {
  return bracket > 1 && picksIn(counts, bracket) === 0
    ? filledBracket(counts, bracket - 1)
    : bracket;
}

function ratesOf(counts: HeroCount[], bracket: number): Map<number, Rates> {
  const games = picksIn(counts, bracket) / HEROES_IN_A_GAME;
  const rates = new Map<number, Rates>();
  for (const {heroId, picks, wins} of counts) {
    const played = picks[bracket - 1];
    if (played) {
      rates.set(heroId, {
        winRate: Math.min(1, (wins[bracket - 1] ?? 0) / played),
        pickRate: Math.min(1, played / games),
      });
    }
  }
  return rates;
}
