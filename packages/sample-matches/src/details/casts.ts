import {at, castNormOf, levelAtXp, sumBy, type Counts} from '@gma/analysis';
import {items} from 'dotaconstants';
import type {Dice} from '../dice';
import {unitOf, type Fight, type Game} from '../game';
import type {Played} from '../played';

const ITEMS: Record<
  string,
  {id: number; abilities?: {type: string}[]} | undefined
> = items;

const USUAL_CAST_RATE = 0.75;
const ITEM_USE_RATE = 0.8;
/** Outside fights, a spell is cast once in this many cooldowns. */
const COOLDOWNS_BETWEEN_CASTS = 4;
const SEC_BETWEEN_ITEM_USES = 240;

export interface Casts {
  ability_uses: Counts;
  item_uses: Counts;
}

/** Each learnt spell is cast as often as real players of the hero cast it in fights. */
export function fightCastsOf(
  dice: Dice,
  played: Played,
  fight: Fight,
  index: number,
): Casts {
  const casts: Casts = {ability_uses: {}, item_uses: {}};
  const {damage, deaths} = at(fight.parts, index);
  if (damage === 0 && deaths === 0) {
    return casts;
  }
  const level = levelAtXp(
    played.player.samples[Math.floor(fight.startSec / 60)]?.xp ?? 0,
  );
  for (const spell of played.spells) {
    const rate = castNormOf(spell.key, null)?.tookPart.rate ?? USUAL_CAST_RATE;
    if (spell.isActive && spell.level <= level && dice.chance(rate)) {
      const repeats = Math.floor(
        (fight.endSec - fight.startSec) / spell.cooldownSec,
      );
      casts.ability_uses[spell.key] =
        1 + dice.whole(0, Math.floor(repeats / 2));
    }
  }
  for (const {key, fromSec, untilSec} of activeItemsOf(played, Infinity)) {
    if (
      fromSec < fight.startSec &&
      untilSec > fight.endSec &&
      dice.chance(ITEM_USE_RATE)
    ) {
      casts.item_uses[key] = 1;
    }
  }
  return casts;
}

/** The whole game's: those of the fights, and more between them. */
export function gameCastsOf(
  dice: Dice,
  game: Game,
  played: Played,
  fights: Casts[],
): Casts {
  const total = (
    field: keyof Casts,
    key: string,
    between: number,
  ): [string, number] => [
    key,
    sumBy(fights, fight => fight[field][key] ?? 0) +
      Math.ceil(between * dice.around(1, 0.4)),
  ];
  return {
    ability_uses: Object.fromEntries(
      played.spells
        .filter(spell => spell.isActive)
        .map(({key, cooldownSec}) =>
          total(
            'ability_uses',
            key,
            game.durationSec / (COOLDOWNS_BETWEEN_CASTS * cooldownSec),
          ),
        ),
    ),
    item_uses: Object.fromEntries(
      activeItemsOf(played, game.durationSec).map(({key, fromSec, untilSec}) =>
        total('item_uses', key, (untilSec - fromSec) / SEC_BETWEEN_ITEM_USES),
      ),
    ),
  };
}

/** Each item that can be pressed, from its purchase until it went into an upgrade. */
function activeItemsOf(
  {shopping: {purchases}}: Played,
  endSec: number,
): {key: string; fromSec: number; untilSec: number}[] {
  return purchases
    .filter(({item}) =>
      ITEMS[item.key]?.abilities?.some(({type}) => type === 'active'),
    )
    .map(({item: {key}, timeSec: fromSec}) => ({
      key,
      fromSec,
      untilSec:
        purchases.find(
          later => later.timeSec > fromSec && later.item.parts.includes(key),
        )?.timeSec ?? endSec,
    }));
}

/** Most casts of a spell that takes a target go to heroes. */
export function spellTargetsOf(
  dice: Dice,
  game: Game,
  {player, spells}: Played,
  casts: Counts,
): Record<string, Counts> {
  return Object.fromEntries(
    spells.flatMap(({key, target}) => {
      const targets = game.players.filter(
        ({side}) => (side === player.side) === (target === 'ally'),
      );
      const aimed = dice.split(
        Math.ceil((casts[key] ?? 0) * 0.7),
        targets.map(() => 1),
      );
      return target && casts[key]
        ? [
            [
              key,
              Object.fromEntries(
                targets.map((each, index) => [unitOf(each), at(aimed, index)]),
              ),
            ],
          ]
        : [];
    }),
  );
}
