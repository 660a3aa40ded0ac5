import {ability_ids} from 'dotaconstants';
import {describe, expect, test} from 'vitest';
import {heroById} from '../../game/heroes';
import {isFightUltimate, spellWeightOf} from '../../heroes/spellWeight';
import {CARRY, HARD, OFFLANE, script, SOFT} from './script';

// Lifestealer, Lina, Doom, Lion, Dazzle against Ursa, Puck, Bristleback, Enigma, Bane.
const HEROES = [54, 25, 69, 26, 50, 70, 13, 99, 33, 3];
const [URSA, PUCK, BRISTLEBACK, ENIGMA, BANE] = [5, 6, 7, 8, 9];
const unit = player => `npc_dota_hero_${heroById(HEROES[player]).key}`;
const idOf = key =>
  Number(Object.keys(ability_ids).find(id => ability_ids[id] === key));

/** Ursa ends with 12 kills and no death. */
function game(skills) {
  const scripted = script({heroes: HEROES});
  scripted.payload.start_time = 1_780_000_000;
  scripted.players.forEach((player, index) => {
    player.ability_upgrades_arr = (skills[index] ?? []).map(idOf);
    player.ability_targets = {};
    player.damage_targets = {};
  });
  for (let kill = 0; kill < 12; kill++) {
    scripted.kill(700 + 130 * kill, (kill % 4) + 1, URSA);
  }
  return scripted;
}

function doomOn(onUrsa, onBristleback) {
  const scripted = game({[OFFLANE]: ['doom_bringer_doom']});
  scripted.players[OFFLANE].ability_targets = {
    doom_bringer_doom: {
      [unit(URSA)]: onUrsa,
      [unit(BRISTLEBACK)]: onBristleback,
    },
  };
  return scripted.review(OFFLANE).heroNotes;
}

describe("the note on the player's hero", () => {
  test('says that a one-target disable missed their best hero, and where it belongs', () => {
    const notes = doomOn(1, 7);
    expect(notes).toContain(
      'Of 8 casts of Doom on enemies, 7 went on Bristleback and 1 on Ursa (12/0).',
    );
    expect(notes).toContain('Doom belongs on Ursa');
  });

  test('praises the same spell on the right hero', () => {
    expect(doomOn(6, 2)).toContain('put Doom on the right hero');
  });

  test('faults damage into a tank only where teammates hit others', () => {
    const notesWith = byTeammate => {
      const scripted = game({});
      const hits = (tank, ursa) => ({
        null: {
          [unit(BRISTLEBACK)]: tank,
          [unit(URSA)]: ursa,
          [unit(PUCK)]: 4000,
        },
      });
      scripted.players[CARRY].damage_targets = hits(10_000, 2000);
      scripted.players[SOFT].damage_targets = hits(...byTeammate);
      return scripted.review(CARRY).heroNotes ?? '';
    };
    expect(notesWith([2000, 10_000])).toContain(
      'spent too much on their front line',
    );
    expect(notesWith([30_000, 9000])).not.toContain('front line');
  });

  test("gives no share of damage that is far above the scoreboard's", () => {
    const scripted = game({});
    scripted.players[CARRY].damage_targets = {
      null: {[unit(BRISTLEBACK)]: 58_000, [unit(URSA)]: 4000},
    };
    expect(scripted.review(CARRY).heroNotes).not.toMatch(
      /damage to Ursa|of your damage/,
    );
  });

  test.each([
    [97, 'magnataur_reverse_polarity', true],
    [71, 'spirit_breaker_charge_of_darkness', false],
  ])(
    'counts fights without a spell only if it is cast inside them: %i, %s',
    (heroId, spell, isCounted) => {
      const scripted = script({heroes: [heroId, ...HEROES.slice(1)]});
      scripted.payload.start_time = 1_780_000_000;
      scripted.players[CARRY].ability_upgrades_arr = [idOf(spell)];
      const parts = HEROES.map(() => ({
        damage: 1000,
        ability_uses: {},
        killed: {},
      }));
      parts[HARD].ability_uses = {dazzle_shallow_grave: 1};
      for (const time of [1000, 1200, 1400, 1600, 1800, 2000]) {
        scripted.fight(time, [HARD, SOFT, PUCK], parts);
      }
      expect(scripted.review(CARRY).heroNotes.includes('in none of')).toBe(
        isCounted,
      );
    },
  );

  test('judges a saving hero who played carry as a damage dealer', () => {
    const omniknight = 57;
    const scripted = script({heroes: [omniknight, ...HEROES.slice(1)]});
    scripted.players[CARRY].hero_damage = 5000;
    expect(scripted.review(CARRY).heroNotes).toContain('As a damage dealer');
  });

  test('keeps a disable for a channel, unless Black King Bar would stop it', () => {
    const scripted = () =>
      game({[SOFT]: ['lion_voodoo'], [ENIGMA]: ['enigma_black_hole']});
    expect(scripted().review(SOFT).heroNotes).toContain(
      "hold Hex for Enigma's Black Hole",
    );
    expect(
      scripted().own(ENIGMA, 1200, 'black_king_bar', 116).review(SOFT)
        .heroNotes,
    ).not.toContain('hold Hex for Enigma');
  });

  test('tells a support who saved only themselves, and whom to hold it for', () => {
    const scripted = game({
      [HARD]: ['dazzle_shallow_grave'],
      [BANE]: ['bane_fiends_grip'],
    });
    scripted.players[HARD].ability_targets = {
      dazzle_shallow_grave: {[unit(HARD)]: 7, [unit(CARRY)]: 1},
    };
    const notes = scripted.review(HARD).heroNotes;
    expect(notes).toContain('needed Shallow Grave for yourself too often');
    expect(notes).toContain("whoever Bane catches with Fiend's Grip");
  });

  test('is left out in Ability Draft', () => {
    const scripted = game({});
    scripted.payload.game_mode = 18;
    expect(scripted.review(SOFT).heroNotes).toBeNull();
  });
});

test('disables outweigh sustained damage, even that of an ultimate', () => {
  const weights = [
    'enigma_black_hole',
    'lion_voodoo',
    'luna_eclipse',
    'luna_lucent_beam',
    'shredder_chakram',
  ].map(spell => spellWeightOf(spell));
  expect(weights).toEqual([4, 3, 2, 1, 0]);
  expect(isFightUltimate('shredder_chakram')).toBe(false);
});

test('fights lived through are not counted while a death has no time', () => {
  const notes = untimed => {
    const scripted = script({heroes: HEROES});
    for (let fight = 0; fight < 8; fight++) {
      scripted.fight(700 + 150 * fight, [fight ? CARRY : HARD, URSA, PUCK], {
        [HARD]: {damage: 300},
      });
    }
    scripted.players[HARD].deaths += untimed;
    return scripted.review(HARD).heroNotes ?? '';
  };
  expect(notes(0)).toContain('You lived through 7 of your 8 fights.');
  expect(notes(1)).not.toContain('You lived through');
});
