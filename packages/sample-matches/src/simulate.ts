import {LANING_ENDS_SEC, otherSide} from '@gma/analysis';
import type {Side} from '@gma/contract';
import {buyBack, pickOff, teamFight} from './combat';
import {advanceTo, sample} from './farm';
import {aliveOn, radiantLead, type Game} from './game';
import {lineupOf} from './lineup';
import type {Fixture} from './schedule';
import {finish, takeObjective} from './siege';

/** Left for the last fight and the push that ends the game. */
const ENDING_SEC = 130;
/** No skirmish and its spoils take longer. */
const LONGEST_PLAY_SEC = 190;
const TURBO_PACE = 2;

/** Plays a game out. Gold, heroes alive and each team's form decide every play, and so the winner. */
export function simulate(fixture: Fixture): Game {
  const {dice} = fixture;
  const game: Game = {
    ...fixture,
    durationSec: fixture.endedAt - fixture.startedAt,
    pace: fixture.queue === 'turbo' ? TURBO_PACE : 1,
    nowSec: 0,
    players: lineupOf(fixture),
    fights: [],
    objectives: [],
  };
  sample(game);
  // The teams' form is drawn again for the second half, which is where comebacks come from.
  const [earlyForm, lateForm] = [dice.around(0, 0.8), dice.around(0, 1.5)];
  const endingSec = game.durationSec - ENDING_SEC;
  advanceTo(game, dice.whole(30, 120));
  while (game.nowSec < endingSec - LONGEST_PLAY_SEC) {
    const form = game.nowSec < game.durationSec / 2 ? earlyForm : lateForm;
    play(game, favoured(game, form, 1));
    advanceTo(game, game.nowSec + dice.whole(16, 60));
  }
  const winner = favoured(game, lateForm, 3);
  takeObjective(game, winner);
  advanceTo(game, endingSec);
  teamFight(game, winner);
  buyBack(game, otherSide(winner));
  finish(game, winner);
  return game;
}

function favoured(game: Game, radiantForm: number, certainty: number): Side {
  const extraHeroes =
    aliveOn(game, 'radiant').length - aliveOn(game, 'dire').length;
  // A lead counts for more as it turns into items.
  const lead = radiantLead(game) * Math.min(10, game.nowSec / 100);
  const edge = radiantForm + lead + 0.3 * extraHeroes;
  return game.dice.chance(1 / (1 + Math.exp(-certainty * edge)))
    ? 'radiant'
    : 'dire';
}

function play(game: Game, side: Side): void {
  const {dice} = game;
  const isLaning = game.nowSec < LANING_ENDS_SEC / game.pace;
  const canFight = aliveOn(game, side).length >= 4;
  if (canFight && dice.chance(isLaning ? 0.03 : 0.42)) {
    teamFight(game, side);
    if (game.nowSec > game.durationSec * 0.7) {
      buyBack(game, otherSide(side));
    }
    for (let spoils = 0; spoils < 2 && dice.chance(0.7); spoils++) {
      takeObjective(game, side);
    }
    return;
  }
  const victim = pickOff(game, side);
  if (dice.chance(0.25)) {
    advanceTo(game, game.nowSec + dice.whole(3, 12));
    pickOff(game, dice.chance(0.5) ? side : otherSide(side));
  }
  if (dice.chance(victim && victim.position <= 2 ? 0.65 : 0.4)) {
    takeObjective(game, side);
  }
}
