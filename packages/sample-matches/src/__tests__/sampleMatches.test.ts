import {abilityById, confirmedDeaths, itemById, sumBy} from '@gma/analysis';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {SAMPLE_PLAYERS, sampleHistory, sampleMatch, samplePayload} from '..';

const DAY_SEC = 86_400;
const NOW = 1_800_000_000;
const idOf = name =>
  SAMPLE_PLAYERS.find(player => player.name === name).accountId;
const REGULAR = idOf('Sample Carry');
const mean = (list, value) => sumBy(list, value) / list.length;

describe('the histories', () => {
  it('give the regular 60 ended games up to today, and the newcomer 3, at any time', () => {
    fc.assert(
      fc.property(fc.integer({min: 1.76e9, max: 4e9}), now => {
        const games = sampleHistory(REGULAR, now);
        expect(games).toHaveLength(60);
        expect(games[0].endedAt).toBeLessThanOrEqual(now);
        expect(games[0].endedAt).toBeGreaterThan(now - DAY_SEC);
        expect(sampleHistory(idOf('Sample Newcomer'), now)).toHaveLength(3);
      }),
      {seed: 1, numRuns: 50},
    );
  });

  it('gain games as the clock moves, and change none', () => {
    const today = sampleHistory(REGULAR, NOW);
    const tomorrow = sampleHistory(REGULAR, NOW + DAY_SEC);
    expect(tomorrow[0].startedAt).toBeGreaterThan(NOW);
    expect(tomorrow).toEqual(expect.arrayContaining(today.slice(0, 50)));
  });

  it('agree with the matches, and never overlap', () => {
    for (const {accountId} of SAMPLE_PLAYERS) {
      sampleHistory(accountId, NOW).forEach((game, index, games) => {
        const match = sampleMatch(game.matchId);
        expect(match.players.map(player => player.accountId)).toContain(
          accountId,
        );
        expect([match.startedAt, match.startedAt + match.durationSec]).toEqual([
          game.startedAt,
          game.endedAt,
        ]);
        expect(game.endedAt).toBeLessThan(
          games[index - 1]?.startedAt ?? Infinity,
        );
      });
    }
  });

  it("give a friend some of the regular's games and some of their own", () => {
    const regular = sampleHistory(REGULAR, NOW).map(game => game.matchId);
    const shared = sampleHistory(idOf('Sample Support'), NOW).map(game =>
      regular.includes(game.matchId),
    );
    expect(new Set(shared)).toEqual(new Set([true, false]));
  });

  it("lack a replay only for the regular's three oldest games", () => {
    const parsed = sampleHistory(REGULAR, NOW).map(
      game => sampleMatch(game.matchId).timeline !== null,
    );
    expect(parsed).toEqual([...Array(57).fill(true), false, false, false]);
  });

  it('are empty for the private profile and for strangers', () => {
    expect([
      sampleHistory(idOf('Sample Private'), NOW),
      sampleHistory(7, NOW),
    ]).toEqual([[], []]);
  });
});

