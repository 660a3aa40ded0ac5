import {LIVE_SILENCE_MS, LIVE_SOCKET_PATH, LiveEvent} from '@gma/contract';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {queryClient} from '@core/api';
import {openSocket} from '@core/socket';
import {meQuery} from '@shared/queries/me';
import {liveSessionQuery} from '../queries/session';
import {
  applyEvent,
  hasLostFeed,
  withoutAbandonedGame,
  type Board,
} from '../services/board';

const TICK_MS = 1000;

interface Following {
  board: Board | null;
  now: number;
  isDisconnected: boolean;
}

/** Follows the session for as long as the screen is in view. */
export function useBoard(code: string): Following {
  const [heard, setBoard] = useState<Board | null>(null);
  const [downAt, setDownAt] = useState<number | null>(null);
  const [now, setNow] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      const ticker = setInterval(() => setNow(Date.now()), TICK_MS);
      const close = openSocket({
        path: LIVE_SOCKET_PATH,
        frames: LiveEvent,
        hello: {code},
        onFrame(event) {
          const at = Date.now();
          setNow(at);
          setDownAt(null);
          setBoard(before => applyEvent(before, event, at));
        },
        onDown(refusal) {
          setDownAt(since => since ?? Date.now());
          if (refusal) {
            void queryClient.invalidateQueries(liveSessionQuery);
            void queryClient.invalidateQueries(meQuery);
          }
        },
      });
      return () => {
        clearInterval(ticker);
        close();
      };
    }, [code]),
  );

  const board = heard && withoutAbandonedGame(heard, now);
  const isDown = downAt !== null && (!board || now - downAt >= LIVE_SILENCE_MS);
  return {
    board,
    now,
    isDisconnected: isDown || (board !== null && hasLostFeed(board, now)),
  };
}
