import {describe, expect, it} from 'vitest';
import {
  ATTACKS,
  damageTaken,
  gameKindOf,
  holds,
  studyMatch,
  summaryOf,
} from '../..';
import {readChanged, unitOf} from './support';

describe('the kind of a game', () => {
  const idle = ({players}) =>
    players.slice(5).forEach(player => (player.xp_per_min = 0));
  it.each([
    ['normal', {}],
    ['normal', {game_mode: 2, lobby_type: 1, human_players: 0}],
    ['turbo', {game_mode: 23, lobby_type: 0}],
    ['ability_draft', {game_mode: 18, lobby_type: 0}],
    ['bots', {lobby_type: 4}],
    ['bots', {game_mode: 23, lobby_type: 1, human_players: 9}],
    ['event', {game_mode: 20}],
    ['event', {game_mode: 99}],
    ['event', {lobby_type: 12}],
    ['unscored', {radiant_win: null}],
    ['walkover', idle],
  ])('is %s with %j', (kind, change) => {
    const match = readChanged(payload =>
      typeof change === 'function'
        ? change(payload)
        : Object.assign(payload, change),
    );
    expect(gameKindOf(match)).toBe(kind);
    const {habits} = summaryOf(studyMatch(match), 0);
    expect(Object.keys(habits).length > 0).toBe(
      kind === 'normal' || kind === 'turbo',
    );
  });
});

describe('the reader', () => {
  it("judges a ward's end by its age and its attacker", () => {
    const {timeline} = readChanged(({players}) => {
      const ends = [
        [460, unitOf(players[0])],
        [460, 'npc_dota_observer_wards'],
        [200, unitOf(players[7])],
        [200, 'npc_dota_badguys_tower1_mid'],
      ];
      players[0].obs_log = [0, 1, 2, 3, 4].map(ehandle => ({
        time: 100,
        ehandle,
        x: 130.9,
        y: 163.9,
      }));
      players[0].obs_left_log = ends.map(([time, attackername], ehandle) => ({
        time,
        ehandle,
        attackername,
      }));
    });
    const own = timeline.wards.filter(
      ward => ward.player === 0 && ward.kind === 'observer',
    );
    expect(own[0]).toMatchObject({x: 130.9, y: 163.9});
    expect(own.map(({end}) => end && [end.destroyed, end.destroyer])).toEqual([
      [false, null],
      [false, null],
      [true, 7],
      [true, null],
      null,
    ]);
  });

  it('gives damage taken by hero and spell, without self-damage or nonsense', () => {
    const {timeline} = readChanged(({players}) => {
      const victim = unitOf(players[0]);
      players.forEach(player => (player.damage_targets = {}));
      players[0].damage_targets = {soul_ring: {[victim]: 900}};
      players[6].damage_targets = {
        null: {[victim]: 50},
        blade_mail: {[victim]: 70},
        odd: {[victim]: 'x'},
        odder: 3,
      };
    });
    expect(damageTaken(timeline, 0)).toEqual([
      {dealer: 6, source: 'blade_mail', amount: 70},
      {dealer: 6, source: ATTACKS, amount: 50},
    ]);
  });

  it('sorts killers that are not heroes into kinds', () => {
    const {timeline} = readChanged(({players}) => {
      players[0].killed_by = {
        [unitOf(players[5])]: 4,
        npc_dota_badguys_tower2_top: 1,
        npc_dota_badguys_siege: 1,
        npc_dota_creep_badguys_melee: 1,
        npc_dota_miniboss: 1,
      };
    });
    expect(timeline.players[0].nonHeroKillers).toEqual({
      tower: 1,
      creep: 2,
      tormentor: 1,
    });
  });

  it('keeps only the picks that were played, and the bans that held', () => {
    const {draft, players} = readChanged(payload => {
      const played = payload.players[9].hero_id;
      payload.picks_bans = [
        {is_pick: true, hero_id: played, team: 1, order: 3},
        {is_pick: true, hero_id: 999, team: 0, order: 2},
        {is_pick: false, hero_id: played, team: 0, order: 1},
        {is_pick: false, hero_id: 998, team: 0, order: 0},
      ];
    });
    expect(draft).toEqual([
      {heroId: 998, side: 'radiant', isPick: false},
      {heroId: players[9].heroId, side: 'dire', isPick: true},
    ]);
  });

  it('takes the patch from the file, else from the date, and guesses no newer one', () => {
    const patchOf = patch =>
      readChanged(payload =>
        Object.assign(payload, {patch, start_time: 1_775_837_142}),
      ).patch;
    expect([59, undefined, 999].map(patchOf)).toEqual(['7.40', '7.41', null]);
  });

  it('does without detail that is damaged', () => {
    const {timeline, draft} = readChanged(payload => {
      Object.assign(payload.players[2], {lane_pos: 'x', obs_left_log: [{}]});
      payload.picks_bans = [1];
    });
    expect(draft).toEqual([]);
    expect(
      ['lanePlaces', 'wardEnds', 'wardPlaces'].map(kind =>
        holds(timeline, kind),
      ),
    ).toEqual([false, false, true]);
  });
});
