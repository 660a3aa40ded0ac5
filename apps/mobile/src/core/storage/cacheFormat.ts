import attempt from 'lodash/attempt';
import sortBy from 'lodash/sortBy';
import {z} from 'zod';
import {keptKindOf} from './keptQueries';

/** Android cannot read back a stored value of 2 MB or more. */
export const MOST_CACHE_BYTES = 1_500_000;

const Entry = z.object({
  key: z.array(z.unknown()),
  readAt: z.number(),
  data: z.unknown(),
});
export type Entry = z.infer<typeof Entry>;

const StoredCache = z.object({
  version: z.int().min(1),
  owner: z.string(),
  entries: z.array(Entry),
});

/**
 * The first takes version 1 to 2, and so on. Add one when a kept query's key changes, or its
 * schema no longer accepts what an earlier release stored.
 */
const MIGRATIONS: ((entries: Entry[]) => Entry[])[] = [
  entries => entries.map(pageMatchList),
];

const UnpagedMatches = z.object({
  matches: z.array(z.unknown()),
  complete: z.boolean(),
});

/** Version 1 kept the match list as rows, with no cursor. The refetch at launch brings a real one. */
function pageMatchList(entry: Entry): Entry {
  const {data: list} = UnpagedMatches.safeParse(entry.data);
  if (!list) {
    return entry;
  }
  const page = {
    matches: list.matches,
    nextCursor: list.complete ? null : '',
    private: false,
  };
  return {...entry, data: {pages: [page], pageParams: ['']}};
}

/** The kept entries that fit: what the tabs show, then the details read most recently. */
export function writeCache(owner: string, entries: Entry[]): string {
  const wanted = sortBy(
    entries.flatMap(entry => {
      const kind = keptKindOf(entry.key);
      return kind ? [{entry, kind}] : [];
    }),
    [({kind}) => !!kind.isDetail, ({entry}) => -entry.readAt],
  );
  const version = MIGRATIONS.length + 1;
  const kept: Entry[] = [];
  let bytes = bytesOf({version, owner, entries: []});
  for (const {entry, kind} of wanted) {
    const stored = {...entry, data: kind.trim?.(entry.data) ?? entry.data};
    const size = bytesOf(stored) + ','.length;
    if (bytes + size <= MOST_CACHE_BYTES) {
      kept.push(stored);
      bytes += size;
    }
  }
  return JSON.stringify({version, owner, entries: kept});
}

/** Nothing of a damaged cache or another owner's. An entry that breaks the contract is left out alone. */
export function readCache(owner: string, text: string): Entry[] {
  const {data: stored} = StoredCache.safeParse(attempt(JSON.parse, text));
  if (stored?.owner !== owner) {
    return [];
  }
  return MIGRATIONS.slice(stored.version - 1)
    .reduce((entries, migrate) => migrate(entries), stored.entries)
    .flatMap(entry => {
      const parsed = keptKindOf(entry.key)?.schema.safeParse(entry.data);
      return parsed?.success ? [{...entry, data: parsed.data}] : [];
    });
}

function bytesOf(value: object): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
