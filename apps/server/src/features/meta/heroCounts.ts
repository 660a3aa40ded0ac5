import {HEROES, patchAt, sumBy} from '@gma/analysis';
import {eq} from 'drizzle-orm';
import memoize from 'lodash/memoize.js';
import {z} from 'zod';
import {DAY_MS, HOUR_MS} from '../../core/clock';
import {UpstreamError} from '../../core/upstream';
import {UpstreamCache, someRows} from './UpstreamCache';
import {heroSnapshots, type HeroCount} from './tables';

export interface HeroCounts {
  patch: string;
  patchIsNew: boolean;
  counts: HeroCount[];
  previous: {patch: string; counts: HeroCount[]} | null;
}

const BRACKETS = [1, 2, 3, 4, 5, 6, 7, 8];
/** The server counts the last seven days, whatever their patch. */
const COUNTED_MS = 7 * DAY_MS;

const Count = z.int().nonnegative().catch(0);
const HeroRow = z.looseObject({id: z.int()}).transform((row): HeroCount => ({
  heroId: row.id,
  picks: BRACKETS.map(bracket => Count.parse(row[`${bracket}_pick`])),
  wins: BRACKETS.map(bracket => Count.parse(row[`${bracket}_win`])),
}));
const PatchRow = z.object({name: z.string(), date: z.iso.datetime()});

export const heroCountsCache = new UpstreamCache<HeroCounts>({
  name: 'heroes',
  everyMs: 6 * HOUR_MS,
  async fetch(upstream, {db, clock}) {
    // The server hears of a patch before our next release does.
    const patches = await upstream.find('/constants/patch', {
      schema: someRows(PatchRow),
      urgency: 'poll',
    });
    const counts = await upstream.get('/heroStats', {
      schema: someRows(HeroRow),
      urgency: 'poll',
    });
    if (sumBy(counts, ({picks}) => Math.max(...picks)) === 0) {
      throw new UpstreamError('The match-data server has counted no games');
    }
    const patch = patchAt(clock.now(), patches ?? undefined);
    await db
      .insert(heroSnapshots)
      .values({patch: patch.name, counts})
      .onConflictDoUpdate({target: heroSnapshots.patch, set: {counts}});
    const [previous = null] = await db
      .select()
      .from(heroSnapshots)
      .where(eq(heroSnapshots.patch, patch.previous ?? ''));
    return {
      patch: patch.name,
      patchIsNew: new Date(patch.date) > clock.after(-COUNTED_MS),
      counts,
      previous,
    };
  },
  sample(now) {
    const {name, previous} = patchAt(now);
    return {
      patch: name,
      patchIsNew: false,
      counts: sampleCounts(0),
      previous: previous ? {patch: previous, counts: sampleCounts(1)} : null,
    };
  },
});

/** Made-up counts from sine waves over the hero IDs: always the same, and plausible in size. */
const sampleCounts = memoize((patchesAgo: number): HeroCount[] =>
  HEROES.map(({id}) => {
    const drift = (bracket: number): number =>
      Math.sin(id * 5 + bracket / 3) + patchesAgo * Math.cos(id * 11);
    const picks = BRACKETS.map(bracket =>
      Math.round(20_000 * Math.exp(Math.sin(id * 3) + 0.1 * drift(bracket))),
    );
    const wins = picks.map((games, index) =>
      Math.round(
        games * (0.5 + 0.035 * Math.sin(id * 7) + 0.012 * drift(index)),
      ),
    );
    return {heroId: id, picks, wins};
  }),
);
