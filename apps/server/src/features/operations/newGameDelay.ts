import {SECOND_MS} from '../../core/clock';
import {durations} from '../../core/metrics';
import {gamesImported} from '../import/hooks';

const delays = durations(
  'gma_new_game_delay_seconds',
  'From the end of a game to its import, which is when notifications of it begin',
  [],
);

export const measureNewGameDelay = gamesImported.subscribe(
  async (ctx, _tx, {games}) => {
    for (const {arrival, startedAt, durationSec} of games) {
      if (arrival === 'new') {
        const sinceStartMs = ctx.clock.now().getTime() - startedAt.getTime();
        delays(ctx).observe(sinceStartMs / SECOND_MS - durationSec);
      }
    }
  },
);
