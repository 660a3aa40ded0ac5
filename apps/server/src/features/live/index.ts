import type {Feature} from '../../core/feature';
import {checkAwaitedMatches} from './awaitedMatches';
import {companionRoutes} from './companionRoutes';
import {forgetOldGuesses} from './guesses';
import {phoneRoutes, phoneSocket} from './phoneRoutes';
import {endSilentGames, unpairLapsedPlans, unpairOnSignOut} from './sessions';

export const liveFeature: Feature = {
  name: 'live',
  sweeps: [
    checkAwaitedMatches,
    endSilentGames,
    unpairLapsedPlans,
    forgetOldGuesses,
  ],
  hooks: [unpairOnSignOut],
  routes(api, ctx) {
    phoneRoutes(api, ctx);
    phoneSocket(api, ctx);
    companionRoutes(api, ctx);
  },
};