describe('the matches', () => {
  const matches = Array.from({length: 300}, (_, slot) =>
    sampleMatch(99_000_416_000 + slot * 10),
  );
  const normal = matches.filter(match => match.queue !== 'turbo');

  it('depend on their ID alone', () => {
    expect(samplePayload(matches[0].id)).toEqual(samplePayload(matches[0].id));
    expect(
      [0, 8929364604, matches[0].id + 0.5, matches[0].id + 9, NaN].map(
        sampleMatch,
      ),
    ).toEqual(Array(5).fill(null));
  });

  it('have ten heroes, and a scoreboard that agrees with the logs', () => {
    for (const match of matches) {
      const deaths = confirmedDeaths(match, match.timeline);
      const count = (role, player) =>
        deaths.filter(death => death[role] === player).length;
      expect(new Set(match.players.map(line => line.heroId)).size).toBe(10);
      expect(match.players.map(line => [line.kills, line.deaths])).toEqual(
        match.players.map((_, player) => [
          count('killer', player),
          count('player', player),
        ]),
      );
    }
  });

  it('keep the results that earlier releases showed', () => {
    expect(
      matches
        .slice(0, 3)
        .map(({winner, score, players}) => [
          winner,
          score.radiant,
          score.dire,
          players[9].gpm,
          players[9].items.length,
        ]),
    ).toEqual([
      ['radiant', 48, 10, 369, 4],
      ['dire', 30, 42, 279, 4],
      ['radiant', 25, 21, 886, 6],
    ]);
  });

  it('hold every kind of replay data, with Aegis steals and reconnects in a few', () => {
    for (const {timeline, draft, patch} of matches) {
      expect(timeline.dataKinds).toHaveLength(14);
      expect(draft.filter(choice => choice.isPick)).toHaveLength(10);
      expect(patch).toMatch(/^7\./);
    }
    const share = has => mean(matches, ({timeline}) => Number(has(timeline)));
    expect(
      share(({aegises}) => aegises.some(aegis => aegis.stolen)),
    ).toBeGreaterThan(0.01);
    expect(share(({connections}) => connections.length > 0)).toBeGreaterThan(
      0.01,
    );
  });

  it('have spells, damage, wards and places that agree with the scoreboard', () => {
    for (const {players, timeline} of matches.slice(0, 60)) {
      timeline.players.forEach((own, player) => {
        const learnt = players[player].skills.map(id => abilityById(id).key);
        expect(learnt).toEqual(
          expect.arrayContaining(Object.keys(own.spellsCast)),
        );
        for (const [key, casts] of Object.entries(own.spellsCast)) {
          const inFights = sumBy(
            timeline.fights,
            fight => fight.players[player].spellsCast[key] ?? 0,
          );
          expect(casts).toBeGreaterThanOrEqual(inFights);
        }
        expect(sumBy(Object.values(own.damageDealt).flat(), Number)).toBe(
          players[player].heroDamage,
        );
        expect(
          timeline.wards.filter(
            ({kind, end}) => kind === 'observer' && end?.destroyer === player,
          ),
        ).toHaveLength(own.observersKilled);
        const {x, y} = own.lanePlaces[0];
        const lane = y - x > 40 ? 'top' : x - y > 40 ? 'bottom' : 'middle';
        expect([own.lane, 'middle']).toContain(lane);
      });
      for (const fight of timeline.fights) {
        const victims = fight.players.flatMap(part => part.victims);
        fight.players.forEach(({deaths, deathPlaces}, player) => {
          expect(deathPlaces).toHaveLength(deaths);
          expect(victims.filter(victim => victim === player)).toHaveLength(
            deaths,
          );
        });
      }
    }
  });

  it('give everybody skills, and items that their gold could pay for', () => {
    for (const {players, durationSec} of matches) {
      for (const {skills, level, items, gpm} of players) {
        expect(skills.length).toBeGreaterThan(5);
        expect(skills.length).toBeLessThanOrEqual(level);
        expect(items.length).toBeGreaterThan(0);
        expect(sumBy(items, id => itemById(id).cost)).toBeLessThan(
          700 + (gpm * durationSec) / 60,
        );
      }
    }
  });

  it("lose towers in order, and end with the loser's Ancient", () => {
    for (const {timeline, winner, durationSec} of matches) {
      const fallen = {};
      for (const {kind, owner, lane, tier} of timeline.buildings) {
        if (kind === 'tower' && lane) {
          expect(tier).toBe((fallen[owner + lane] ?? 0) + 1);
          fallen[owner + lane] = tier;
        }
      }
      expect(timeline.buildings.at(-1)).toMatchObject({
        kind: 'ancient',
        timeSec: durationSec,
      });
      expect(timeline.buildings.at(-1).owner).not.toBe(winner);
    }
  });

  it('mostly go to the side ahead at 20:00, with some comebacks', () => {
    const held = mean(normal, ({players, timeline, winner}) =>
      Number(
        sumBy(
          [...players.keys()],
          index =>
            timeline.players[index].gold[20] *
            (players[index].side === winner ? 1 : -1),
        ) > 0,
      ),
    );
    expect(held).toBeGreaterThan(0.65);
    expect(held).toBeLessThan(0.9);
  });

  it('give the regular the farm of an ordinary carry, in every queue', () => {
    const gpm = mean(
      normal,
      match => match.players.find(line => line.accountId === REGULAR).gpm,
    );
    expect(gpm).toBeGreaterThan(480);
    expect(gpm).toBeLessThan(620);
    expect(new Set(matches.map(match => match.queue))).toEqual(
      new Set(['ranked', 'unranked', 'turbo']),
    );
  });
});
