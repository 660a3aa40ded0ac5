import type {Topic} from '../topic';
import {build, skills} from './build';
import {
  blame,
  chances,
  habit,
  mistakes,
  outcome,
  result,
  strengths,
  summary,
  turningPoint,
} from './coaching';
import {buybacks, deaths, oneDeath, pickOffs, timeDead} from './deaths';
import {duel, firstBlood, killers, victims} from './kills';
import {fights} from './fights';
import {figures, leader, wealth} from './figures';
import {counter, item} from './items';
import {unseen} from './limits';
import {bosses, buildings, lanes} from './map';
import {ending, levelTime, moment} from './moments';
import {
  leavers,
  lineUp,
  otherPlayer,
  ownGame,
  rank,
  role,
  standout,
  teamGame,
} from './players';

/** The first that fits answers, so the particular stands before the general. */
export const TOPICS: readonly Topic[] = [
  unseen,
  item,
  moment,
  buybacks,
  bosses,
  firstBlood,
  levelTime,
  counter,
  skills,
  leavers,
  role,
  rank,
  buildings,
  oneDeath,
  build,
  mistakes,
  lanes,
  fights,
  duel,
  victims,
  killers,
  timeDead,
  pickOffs,
  deaths,
  blame,
  turningPoint,
  chances,
  wealth,
  leader,
  figures,
  standout,
  lineUp,
  otherPlayer,
  ending,
  result,
  outcome,
  strengths,
  habit,
  teamGame,
  ownGame,
  summary,
];
