import {sayReview} from '@gma/wording';
import {heroById, readMatch, reviewOf, SLOTS, studyMatch} from '../..';

// Juggernaut, Lina, Axe, Rubick, Lion against Sven, Puck, Tidehunter, Pudge, Lich.
const HEROES = [8, 25, 2, 86, 26, 18, 13, 29, 14, 31];
const GPM = [600, 550, 450, 330, 280];
const LAST_HITS = [8, 6.5, 5, 1.6, 0.9];
const LANES = [1, 2, 3, 3, 1, 3, 2, 1, 1, 3];

export const [CARRY, MID, OFFLANE, SOFT, HARD] = [0, 1, 2, 3, 4];
export const ENEMY = [5, 6, 7, 8, 9];

/** An even 40-minute loss for Radiant in OpenDota's shape, in which nothing happens until a test scripts it. */
export function script({minutes = 40, heroes = HEROES} = {}) {
  const times = Array.from({length: minutes + 1}, (_, minute) => minute * 60);
  const ramp = rate =>
    times.map(time => Math.round((rate * time * (0.6 + time / 6000)) / 60));
  const players = heroes.map((hero_id, player) => ({
    player_slot: SLOTS[player],
    account_id: 100 + player,
    rank_tier: 43,
    hero_id,
    leaver_status: 0,
    level: 22,
    kills: 0,
    deaths: 0,
    assists: 8,
    denies: 5,
    last_hits: Math.round(LAST_HITS[player % 5] * minutes),
    gold_per_min: GPM[player % 5],
    xp_per_min: GPM[player % 5] + 150,
    hero_damage: 40 * GPM[player % 5],
    tower_damage: 1000,
    hero_healing: 0,
    times,
    gold_t: ramp(GPM[player % 5]),
    xp_t: ramp(GPM[player % 5] + 150),
    lh_t: ramp(LAST_HITS[player % 5]),
    dn_t: ramp(0.4),
    lane: LANES[player],
    kills_log: [],
    buyback_log: [],
    purchase_log: [{time: -80, key: 'tango'}],
    obs_log: [],
    sen_log: [],
  }));
  const payload = {
    match_id: 1,
    start_time: 1_790_000_000,
    duration: minutes * 60,
    radiant_win: false,
    game_mode: 22,
    lobby_type: 7,
    players,
    objectives: [],
    teamfights: [],
  };
  const game = {
    payload,
    players,
    /** Logs a kill without touching the scoreboard, as a revival is. */
    log(time, victim, killer) {
      players[killer].kills_log.push({
        time,
        key: `npc_dota_hero_${heroById(heroes[victim])?.key ?? 'newcomer'}`,
      });
      return game;
    },
    kill(time, victim, killer = victim < 5 ? 8 : 0) {
      players[victim].deaths++;
      players[killer].kills++;
      return game.log(time, victim, killer);
    },
    /** The victims die `gap` seconds apart. `parts` overrides a player's line in the fight. */
    fight(time, victims, parts = {}, gap = 6) {
      victims.forEach((victim, index) => game.kill(time + gap * index, victim));
      payload.teamfights.push({
        start: time - 15,
        end: time + gap * (victims.length - 1) + 15,
        players: players.map((_, player) => ({
          deaths: Number(victims.includes(player)),
          damage: 1000,
          healing: 0,
          gold_delta: 0,
          item_uses: {},
          ...parts[player],
        })),
      });
      return game;
    },
    objective(time, type, more = {}) {
      payload.objectives.push({time, type, ...more});
      return game;
    },
    building: (time, key) =>
      game.objective(time, 'building_kill', {key: `npc_dota_${key}`}),
    /** Adds gold to every sample from this minute on. */
    gold(player, fromMinute, amount) {
      players[player].gold_t = players[player].gold_t.map(
        (gold, minute) => gold + (minute >= fromMinute ? amount : 0),
      );
      return game;
    },
    own(player, time, key, id) {
      players[player].purchase_log.push({time, key});
      players[player].item_0 = id;
      return game;
    },
    study: () => studyMatch(readMatch(payload)),
    review: (player, earlier = []) =>
      sayReview(reviewOf(game.study(), player, earlier)),
  };
  return game;
}
