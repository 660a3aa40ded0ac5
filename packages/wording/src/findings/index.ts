import type {
  EvidenceByKind,
  Finding,
  FindingKind,
  HeroMatchup,
  Viewpoint,
} from '@gma/analysis';
import {sentences} from '../format';
import {applicable, type Advice, type Choices} from './advice/advice';
import {freeBuilding} from './alive/freeBuilding';
import {freeRoshan} from './alive/freeRoshan';
import {idleAegis} from './alive/idleAegis';
import {idleBuyback} from './alive/idleBuyback';
import {missedFight} from './alive/missedFight';
import {quietFight} from './alive/quietFight';
import {stolenAegis} from './alive/stolenAegis';
import {unconvertedFight} from './alive/unconvertedFight';
import {unconvertedKill} from './alive/unconvertedKill';
import {unconvertedPickOffs} from './alive/unconvertedPickOffs';
import {unusedItem} from './alive/unusedItem';
import {unusedSave} from './alive/unusedSave';
import {unusedSpell} from './alive/unusedSpell';
import {deathSpellUncast} from './deaths/spellUncast';
import {deathAfterBuyback} from './deaths/afterBuyback';
import {deathAfterRespawn} from './deaths/afterRespawn';
import {deathBadTrade} from './deaths/badTrade';
import {deathFirstInFight} from './deaths/firstInFight';
import {deathInFight} from './deaths/inFight';
import {deathBeforeLanes, deathInLane} from './deaths/inLane';
import {deathInLostFight} from './deaths/inLostFight';
import {deathInSiege} from './deaths/inSiege';
import {deathBeforeFight, deathAfterFight} from './deaths/nearFight';
import {deathOutnumbered} from './deaths/outnumbered';
import {deathPickedOff} from './deaths/pickedOff';
import {deathWithAegis} from './deaths/withAegis';
import {deathWithoutBkb} from './deaths/withoutBkb';
import {sayAftermath} from './deaths/phrases';
import type {FindingWords} from './findingWords';

/** A kind that is missing here is a type error. */
const WORDS: {[Kind in FindingKind]: FindingWords<Kind>} = {
  death_after_buyback: deathAfterBuyback,
  death_after_fight: deathAfterFight,
  death_after_respawn: deathAfterRespawn,
  death_bad_trade: deathBadTrade,
  death_before_fight: deathBeforeFight,
  death_before_lanes: deathBeforeLanes,
  death_spell_uncast: deathSpellUncast,
  unused_spell: unusedSpell,
  death_first_in_fight: deathFirstInFight,
  death_in_fight: deathInFight,
  death_in_lane: deathInLane,
  death_in_lost_fight: deathInLostFight,
  death_in_siege: deathInSiege,
  death_outnumbered: deathOutnumbered,
  death_picked_off: deathPickedOff,
  death_with_aegis: deathWithAegis,
  death_without_bkb: deathWithoutBkb,
  free_building: freeBuilding,
  free_roshan: freeRoshan,
  idle_aegis: idleAegis,
  idle_buyback: idleBuyback,
  missed_fight: missedFight,
  quiet_fight: quietFight,
  stolen_aegis: stolenAegis,
  unconverted_fight: unconvertedFight,
  unconverted_kill: unconvertedKill,
  unconverted_pick_offs: unconvertedPickOffs,
  unused_item: unusedItem,
  unused_save: unusedSave,
};

export type {Advice};

export interface WordedFinding {
  title: string;
  happened: string;
  choices: Choices;
}

/** With all of its advice, best first. */
export function sayFinding(
  finding: Finding,
  you: Viewpoint,
  matchup: HeroMatchup | null,
): Omit<WordedFinding, 'choices'> & {advice: Advice[]} {
  const {choices, ...words} = wordFinding(finding, you, matchup);
  return {...words, advice: [...applicable(choices)]};
}

export function wordFinding(
  finding: Finding,
  you: Viewpoint,
  matchup: HeroMatchup | null,
): WordedFinding {
  const {title, happened, choices} = wordsOf(
    finding.kind,
    finding.evidence,
    you,
    matchup,
  );
  const aftermath =
    'deadSec' in finding.evidence && sayAftermath(finding.evidence);
  return {title, happened: sentences(happened, aftermath), choices};
}

function wordsOf<Kind extends FindingKind>(
  kind: Kind,
  evidence: EvidenceByKind[Kind],
  you: Viewpoint,
  matchup: HeroMatchup | null,
): WordedFinding {
  const words: FindingWords<Kind> = WORDS[kind];
  return {
    title:
      typeof words.title === 'string' ? words.title : words.title(evidence),
    happened: words.happened(evidence, you, matchup),
    choices: words.advice(evidence, you, matchup),
  };
}
