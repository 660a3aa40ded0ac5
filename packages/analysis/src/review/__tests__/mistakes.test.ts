import {describe, expect, test} from 'vitest';
import {sayFinding} from '@gma/wording';
import {DETECTORS} from '../../findings/detectors';
import {CARRY, HARD, MID, OFFLANE, script, SOFT} from './script';
import {viewpointOf} from '../../study';

const found = (game, player) =>
  DETECTORS.flatMap(detect => detect(game.study().views[player]));
const BKB = 116;
const GLIMMER = 254;

describe('each kind of mistake is found, and told with its facts', () => {
  const buyback = (game, player, time) => (
    game.players[player].buyback_log.push({time}),
    game
  );
  test.each([
    [
      'death_picked_off',
      CARRY,
      script()
        .kill(1421, CARRY)
        .objective(1450, 'CHAT_MESSAGE_ROSHAN_KILL', {team: 3}),
      'Pudge killed you with nothing taken in return. They took Roshan before you were back.',
    ],
    [
      'death_in_lane',
      MID,
      script().kill(200, MID, 6).kill(400, MID, 8),
      'Puck killed you with no kill in return.',
    ],
    [
      'death_first_in_fight',
      HARD,
      script().fight(1500, [HARD, SOFT, 9, MID]),
      'Pudge killed you first, in a 1-3 fight',
    ],
    [
      'death_in_fight',
      SOFT,
      script().fight(1500, [HARD, SOFT, MID]),
      'Pudge killed you in a 0-3 fight',
    ],
    [
      'death_in_lost_fight',
      MID,
      script().fight(1500, [HARD, SOFT, MID]),
      'You were 3 against 5 when Pudge killed you, 6 s after a teammate fell',
    ],
    [
      'death_outnumbered',
      MID,
      script().kill(1770, CARRY).fight(1800, [HARD, MID, SOFT]),
      'began with 4 alive against 5',
    ],
    [
      'death_after_respawn',
      HARD,
      script().kill(1200, HARD).kill(1280, HARD),
      'soon after you respawned',
    ],
    [
      'death_after_buyback',
      CARRY,
      buyback(script().kill(1800, CARRY).kill(1850, CARRY), CARRY, 1810),
      '40 s after your buyback',
    ],
    [
      'death_with_aegis',
      CARRY,
      script()
        .objective(1700, 'CHAT_MESSAGE_AEGIS', {player_slot: 0})
        .kill(1800, CARRY),
      'lost the Aegis from 28:20',
    ],
    [
      'death_without_bkb',
      CARRY,
      script()
        .own(CARRY, 1200, 'black_king_bar', BKB)
        .fight(1800, [HARD, CARRY, MID]),
      'with your BKB unused',
    ],
    [
      'death_bad_trade',
      CARRY,
      script().kill(1795, 9).kill(1800, CARRY).kill(1828, MID),
      'and Lina died too. Your team got Lich in return',
    ],
    [
      'death_in_siege',
      CARRY,
      script().building(1790, 'goodguys_tower3_mid').kill(1800, CARRY),
      'during their push into your base',
    ],
    [
      'death_before_fight',
      CARRY,
      script().kill(1480, CARRY).fight(1500, [HARD, SOFT, MID]),
      'just before the fight at 25:00, which went 0-3',
    ],
    [
      'death_after_fight',
      CARRY,
      script().fight(1500, [HARD, SOFT, MID]).kill(1532, CARRY),
      '20 s after the 0-3 fight at 25:00 had ended',
    ],
    [
      'missed_fight',
      CARRY,
      script().fight(1500, [HARD, SOFT, MID], {[CARRY]: {damage: 0}}),
      'four of your team were in a 0-3 fight',
    ],
    [
      'quiet_fight',
      CARRY,
      script().fight(1500, [HARD, SOFT, MID], {[CARRY]: {damage: 200}}),
      "only 200 of your team's 4,200 damage",
    ],
    [
      'unused_save',
      HARD,
      script()
        .own(HARD, 900, 'glimmer_cape', GLIMMER)
        .fight(1500, [CARRY, SOFT, MID]),
      'without using Glimmer Cape',
    ],
    [
      'unconverted_fight',
      OFFLANE,
      script().fight(1500, [5, 6, 7]),
      'After the fight at 25:00, Sven, Puck and Tidehunter were dead',
    ],
    [
      'unconverted_pick_offs',
      MID,
      script().kill(2000, 5).kill(2020, 6),
      'Sven and Puck were dead, but',
    ],
    [
      'unconverted_kill',
      MID,
      script().kill(2000, 5),
      'Sven was dead and all five of you alive',
    ],
    [
      'quiet_fight',
      OFFLANE,
      script().fight(
        1500,
        [HARD, SOFT, MID],
        Array.from({length: 10}, (_, player) =>
          player === OFFLANE
            ? {damage: 200, ability_uses: {axe_battle_hunger: 1}, killed: {}}
            : {ability_uses: {}, killed: {}},
        ),
      ),
      'cast one spell and dealt only 200',
    ],
    [
      'unused_item',
      MID,
      script()
        .own(MID, 1200, 'sheepstick', 96)
        .fight(1500, [CARRY, SOFT, HARD]),
      'without using Scythe of Vyse',
    ],
    [
      'stolen_aegis',
      MID,
      script()
        .objective(1500, 'CHAT_MESSAGE_ROSHAN_KILL', {team: 2})
        .objective(1501, 'CHAT_MESSAGE_AEGIS_STOLEN', {player_slot: 129}),
      'but Puck took the Aegis',
    ],
    [
      'idle_buyback',
      CARRY,
      buyback(
        script().kill(1800, CARRY).building(1830, 'goodguys_tower3_mid'),
        CARRY,
        1810,
      ),
      'they still took the mid tier 3 tower',
    ],
    [
      'idle_aegis',
      CARRY,
      script().objective(1500, 'CHAT_MESSAGE_AEGIS', {player_slot: 0}),
      'Your Aegis from 25:00',
    ],
    [
      'free_roshan',
      HARD,
      script()
        .gold(CARRY, 11, 3000)
        .objective(1500, 'CHAT_MESSAGE_ROSHAN_KILL', {team: 3}),
      'You had placed no observer',
    ],
    [
      'free_building',
      MID,
      script().gold(CARRY, 11, 3000).building(1500, 'goodguys_tower2_top'),
      'They took the top tier 2 tower with all five of you alive',
    ],
  ])('%s', (kind, player, game, words) => {
    expect(
      sayFinding(
        found(game, player).find(finding => finding.kind === kind),
        viewpointOf(game.study().views[player]),
        null,
      ).happened,
    ).toContain(words);
  });

  test.each([
    [
      'a BKB that was pressed',
      'death_without_bkb',
      script()
        .own(CARRY, 1200, 'black_king_bar', BKB)
        .fight(1800, [HARD, CARRY, MID], {
          [CARRY]: {item_uses: {black_king_bar: 1}},
        }),
    ],
    [
      'a BKB still on the courier',
      'death_without_bkb',
      script()
        .own(CARRY, 1770, 'black_king_bar', BKB)
        .fight(1800, [HARD, CARRY, MID]),
    ],
    [
      'a death traded for a tower',
      'death_picked_off',
      script().building(1790, 'badguys_tower2_top').kill(1800, CARRY),
    ],
    [
      'one life for barracks',
      'death_bad_trade',
      script()
        .gold(CARRY, 11, 9000)
        .gold(5, 11, 9000)
        .building(2195, 'badguys_range_rax_mid')
        .kill(2200, CARRY),
    ],
    [
      'a fight missed while dead',
      'missed_fight',
      script()
        .kill(1770, CARRY)
        .fight(1800, [HARD, SOFT, MID], {[CARRY]: {damage: 0}}),
    ],
    [
      'a won fight followed by Roshan',
      'unconverted_fight',
      script()
        .fight(1500, [5, 6, 7])
        .objective(1590, 'CHAT_MESSAGE_ROSHAN_KILL', {team: 2}),
    ],
    [
      'a last stand in the base',
      'death_in_lost_fight',
      script()
        .fight(1800, [HARD, SOFT, CARRY])
        .building(1830, 'goodguys_melee_rax_mid'),
    ],
  ])('%s is not %s', (_, kind, game) => {
    expect(found(game, CARRY).map(finding => finding.kind)).not.toContain(kind);
  });
});
