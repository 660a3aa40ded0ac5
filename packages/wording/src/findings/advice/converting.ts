import type {HeroMatchup, Opening, OpenTarget, Viewpoint} from '@gma/analysis';
import type {LineAim} from '../../heroes';
import {advise, item, spell, type Choices} from './advice';
import {playing} from './heroLines';

const HIGH_GROUND_TIER = 3;
/** Items that make Roshan fall much faster, or safer. */
const ROSHAN_ITEMS = [
  'desolator',
  'solar_crest',
  'assault',
  'vladmir',
  'satanic',
  'mask_of_madness',
];
const TOWER_ITEMS = [
  'meteor_hammer',
  'desolator',
  'assault',
  'manta',
  'helm_of_the_overlord',
  'solar_crest',
];
/** They heal the team between the fight and the push. */
const HEALING_ITEMS = ['guardian_greaves', 'mekansm', 'holy_locket'];

export function sayTarget(target: OpenTarget): string {
  if (target.kind === 'roshan') {
    return 'Roshan';
  }
  const {lane, tier} = target;
  return lane
    ? `the ${lane === 'middle' ? 'mid' : lane} tier ${tier} tower`
    : `a tier ${tier} tower`;
}

/** What to take with enemies dead, and what this hero takes it with. */
export function converting(
  {target, dead}: Opening,
  you: Viewpoint,
  matchup: HeroMatchup | null,
): Choices {
  const isRoshan = target?.kind === 'roshan';
  const isHighGround =
    target?.kind === 'tower' && target.tier >= HIGH_GROUND_TIER;
  const prize = target ? sayTarget(target) : 'the nearest tower';
  const [ultimate, another] = (matchup?.ultimates ?? []).map(spell);
  const holding = (keys: string[]): string | undefined =>
    keys.find(key => matchup?.own.items.includes(key));
  const tool = holding(isRoshan ? ROSHAN_ITEMS : TOWER_ITEMS);
  const heal = holding(HEALING_ITEMS);
  const kept = matchup?.fightSpells.find(
    ({does, wasCast}) => does === 'disable' && wasCast !== true,
  );
  const aims: (LineAim | undefined)[] = [
    'any_objective',
    isRoshan ? 'roshan' : 'buildings',
  ];
  return [
    ...(matchup
      ? playing(
          matchup.own,
          'lead',
          ({aim}) =>
            aims.includes(aim) || (isHighGround && aim === 'high_ground'),
        )
      : []),
    ultimate &&
      another &&
      advise`They had spent ${ultimate} and ${another}: take ${prize} before those are back.`,
    ultimate &&
      isRoshan &&
      advise`Roshan was up and ${ultimate} was spent: there is no safer time for the pit.`,
    ultimate &&
      isHighGround &&
      advise`Their high ground is weakest with ${ultimate} spent: hit ${prize}, and force the buybacks.`,
    ultimate &&
      advise`They had no ${ultimate} to defend with: take ${prize} before any camp.`,
    tool &&
      isRoshan &&
      advise`Roshan was up, and your ${item(tool)} makes him easy: walk to the pit as the last kill lands.`,
    tool &&
      !isRoshan &&
      advise`Your ${item(tool)} helps bring down buildings: walk the nearest wave to ${prize}.`,
    heal &&
      advise`Heal the team with ${item(heal)} instead of going home, and lead it to ${prize}.`,
    kept &&
      you.support &&
      advise`Call ${prize} as the last kill lands, and guard the approach with ${spell(kept.spell)}.`,
    isRoshan &&
      (you.support
        ? 'Roshan was up: ping the pit as the last kill lands, and ward the way in.'
        : 'Roshan was up: start him at once, and your team will follow.'),
    isHighGround &&
      'Only their base was left: hit it until they buy back, then leave.',
    dead.length >= 4
      ? advise`With so few of them alive nobody can stop you: take ${prize}, even on low health.`
      : advise`Walk to ${prize} before any camp: their timers are your only window.`,
    'Push the lanes out before you fight, so that a win leaves creeps at a tower.',
    'Heal on the way instead of going home.',
  ];
}
