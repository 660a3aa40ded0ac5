import {UpstreamError} from '../upstream';
import type {MatchSource} from './types';

/** Marks a cursor as the match-data server's. */
const ON_SERVER = 'server:';

/** Steam knows of new games and privacy first. The match-data server has timelines, ranks and old games. */
export function pairedSource(
  steam: MatchSource,
  server: MatchSource,
): MatchSource {
  return {
    ...steam,
    bringsReplays: true,
    requestParse: server.requestParse,
    async profile(accountId, urgency) {
      const [named, ranked] = await Promise.all([
        steam.profile(accountId, urgency),
        // Without it the stored bracket stays.
        server.profile(accountId, urgency).catch(() => null),
      ]);
      return named ? {...named, bracket: ranked?.bracket} : ranked;
    },
    async history(accountId, cursor, urgency) {
      if (cursor?.startsWith(ON_SERVER)) {
        const older = await server.history(
          accountId,
          cursor.slice(ON_SERVER.length),
          urgency,
        );
        return older === 'private'
          ? older
          : {
              ...older,
              nextCursor: older.nextCursor && ON_SERVER + older.nextCursor,
            };
      }
      const page = await steam.history(accountId, cursor, urgency);
      // Steam stops at 500 games, so the end of a long history is not the real end.
      return page !== 'private' && cursor && !page.nextCursor
        ? {...page, nextCursor: `${ON_SERVER}0`}
        : page;
    },
    async match(ref, urgency) {
      const match = await server.match(ref, urgency).catch(error => {
        if (!ref.locator || !(error instanceof UpstreamError)) {
          throw error;
        }
        return null;
      });
      return match ?? steam.match(ref, urgency);
    },
  };
}
