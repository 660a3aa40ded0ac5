import {describe, expect, it} from 'vitest';
import {changed, readChanged} from './support';

const SERIES = ['times', 'gold_t', 'xp_t', 'lh_t', 'dn_t'];
const clean = readChanged().timeline;
const {duration} = changed();

const withEachPlayer = change =>
  readChanged(({players}) => players.forEach(change)).timeline;
const withFirstPlayer = fields =>
  readChanged(({players}) => Object.assign(players[0], fields)).timeline
    .players[0];
const withObjectives = (...objectives) =>
  readChanged(match => Object.assign(match, {objectives})).timeline;

describe('the totals', () => {
  it('are absent from an unparsed match', () => {
    expect(
      withEachPlayer(player => SERIES.forEach(key => delete player[key])),
    ).toBeNull();
  });

  it('stop at the end of the game', () => {
    const timeline = withEachPlayer(player =>
      SERIES.forEach(key => player[key].push(player[key].at(-1) + 60)),
    );
    expect(timeline).toEqual(clean);
  });

  it('follow `times` when it starts late', () => {
    const timeline = withEachPlayer(player =>
      SERIES.forEach(key => player[key].splice(0, 2)),
    );
    expect(timeline.sampleTimes[0]).toBe(120);
    expect(timeline.players[0].gold[8]).toBe(clean.players[0].gold[10]);
  });

  it('are dropped when the parse began mid-game with its clock at zero', () => {
    expect(withEachPlayer(player => (player.gold_t[0] = 12_000))).toBeNull();
  });

  it('keep net worth apart from gold earned', () => {
    const netWorth = clean.sampleTimes.map(() => 600);
    expect(clean.players[0].netWorth).toBeNull();
    expect(withFirstPlayer({networth_t: netWorth})).toMatchObject({
      netWorth,
      gold: clean.players[0].gold,
    });
  });
});

describe('the logs', () => {
  it('are marked as missing where the source stripped them', () => {
    const timeline = withEachPlayer(player =>
      ['kills_log', 'deaths_log', 'purchase_log'].forEach(
        key => delete player[key],
      ),
    );
    expect(timeline).toMatchObject({deaths: []});
    expect(timeline.dataKinds).not.toContain('kills');
    expect(clean.dataKinds).toContain('kills');
  });

  it('keep purchases before the horn and repeats, but none after the end', () => {
    const purchase_log = [
      {time: 1568, key: 'gem'},
      {time: -89, key: 'tango', charges: 3},
      {time: 1900, key: 'gem'},
      {time: duration + 1, key: 'rapier'},
    ];
    expect(withFirstPlayer({purchase_log}).purchases).toEqual([
      {timeSec: -89, item: 'tango'},
      {timeSec: 1568, item: 'gem'},
      {timeSec: 1900, item: 'gem'},
    ]);
  });

  it('count a rune once, whatever the type of its key', () => {
    const runes_log = [
      {time: 0, key: 5},
      {time: 0, key: '5'},
      {time: 360, key: 1},
    ];
    expect(withFirstPlayer({runes_log}).runeTimes).toEqual([0, 360]);
  });

  it('take negative stuns and the jungle for unknown', () => {
    expect(withFirstPlayer({stuns: -3.2, lane: 4})).toMatchObject({
      stunSec: null,
      lane: null,
    });
  });

  it('time an abandon by the disconnect that lasted', () => {
    const connection_log = [
      {time: 100, event: 'disconnect'},
      {time: 160, event: 'reconnect'},
      {time: 900, event: 'disconnect'},
    ];
    expect(withFirstPlayer({connection_log, leaver_status: 3}).leftAtSec).toBe(
      900,
    );
    expect(
      withFirstPlayer({connection_log, leaver_status: 1}).leftAtSec,
    ).toBeNull();
  });

  it('keep a fight before the horn, and cut the last one at the end', () => {
    const {fights} = readChanged(({teamfights}) => {
      Object.assign(teamfights[0], {start: -44, end: 5});
      teamfights.at(-1).end = duration + 15;
    }).timeline;
    expect([fights[0].startSec, fights.at(-1).endSec]).toEqual([-44, duration]);
  });
});

describe('the objectives', () => {
  it("name a building's owner, and no killer for a creep's last hit", () => {
    const {buildings} = withObjectives(
      {
        time: 700,
        type: 'building_kill',
        key: 'npc_dota_goodguys_tower1_bot',
        player_slot: 130,
      },
      {
        time: 1800,
        type: 'building_kill',
        key: 'npc_dota_badguys_range_rax_mid',
        slot: -1,
      },
    );
    expect(buildings).toEqual([
      {
        timeSec: 700,
        owner: 'radiant',
        kind: 'tower',
        tier: 1,
        lane: 'bottom',
        killer: 7,
      },
      {
        timeSec: 1800,
        owner: 'dire',
        kind: 'rangedBarracks',
        tier: null,
        lane: 'middle',
        killer: null,
      },
    ]);
  });

  it('are read from the chat messages of the oldest parses', () => {
    const {buildings} = withObjectives(
      {time: 700, type: 'CHAT_MESSAGE_TOWER_KILL', team: 2},
      {time: 1800, type: 'CHAT_MESSAGE_BARRACKS_KILL', key: '64'},
    );
    expect(buildings).toMatchObject([
      {owner: 'dire', kind: 'tower'},
      {owner: 'radiant', kind: 'meleeBarracks'},
    ]);
  });

  it('give Roshan to team 2 or 3, and to no other', () => {
    const kills = [2, 3, -1].map(team => ({
      time: 1500,
      type: 'CHAT_MESSAGE_ROSHAN_KILL',
      team,
    }));
    expect(withObjectives(...kills).roshanKills.map(kill => kill.side)).toEqual(
      ['radiant', 'dire'],
    );
  });
});
