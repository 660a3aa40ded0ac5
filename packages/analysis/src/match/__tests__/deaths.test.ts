import {describe, expect, it} from 'vitest';
import {confirmedDeaths} from '../..';
import {clearDeaths, readChanged, unitOf} from './support';

const WRAITH_KING = 42;
const UNKNOWN_HERO = 9999;

/** The first player's citable deaths, where an enemy's log names them at `times`. */
function deathsOf(scoreboard, times, change = _payload => {}) {
  const match = readChanged(payload => {
    clearDeaths(payload);
    const {0: victim, 5: killer} = payload.players;
    victim.deaths = scoreboard;
    change(payload);
    const key =
      victim.hero_id === UNKNOWN_HERO ? 'npc_dota_hero_new' : unitOf(victim);
    killer.kills_log = times.map(time => ({time, key}));
  });
  return confirmedDeaths(match, match.timeline);
}

const timesOf = (...args) => deathsOf(...args).map(death => death.timeSec);
const aegisAt = time => payload =>
  payload.objectives.push({time, type: 'CHAT_MESSAGE_AEGIS', player_slot: 0});
const first = fields => payload => Object.assign(payload.players[0], fields);

describe("deaths rebuilt from the enemies' kills", () => {
  it('name the victim and the killer, even before the horn', () => {
    expect(deathsOf(2, [-29, 900])).toMatchObject([
      {timeSec: -29, player: 0, killer: 5, boughtBack: false},
      {timeSec: 900, player: 0, killer: 5},
    ]);
  });

  it('leave out an Aegis revival', () => {
    expect(timesOf(1, [1300, 1700], aegisAt(1200))).toEqual([1700]);
  });

  it('keep a death after the Aegis ran out', () => {
    expect(timesOf(1, [1550], aegisAt(1200))).toEqual([1550]);
  });

  it("leave out Wraith King's Reincarnation", () => {
    expect(timesOf(1, [1300, 1310], first({hero_id: WRAITH_KING}))).toEqual([
      1310,
    ]);
  });

  it('never outnumber the scoreboard, as with clones or a Spirit Bear', () => {
    expect(timesOf(1, [1300, 1300])).toEqual([1300]);
    expect(timesOf(1, [600, 1300])).toHaveLength(1);
    expect(timesOf(0, [600])).toEqual([]);
  });

  it('invent no time for one that was not logged', () => {
    expect(timesOf(3, [600, 1300])).toEqual([600, 1300]);
  });

  it('end at a buyback, so that dying again counts', () => {
    expect(
      deathsOf(2, [1800, 1825], first({buyback_log: [{time: 1805}]})),
    ).toMatchObject([
      {backAtSec: 1805, boughtBack: true},
      {timeSec: 1825, boughtBack: false},
    ]);
  });

  it('are found for a hero that our tables lack', () => {
    expect(timesOf(1, [600], first({hero_id: UNKNOWN_HERO}))).toEqual([600]);
  });
});

describe("a player's own deaths_log", () => {
  it('is not doubled by the kills, and adds deaths to towers', () => {
    const deaths = deathsOf(2, [600], ({players}) => {
      players[0].deaths_log = [
        {time: 600, key: unitOf(players[5])},
        {time: 900, key: 'npc_dota_badguys_tower1_mid'},
      ];
    });
    expect(deaths).toMatchObject([
      {timeSec: 600, killer: 5},
      {timeSec: 900, killer: null},
    ]);
  });
});
