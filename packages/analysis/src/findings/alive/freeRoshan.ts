import {OBSERVER_LIFE_SEC} from '../../game/mechanics';
import {spellOwnerOf} from '../../heroes';
import {holds} from '../../match';
import {otherSide, teamOf} from '../../match/sides';
import {chanceFor} from '../../study/price';
import type {TeamView} from '../../study/replay';
import {detector} from '../detector';
import {heroesHaveOwnKits, spellsAt} from '../kits';
import {uncontested} from './uncontested';

/** Further behind than this, giving Roshan up is the right call. */
const CAN_CONTEST = 0.35;
const PICK_UP_SEC = 30;
/** With one of these a team needs only a hero or two for Roshan. */
const ROSHAN_SPELLS = [
  'ursa_fury_swipes',
  'troll_warlord_fervor',
  'templar_assassin_meld',
  'slardar_amplify_damage',
  'meepo_divided_we_stand',
  'huskar_berserkers_blood',
  'shadow_shaman_mass_serpent_ward',
  'lycan_summon_wolves',
];

export const freeRoshan = detector({
  kind: 'free_roshan',
  needs: ['kills'],
  find: view =>
    uncontested(view)
      .filter(({kind}) => kind === 'roshan')
      .map(({timeSec}) => ({
        timeSec,
        chanceBefore: chanceFor(view.side, view.replay.chance.at(timeSec - 1)),
        aegisHolder:
          view.replay.timeline.aegises.find(
            aegis =>
              !aegis.stolen && Math.abs(aegis.timeSec - timeSec) <= PICK_UP_SEC,
          )?.player ?? null,
        fastKiller: fastKillerAt(view, timeSec),
        hadNoWard:
          view.support &&
          holds(view.replay.timeline, 'wardTimes') &&
          !view.own.observerTimes.some(
            placedSec =>
              placedSec <= timeSec && placedSec >= timeSec - OBSERVER_LIFE_SEC,
          ),
      }))
      .filter(({chanceBefore}) => chanceBefore >= CAN_CONTEST),
});

function fastKillerAt(
  team: TeamView,
  timeSec: number,
): {player: number; spell: string} | null {
  for (const spell of heroesHaveOwnKits(team) ? ROSHAN_SPELLS : []) {
    const player = teamOf(otherSide(team.side)).find(
      enemy => team.match.players[enemy]?.heroId === spellOwnerOf(spell),
    );
    if (
      player !== undefined &&
      spellsAt(team, player, timeSec).includes(spell)
    ) {
      return {player, spell};
    }
  }
  return null;
}
