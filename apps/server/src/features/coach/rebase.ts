import {rebaseFocus} from '@gma/analysis';
import {latestGames} from '../matches/coachGames';
import {gamesRestudied} from '../matches/hooks';
import {coachingOf, writeView} from './view';

/** Only the open focus moves. Goals and past reports, with their own focus and grade, stay as they were. */
export const rebaseOpenFocus = gamesRestudied.subscribe(
  async (ctx, tx, {user}) => {
    const coaching = await coachingOf(ctx, tx, user);
    const focus =
      coaching.focus &&
      rebaseFocus(
        coaching.focus,
        await latestGames(tx, user.id),
        ctx.clock.now().getTime(),
      );
    await writeView(ctx, tx, user, {...coaching, focus});
  },
);
