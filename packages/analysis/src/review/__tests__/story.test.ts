import {describe, expect, test} from 'vitest';
import {mapAreaOf, summaryOf} from '../..';
import {CARRY, ENEMY, HARD, MID, OFFLANE, script, SOFT} from './script';

const [SVEN, PUCK, TIDE] = ENEMY;
const kindsOf = review => review.causes.map(cause => cause.kind);

/** Puck wins mid and snowballs; then Ravage wins a fight, and the barracks fall. */
function lost() {
  const game = script().gold(PUCK, 5, 1500).gold(PUCK, 16, 3000);
  [700, 850, 1000, 1150].forEach(time => game.kill(time, MID, PUCK));
  game.gold(CARRY, 11, 11_000);
  game
    .fight(1800, [HARD, SOFT, MID, OFFLANE], {
      [TIDE]: {ability_uses: {tidehunter_ravage: 1}},
      [HARD]: {deaths_pos: {104: {146: 1}}},
    })
    .building(1850, 'goodguys_melee_rax_mid');
  ENEMY.forEach(enemy => game.gold(enemy, 31, 5000));
  return game;
}

describe('what lost the game', () => {
  test("is a chain in time order, with its heroes and the player's part", () => {
    const review = lost().review(MID);
    const times = review.causes.map(cause => cause.timeSec ?? -1);
    expect(times).toEqual(times.toSorted((a, b) => a - b));
    expect(review.causes.find(({kind}) => kind === 'rich_hero')).toMatchObject({
      heroIds: [13],
      tone: 'bad',
      text: expect.stringContaining('Puck had 4 kills (4 on you)'),
    });
    expect(review.whatLostTheGame).toMatch(
      /At 30:00 your team lost a 0-4 fight at the Roshan pit.*Tidehunter cast Ravage and Pudge took 4 kills\. Mid barracks followed\..*died in the 30:00 fight/,
    );
    expect(review.mainCause).toBe(
      'Your team lost a 0-4 fight to Pudge at 30:00.',
    );
    expect(review.turningPoint.fromSec).toBe(1799);
  });

  test('is what won it, for the other team', () => {
    const review = lost().review(TIDE);
    expect(review.causes.at(-1)).toMatchObject({kind: 'fight', tone: 'good'});
    expect(review.whatLostTheGame).toContain('you cast Ravage');
  });

  test('tells a winner what nearly lost it', () => {
    const game = lost().gold(CARRY, 36, 40_000);
    game.payload.radiant_win = true;
    expect(game.review(CARRY).whatLostTheGame).toMatch(
      /The scare: At 30:00 your team lost a 0-4 fight/,
    );
  });

  test('has a stolen Aegis and a buyback that died', () => {
    const game = lost()
      .objective(1805, 'CHAT_MESSAGE_ROSHAN_KILL', {team: 2})
      .objective(1806, 'CHAT_MESSAGE_AEGIS_STOLEN', {player_slot: 128})
      .kill(1846, MID, SVEN);
    game.players[MID].buyback_log.push({time: 1816});
    expect(game.review(MID).whatLostTheGame).toMatch(
      /Sven stole the Aegis at 30:06\. You bought back at 30:16 and died again 30 s later, to Sven\./,
    );
  });

  test('has the pick-off that opened the base', () => {
    const game = script()
      .kill(2300, CARRY, PUCK)
      .building(2320, 'goodguys_melee_rax_top')
      .building(2335, 'goodguys_melee_rax_mid');
    expect(game.review(CARRY).whatLostTheGame).toMatch(
      /At 38:20 Puck picked you off.*Top and mid barracks followed/,
    );
  });

  test('has a lead that took no barracks', () => {
    const game = script().gold(CARRY, 12, 16_000).gold(SVEN, 32, 40_000);
    expect(kindsOf(game.review(CARRY))).toContain('unused_lead');
    // The gold lead began at 12:00: the times are those of the high win chance.
    expect(game.review(CARRY).whatLostTheGame).toContain(
      'Your team was well on top from 18:00',
    );
    game.building(1500, 'badguys_melee_rax_mid');
    expect(kindsOf(game.review(CARRY))).not.toContain('unused_lead');
  });

  test('is no fight that came after the game was lost', () => {
    const game = script().gold(SVEN, 12, 30_000).fight(1800, [HARD, SOFT, MID]);
    expect(kindsOf(game.review(CARRY))).not.toContain('fight');
  });

  test('is no moment, where no hero or building was lost', () => {
    const review = script().gold(SVEN, 20, 9000).review(CARRY);
    expect(review.causes[0]).toMatchObject({kind: 'rich_hero', heroIds: [18]});
    expect(review.whatLostTheGame).not.toMatch(/turned|fight/);
  });

  test('does not say that a player survived who may have died', () => {
    const game = lost();
    expect(game.review(CARRY).ownPart).toMatch(/30:00 fight/);
    game.players[CARRY].deaths = 1;
    game.payload.teamfights[0].players[CARRY].deaths = 1;
    expect(game.review(CARRY).ownPart).not.toMatch(/30:00 fight/);
  });

  test('is kept with the game, weightiest first', () => {
    expect(summaryOf(lost().study(), MID).causes).toEqual(
      expect.arrayContaining([
        expect.objectContaining({kind: 'rich_hero', heroId: 13, own: true}),
      ]),
    );
  });
});

