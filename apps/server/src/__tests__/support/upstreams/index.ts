import {loopback} from './loopback';
import {matchDataAnswers} from './matchData';
import {openIdAnswer} from './openIdProvider';
import {STEAM_KEY, steamAnswer} from './steamApi';
import {World} from './World';

export type Sources = 'steam' | 'server' | 'both';
export const DATA_KEY = '0b5e55ed-0000-4000-8000-00000000cafe';

/** Loopback stand-ins for Steam's sign-in, Steam's Web API and a match-data server. */
export async function startUpstreams(signsInAs = 1) {
  const world = new World();
  const openId = await loopback(call => openIdAnswer(call, signsInAs));
  const steam = await loopback(call => steamAnswer(world, call));
  const data = await loopback(matchDataAnswers(world));
  return {
    world,
    openId,
    steam,
    data,
    /** Steam's addresses are always set, so that nothing can reach the real ones. */
    env: (sources: Sources | 'none'): Record<string, string> => ({
      STEAM_OPENID_URL: `${openId.url}/openid/login`,
      STEAM_API_URL: steam.url,
      ...(['steam', 'both'].includes(sources) && {STEAM_API_KEY: STEAM_KEY}),
      ...(['server', 'both'].includes(sources) && {
        MATCH_DATA_URL: `${data.url}/api`,
      }),
    }),
    close: () => [openId, steam, data].forEach(each => each.close()),
  };
}
