import {
  LIVE_ABANDONED_MS,
  LIVE_SILENCE_MS,
  type LiveDraft,
  type LiveEnd,
  type LiveEvent,
  type LivePulse,
  type LiveSession,
  type LiveTimer,
  type LiveTip,
  type NextItem,
} from '@gma/contract';
import clamp from 'lodash/clamp';

/** All that the Live screen shows. Its times are by the phone's own clock. */
export interface Board {
  state: LiveSession['state'];
  simulated: boolean;
  code: {digits: string; expiresAt: number} | null;
  /** When the game's feed was last heard. */
  heardAt: number | null;
  pulse: LivePulse | null;
  draft: LiveDraft | null;
  /** The newest first. */
  tips: LiveTip[];
  items: NextItem[];
  timers: LiveTimer[];
  end: LiveEnd | null;
}

export function applyEvent(
  board: Board | null,
  {type, payload}: LiveEvent,
  now: number,
): Board | null {
  if (type === 'state') {
    const {session, codeLeftMs, silentMs, pulse, simulated} = payload;
    return {
      state: session.state,
      simulated,
      code:
        codeLeftMs === null
          ? null
          : {digits: session.pairCode, expiresAt: now + codeLeftMs},
      heardAt: silentMs === null ? null : now - silentMs,
      pulse,
      draft: null,
      tips: [],
      items: [],
      timers: [],
      end: null,
    };
  }
  if (!board) {
    return null;
  }
  switch (type) {
    case 'draft':
      return {...board, draft: payload};
    case 'tip':
      return {...board, tips: [payload, ...board.tips]};
    case 'items':
      return {...board, items: payload};
    case 'timer':
      return {...board, timers: payload};
    case 'end':
      return {...board, end: payload};
    case 'heartbeat':
      return {...board, pulse: payload, heardAt: now};
  }
}

export function isPlaying({state}: Board): boolean {
  return state === 'draft' || state === 'in_game';
}

export function isHeard({heardAt}: Board, now: number): boolean {
  return heardAt !== null && now - heardAt < LIVE_SILENCE_MS;
}

/** Between games, closing Dota 2 is no fault. */
export function hasLostFeed(board: Board, now: number): boolean {
  return isPlaying(board) && !isHeard(board, now);
}

/** The backend ends a long-silent game too, but the phone may not be able to hear that. */
export function withoutAbandonedGame(board: Board, now: number): Board {
  return isPlaying(board) && now - (board.heardAt ?? now) >= LIVE_ABANDONED_MS
    ? {...board, state: 'waiting', pulse: null}
    : board;
}

/** The clock runs on between posts, but not in a pause, and not once the feed is lost. */
export function gameClockOf({pulse, heardAt}: Board, now: number): number {
  if (!pulse || pulse.paused || heardAt === null) {
    return pulse?.clockSec ?? 0;
  }
  const sinceMs = clamp(now - heardAt, 0, LIVE_SILENCE_MS);
  return pulse.clockSec + Math.floor(sinceMs / 1000);
}
