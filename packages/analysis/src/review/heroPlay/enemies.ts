import {heroInGameOf, type HeroInGame} from '../../heroes';
import {otherSide, teamOf} from '../../match/sides';
import {at} from '../../numbers';
import {perTeam} from '../../study/replay';

export interface Enemy extends HeroInGame {
  player: number;
}

/** A kill counts for about this much hero damage. */
const DAMAGE_PER_KILL = 2000;

/** The one who did the most comes first. */
export const enemiesOf = perTeam(({match, side}): Enemy[] => {
  const impactOf = (player: number): number => {
    const {heroDamage, kills, deaths} = at(match.players, player);
    return (heroDamage ?? 0) + DAMAGE_PER_KILL * (kills - deaths / 2);
  };
  return teamOf(otherSide(side))
    .toSorted((a, b) => impactOf(b) - impactOf(a))
    .map(player => ({player, ...heroInGameOf(match, player)}));
});
