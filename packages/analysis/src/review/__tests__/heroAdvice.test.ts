import {ability_ids} from 'dotaconstants';
import {describe, expect, test} from 'vitest';
import {reviewOf} from '../..';
import {CARRY, HARD, MID, OFFLANE, script, SOFT} from './script';

// Lifestealer, Lina, Earthshaker, Rubick, Dazzle against Sven, Puck, Axe, Pudge, Lion.
const HEROES = [54, 25, 7, 86, 50, 18, 13, 2, 14, 26];
const [AXE, LION] = [7, 9];
const SKILLS = {
  [CARRY]: ['life_stealer_rage', 'life_stealer_open_wounds'],
  [OFFLANE]: ['earthshaker_fissure', 'earthshaker_enchant_totem'],
  [AXE]: ['axe_counter_helix', 'axe_berserkers_call'],
  [LION]: ['lion_impale', 'lion_voodoo'],
};
const idOf = key =>
  Number(Object.keys(ability_ids).find(id => ability_ids[id] === key));

function game(skills = SKILLS) {
  const scripted = script({heroes: HEROES});
  scripted.payload.start_time = 1_780_000_000;
  for (const [player, keys] of Object.entries(skills)) {
    scripted.players[player].ability_upgrades_arr = keys.map(idOf);
  }
  return scripted;
}

/** `casts` are by player; `killer` gets every kill on Radiant. */
function withFight(scripted, victims, killer, casts) {
  const {kill} = scripted;
  scripted.kill = (time, victim) =>
    kill(time, victim, victim < 5 ? killer : CARRY);
  const parts = HEROES.map((_, player) => ({
    ability_uses: casts[player] ?? {},
    killed: {},
  }));
  return scripted.fight(1800, victims, parts);
}

const lost = [CARRY, SOFT, HARD];
const called = {
  [AXE]: {axe_berserkers_call: 1},
  [CARRY]: {life_stealer_rage: 1},
};

describe('advice on a death', () => {
  test("says that the killer's spell goes through the player's own defence", () => {
    expect(
      withFight(game(), lost, AXE, called).review(CARRY).mistakes[0].advice,
    ).toBe(
      "Axe's Berserker's Call goes through Rage: wait until it has been used on someone else.",
    );
  });

  test('names Black King Bar only to a player who had one', () => {
    const [{advice}] = withFight(game(), [HARD, SOFT, MID], AXE, called).review(
      HARD,
    ).mistakes;
    expect(advice).toContain("Axe's Berserker's Call catches");
    expect(advice).not.toContain('Black King Bar');
  });

  test('does not call an item unused that may have been on cooldown', () => {
    const scripted = game().own(MID, 1200, 'black_king_bar', 116);
    const before = HEROES.map(() => ({ability_uses: {}, killed: {}}));
    before[MID].item_uses = {black_king_bar: 1};
    scripted.fight(1730, [5, 6, 8], before);
    withFight(scripted, [MID, SOFT, HARD], LION, {[LION]: {lion_voodoo: 1}});
    const {matchup} = reviewOf(scripted.study(), MID, []).mistakes.find(
      ({finding}) => finding.timeSec === 1800,
    );
    expect(matchup.threats[0].counter).toMatchObject({
      defence: 'black_king_bar',
      wasUsed: null,
    });
  });

  test('names no spell that the fight does not show cast', () => {
    const casts = {[LION]: {lion_impale: 1}};
    const [{advice}] = withFight(game(), [MID, SOFT, HARD], AXE, casts).review(
      MID,
    ).mistakes;
    expect(advice).not.toContain("Berserker's Call");
  });

  test('fits the moment, and names no spell before it was learnt', () => {
    const adviceAt = time =>
      game().kill(time, MID, LION).review(MID).mistakes[0].advice;
    expect(adviceAt(1500)).toContain("Lion's Hex is instant");
    expect(adviceAt(50)).toContain('Earth Spike');
    expect(adviceAt(50)).not.toContain('Hex');
  });

  test('is for any hero in Ability Draft', () => {
    const draft = withFight(game(), lost, AXE, called);
    draft.payload.game_mode = 18;
    const {mistakes, topKiller} = draft.review(CARRY);
    expect(mistakes[0].text).not.toMatch(/Rage|Berserker/);
    expect(topKiller).toBeNull();
  });
});

describe('a spell left uncast', () => {
  const kindOf = (victims, casts, skills) =>
    withFight(game(skills), victims, LION, {[OFFLANE]: casts}).review(OFFLANE)
      .mistakes[0]?.kind;
  const busy = {earthshaker_enchant_totem: 2};
  const died = [HARD, OFFLANE, SOFT];

  test('is a mistake where the player had time for others', () => {
    expect(kindOf(died, busy)).toBe('death_spell_uncast');
    expect(kindOf([HARD, MID, SOFT], busy)).toBe('unused_spell');
  });

  test('is none where they cast nothing, or had not learnt it', () => {
    expect(kindOf(died, {})).toBe('death_in_fight');
    expect(kindOf(died, busy, {[OFFLANE]: ['earthshaker_enchant_totem']})).toBe(
      'death_in_fight',
    );
  });
});

describe('an initiator who dies first', () => {
  const mistakes = victims =>
    withFight(game(), victims, LION, {
      [OFFLANE]: {earthshaker_fissure: 1},
    }).review(OFFLANE).mistakes;

  test('made no mistake in a fight level on kills', () => {
    expect(mistakes([OFFLANE, CARRY, 8, 9])).toEqual([]);
  });

  test('is never told to go second', () => {
    expect(mistakes([OFFLANE, CARRY, MID])[0].advice).toMatch(
      /^Going first is your job/,
    );
  });
});

describe('the top killer', () => {
  const killedBy = (...killers) =>
    killers.reduce(
      (scripted, killer, index) =>
        scripted.kill(700 + 200 * index, CARRY, killer),
      game(),
    );
  const hurt = scripted => {
    const to = amount => ({npc_dota_hero_life_stealer: amount});
    scripted.players.forEach(player => (player.damage_targets = {}));
    scripted.players[AXE].damage_targets = {
      axe_counter_helix: to(5000),
      blade_mail: to(4000),
      null: to(900),
    };
    scripted.players[5].damage_targets = {null: to(8100)};
    return scripted;
  };

  test('is named with the damage of the whole game, and what stops it', () => {
    expect(hurt(killedBy(AXE, AXE, LION, AXE)).review(CARRY).topKiller).toEqual(
      {
        heroId: 2,
        deaths: 3,
        text: 'Axe killed you in 3 of your 4 deaths, and over the whole game dealt 5,000 to you with Counter Helix and 4,000 with Blade Mail. Stop hitting Axe while Blade Mail is on.',
      },
    );
  });

  test('has no damage figures where they may be hits on illusions', () => {
    const scripted = hurt(killedBy(AXE, AXE, LION, AXE));
    scripted.players[AXE].hero_damage = 6000;
    expect(scripted.review(CARRY).topKiller.text).toBe(
      'Axe killed you in 3 of your 4 deaths.',
    );
  });

  test('gives way to the spells that did the damage where no hero stands out', () => {
    expect(
      hurt(killedBy(5, 6, AXE, 8, LION)).review(CARRY).topKiller.text,
    ).toContain(
      "Over the whole game, Axe's Counter Helix and Blade Mail dealt 50% of the damage",
    );
  });

  test('is absent where the deaths were shared and the replay holds no damage', () => {
    expect(killedBy(5, 6, AXE, 8, LION).review(CARRY).topKiller).toBeNull();
  });
});
