import {Dice} from './dice';
import {PERSONAS, REGULAR, type Persona} from './roster';

export interface SampleGame {
  matchId: number;
  /** Unix seconds. */
  startedAt: number;
  endedAt: number;
}

/** What is known of a game without playing it out. */
export interface Fixture extends SampleGame {
  queue: 'ranked' | 'unranked' | 'turbo';
  hasReplay: boolean;
  /** The sample players in it, all on one side; the host first. */
  party: Persona[];
  /** Has decided the above, and goes on to decide the game. */
  dice: Dice;
}

// Time is cut into half-day slots, and each persona hosts one game in each. An ID is
// FIRST_ID + slot x 10 + host, so no clock has a say in what a game is.
const FIRST_ID = 99_000_000_000;
const HOSTS = 10;
const HOUR_SEC = 3600;
const SLOT_SEC = 12 * HOUR_SEC;
const LAST_SLOT = 99_000;

/** The regular's games from before a long break, in June 2025. Their replays have expired. */
const ARCHIVE_HOST = HOSTS - 1;
const ARCHIVE_SLOTS = [40_505, 40_503, 40_501];

export function fixtureOf(matchId: number): Fixture | null {
  const code = matchId - FIRST_ID;
  const slot = Math.floor(code / HOSTS);
  const isArchived =
    code % HOSTS === ARCHIVE_HOST && ARCHIVE_SLOTS.includes(slot);
  const host = isArchived ? REGULAR : PERSONAS[code % HOSTS];
  if (!host || slot < 0 || slot > LAST_SLOT) {
    return null;
  }
  const dice = new Dice(code);
  // The regular's games and the others' own take different halves of a slot, so nobody is in two at once.
  const sharesGame = host === REGULAR && !isArchived;
  const startedAt =
    slot * SLOT_SEC +
    (sharesGame ? 6 * HOUR_SEC : 0) +
    dice.whole(0, 4 * HOUR_SEC);
  const roll = dice.between(0, 1);
  const queue = roll < 0.72 ? 'ranked' : roll < 0.93 ? 'unranked' : 'turbo';
  const minutes = queue === 'turbo' ? dice.around(25, 6) : dice.around(41, 15);
  const guests = PERSONAS.filter(
    guest => sharesGame && dice.chance(guest.joinsRegular),
  );
  return {
    matchId,
    startedAt,
    endedAt: startedAt + Math.round(minutes * 60),
    queue,
    hasReplay: !isArchived,
    party: [host, ...guests],
    dice,
  };
}

/** A sample player's latest ended games, newest first. Empty for a private or unknown account. */
export function sampleHistory(accountId: number, nowSec: number): SampleGame[] {
  const persona = PERSONAS.find(entry => entry.accountId === accountId);
  if (!persona) {
    return [];
  }
  const played = (slot: number, host: number): SampleGame[] => {
    const fixture = fixtureOf(FIRST_ID + slot * HOSTS + host);
    if (!fixture?.party.includes(persona) || fixture.endedAt > nowSec) {
      return [];
    }
    const {matchId, startedAt, endedAt} = fixture;
    return [{matchId, startedAt, endedAt}];
  };
  const hosts = new Set([PERSONAS.indexOf(REGULAR), PERSONAS.indexOf(persona)]);
  const games = ARCHIVE_SLOTS.flatMap(slot => played(slot, ARCHIVE_HOST));
  for (
    let slot = Math.min(Math.floor(nowSec / SLOT_SEC), LAST_SLOT);
    slot >= 0 && games.length < persona.historyLength;
    slot--
  ) {
    games.push(...[...hosts].flatMap(host => played(slot, host)));
  }
  return games
    .sort((a, b) => b.startedAt - a.startedAt)
    .slice(0, persona.historyLength);
}
