import {postOf} from '@gma/sample-matches';
import {sayReview} from '@gma/wording';
import {recordingsOf, reviewOf, withRecording} from '../..';
import {CARRY, script} from '../../review/__tests__/script';

export const DEATH_SEC = 1500;
export const [SVEN, PUCK, TIDE, PUDGE, LICH] = [18, 13, 29, 14, 31];
export const HERE = {x: 128, y: 158};
export const FAR = {x: 90, y: 90};
export const at = (place, ...heroIds) =>
  heroIds.map(heroId => ({...place, heroId}));

export const SEAT = {
  ...HERE,
  matchId: 1,
  heroId: 8,
  side: 'radiant',
  score: {radiant: 0, dire: 0},
  deaths: 0,
  lastHits: 100,
  gold: 500,
  buybackCost: 1200,
  health: 100,
  mana: 70,
  states: [],
  spells: {},
  items: {black_king_bar: 0},
  hasScroll: true,
  minimap: null,
};

/** A minute of posts, in which Juggernaut goes from full health to death in 6 s. `change` gets the seconds left, and returns null for a lost post. */
export function dying(change = _left => ({}), deathSec = DEATH_SEC) {
  return Array.from({length: 66}, (_, index) => 60 - index).flatMap(left => {
    const changes = change(left);
    return changes
      ? postOf({
          ...SEAT,
          clockSec: deathSec - left,
          health: Math.max(0, Math.min(100, Math.round((100 * left) / 6))),
          deaths: Number(left <= 0),
          ...changes,
        })
      : [];
  });
}

/** Radiant's carry, killed by one of the five: 0 is Sven, then Puck, Tidehunter, Pudge and Lich. */
export const killedBy = (enemy, options?) =>
  script(options).kill(DEATH_SEC, CARRY, 5 + enemy);

export function reviewWith(posts, game = killedBy(4), player = CARRY) {
  const study = withRecording(game.study(), player, recordingsOf(posts)[0]);
  return sayReview(reviewOf(study, player, []));
}

export const recapOf = (posts, game?) => reviewWith(posts, game).recaps[0];
