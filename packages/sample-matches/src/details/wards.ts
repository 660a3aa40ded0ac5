import {roundTo, WARD_LIFE_SEC} from '@gma/analysis';
import type {Dice} from '../dice';
import {unitOf, wasDeadAt, type Game, type Player} from '../game';
import type {Played} from '../played';
import {near, wardSpotOf} from './places';

type WardKind = keyof typeof WARD_LIFE_SEC;

export interface Ward {
  kind: WardKind;
  owner: Player;
  timeSec: number;
  x: number;
  y: number;
  endSec: number;
  destroyer?: Player;
}

const SENTRIES_DESTROYED = 0.35;

/** Gives each ward a place and an end. Each player destroys as many observers as they were drawn to, while any are left. */
export function wardsOf(dice: Dice, game: Game, everyone: Played[]): Ward[] {
  const wards = everyone.flatMap(({player: owner, wardTimes}) =>
    (['observer', 'sentry'] as const).flatMap(kind =>
      wardTimes[kind].map((timeSec): Ward => {
        const {x, y} = near(
          dice,
          wardSpotOf(dice, owner.side, timeSec),
          kind === 'sentry' ? 4 : 1,
        );
        const endSec = timeSec + WARD_LIFE_SEC[kind];
        return {
          kind,
          owner,
          timeSec,
          x: roundTo(x, 1),
          y: roundTo(y, 1),
          endSec,
        };
      }),
    ),
  );
  const destroy = (ward: Ward, destroyer: Player): boolean => {
    const timeSec = dice.whole(ward.timeSec + 10, ward.endSec - 20);
    const can =
      !ward.destroyer &&
      destroyer.side !== ward.owner.side &&
      timeSec < game.durationSec &&
      !wasDeadAt(destroyer, timeSec);
    if (can) {
      Object.assign(ward, {endSec: timeSec, destroyer});
    }
    return can;
  };
  const observers = dice.shuffled(
    wards.filter(ward => ward.kind === 'observer'),
  );
  for (const {player, observerKills} of everyone) {
    let left = observerKills;
    for (const ward of observers) {
      left -= Number(left > 0 && destroy(ward, player));
    }
  }
  for (const ward of wards) {
    if (ward.kind === 'sentry' && dice.chance(SENTRIES_DESTROYED)) {
      const enemies = game.players.filter(({side}) => side !== ward.owner.side);
      destroy(
        ward,
        dice.one(enemies, ({position}) => position ** 2),
      );
    }
  }
  return wards;
}

export function wardLogsOf(game: Game, player: Player, wards: Ward[]): object {
  const logs = (kind: WardKind, name: string): object => {
    const own = wards.filter(
      ward => ward.owner === player && ward.kind === kind,
    );
    const entry = (ward: Ward, time: number): object => ({
      time,
      x: ward.x,
      y: ward.y,
      ehandle: wards.indexOf(ward),
    });
    return {
      [`${name}_log`]: own.map(ward => entry(ward, ward.timeSec)),
      [`${name}_left_log`]: own
        .filter(ward => ward.endSec <= game.durationSec)
        .map(ward => ({
          ...entry(ward, ward.endSec),
          attackername: unitOf(ward.destroyer ?? player),
        })),
    };
  };
  return {
    ...logs('observer', 'obs'),
    ...logs('sentry', 'sen'),
    observer_kills: wards.filter(
      ward => ward.kind === 'observer' && ward.destroyer === player,
    ).length,
  };
}