test("a scoreboard names the carry and the player's opposite number, and no time", () => {
  const game = lost();
  game.players.forEach(player => delete player.gold_t);
  Object.assign(game.players[PUCK], {gold_per_min: 590, kills: 15, item_0: 1});
  Object.assign(game.payload, {radiant_score: 2, dire_score: 20});
  const review = game.review(MID);
  expect(review.whatLostTheGame).toMatch(
    /Puck carried them: 15\/0\/8.*Blink Dagger.*You went 0\/5\/8/,
  );
  expect(review.whatLostTheGame).not.toMatch(/\d:\d\d/);
  expect(review.score).toEqual({own: 2, enemy: 20});
  expect(review.fightNotes).toContain("Lina's job is damage");
  expect(review.laneNotes).toMatch(/probably laned against/);
});

describe('the lane', () => {
  test('is lost by 1,400 gold, whatever the experience', () => {
    const game = script().gold(PUCK, 5, 1400);
    game.players[MID].xp_t = game.players[MID].xp_t.map(xp => xp * 1.2);
    expect(game.review(MID).lane.outcome).toBe('lost');
    expect(script().gold(PUCK, 5, 300).review(MID).lane.outcome).toBe('even');
  });

  test('names who killed the player, and their spell', () => {
    expect(script().kill(300, MID, PUCK).review(MID).laneNotes).toMatch(
      /Puck killed you once in lane\. .*(Phase Shift|Illusory Orb)/,
    );
  });
});

describe('wards', () => {
  const warded = () => {
    const game = script().kill(1300, CARRY).kill(1400, MID);
    const support = game.players[HARD];
    support.obs_left_log = [];
    [0, 300, 600, 900, 1000, 1500, 1800, 2100].forEach((time, ehandle) => {
      const found = time === 900 || time === 1000;
      const ward = {ehandle, x: found ? 160 : 110, y: found ? 128 : 100};
      support.obs_log.push({...ward, time});
      support.obs_left_log.push({
        ...ward,
        time: time + (found ? 60 : 360),
        attackername: 'npc_dota_hero_lich',
      });
    });
    return game;
  };

  test('a support hears of the gap and the dewarded spot', () => {
    expect(warded().review(HARD).wardNotes).toMatch(
      /no observer up from 17:40 to 25:00, and lost 2 heroes.*in their triangle twice/,
    );
  });

  test('a core does not', () => {
    expect(warded().review(CARRY).wardNotes).toBeNull();
  });

  test('the river pit is named only in patches that have it', () => {
    expect(mapAreaOf({x: 104, y: 146}, '7.41').name).toBe('roshan_pit');
    expect(mapAreaOf({x: 104, y: 146}, '7.37').name).toBe('top_river');
  });
});

describe('an unusual game', () => {
  test('with a leaver who came back is reviewed to its end', () => {
    const game = lost();
    Object.assign(game.players[SVEN], {
      leaver_status: 2,
      connection_log: [
        {time: 800, event: 'disconnect'},
        {time: 1300, event: 'reconnect'},
      ],
    });
    expect(kindsOf(game.review(MID))).toContain('fight');
    expect(game.review(MID).caveats).toEqual([
      'Their Sven left at 13:20 and came back at 21:40.',
    ]);
    expect(summaryOf(game.study(), MID).abandoned).toBe(false);
    game.players[SVEN].connection_log.pop();
    expect(game.review(MID).mainCause).toBe('Their Sven abandoned at 13:20.');
  });

  test('that was a walkover is not reviewed', () => {
    const game = script().gold(CARRY, 10, 5000);
    ENEMY.forEach(player => (game.players[player].xp_per_min = 0));
    expect(game.review(CARRY)).toMatchObject({
      position: null,
      winProbability: [],
      strengths: [],
      buildChecks: [],
      causes: [],
      lane: null,
      fights: [],
    });
  });

  test('whose replay stops early is told from the scoreboard, and clears nobody', () => {
    const game = script().fight(800, [HARD, SOFT, MID]);
    game.players.forEach(player => {
      for (const field of ['times', 'gold_t', 'xp_t', 'lh_t', 'dn_t']) {
        player[field] = player[field].slice(0, 16);
      }
    });
    game.players[CARRY].deaths = 6;
    const review = game.review(CARRY);
    expect(review.ownPart).toContain('You went 0/6/8');
    expect(review.fightNotes).toMatch(/^Up to \d+:\d\d only\./);
  });

  test('in Ability Draft has no peers, draft or advice on spells', () => {
    const game = lost().kill(300, MID, PUCK);
    game.payload.game_mode = 18;
    const review = game.review(MID);
    expect(review.verdict).not.toContain('peers');
    expect(review.draftNote).toBeNull();
    expect(review.laneNotes + review.whatLostTheGame).not.toMatch(
      /usual|Phase Shift|Ravage/,
    );
  });
});
