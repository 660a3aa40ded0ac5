import {at, type Counts} from '@gma/analysis';
import type {Dice} from '../dice';
import {byPosition, unitOf, type Game} from '../game';
import type {Played} from '../played';

/** OpenDota's key for plain attacks. */
const ATTACKS = 'null';
/** For each position: attacks' weight beside 1 for each spell that deals damage. */
const ATTACK_WEIGHT = [4, 1.3, 1, 0.5, 0.5];
const ITEM_WEIGHT = 0.6;
const DAMAGING_ITEMS =
  /^(blade_mail|radiance|maelstrom|mjollnir|dagon|shivas_guard|spirit_vessel|witch_blade)/;

/** Shares out the scoreboard's hero damage by spell and target, with more on the heroes that the player killed. */
export function damageTargetsOf(
  dice: Dice,
  game: Game,
  {player, spells, shopping}: Played,
): Record<string, Counts> {
  const weights: Counts = {[ATTACKS]: byPosition(ATTACK_WEIGHT, player)};
  for (const {key} of spells.filter(spell => spell.dealsDamage)) {
    weights[key] = 1;
  }
  for (const {item, timeSec} of shopping.purchases) {
    if (DAMAGING_ITEMS.test(item.key)) {
      weights[item.key] = ITEM_WEIGHT * (1 - timeSec / game.durationSec);
    }
  }
  const enemies = game.players.filter(({side}) => side !== player.side);
  const attention = enemies.map(
    enemy => 2 + player.kills.filter(({other}) => other === enemy).length,
  );
  const totals = dice.split(
    Math.round(player.heroDamage),
    Object.values(weights),
  );
  return Object.fromEntries(
    Object.keys(weights).map((source, index) => {
      const amounts = dice.split(at(totals, index), attention);
      return [
        source,
        Object.fromEntries(
          enemies.map((enemy, place) => [unitOf(enemy), at(amounts, place)]),
        ),
      ];
    }),
  );
}
