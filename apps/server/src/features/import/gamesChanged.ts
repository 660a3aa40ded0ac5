import type {Subscription} from '../../core/context';
import type {Tx} from '../../core/database';
import {gameRecorded, gamesRestudied, matchRefetched} from '../matches/hooks';
import {gamesImported, timelineArrived} from './hooks';

/** For a feature that stores a reply made from a user's games: `outdate` runs whenever those games change. The users are locked. */
export function onGamesChanged(
  outdate: (tx: Tx, userIds: string[]) => Promise<void>,
): Subscription[] {
  return [
    gamesImported.subscribe((_ctx, tx, {user}) => outdate(tx, [user.id])),
    gamesRestudied.subscribe((_ctx, tx, {user}) => outdate(tx, [user.id])),
    gameRecorded.subscribe((_ctx, tx, {user}) => outdate(tx, [user.id])),
    ...[timelineArrived, matchRefetched].map(hook =>
      hook.subscribe((_ctx, tx, {games}) =>
        outdate(
          tx,
          games.map(game => game.userId),
        ),
      ),
    ),
  ];
}
