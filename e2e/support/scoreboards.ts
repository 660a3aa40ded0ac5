import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from '.';

export const HOUR_MS = 3_600_000;

/** Gives this file's tests a backend that reads a folder of its own, and returns how to play games into it. */
export function playFromFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'gma-games-'));
  let lastMatchId = 7_100_000_000;
  test.use({matchesDir: folder});
  test.afterAll(() => rmSync(folder, {recursive: true, force: true}));

  /** Writes scoreboards of the player's games, one an hour from `from`. */
  return function play(accountId: number, from: number, deaths: number[]) {
    return deaths.map((own, index) => {
      const match = {
        match_id: ++lastMatchId,
        start_time: (from + index * HOUR_MS) / 1000,
        duration: 2400,
        radiant_win: index % 2 === 0,
        game_mode: 22,
        lobby_type: 7,
        players: Array.from({length: 10}, (_, seat) => ({
          account_id: seat === 0 ? accountId : null,
          player_slot: seat < 5 ? seat : 123 + seat,
          hero_id: [8, 13, 2, 26, 5, 1, 17, 29, 20, 31][seat],
          kills: 6,
          deaths: seat === 0 ? own : 6,
          assists: 12,
          last_hits: 280 - 60 * (seat % 5),
          gold_per_min: 640 - 80 * (seat % 5),
          xp_per_min: 750 - 60 * (seat % 5),
        })),
      };
      writeFileSync(
        join(folder, `${match.match_id}.json`),
        JSON.stringify(match),
      );
      return match.match_id;
    });
  };
}
