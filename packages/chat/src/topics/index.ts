import type {Topic} from '../topic';
import {build, skills, startingItems} from './build';
import {blame, habit, mistakes, strengths} from './coaching';
import {counter} from './counters';
import {counts} from './counts';
import {
  chances,
  closing,
  outcome,
  result,
  summary,
  teamFault,
  turningPoint,
} from './course';
import {buybacks, deaths, oneDeath, timeDead} from './deaths';
import {duel, firstBlood, killers, otherKillers, victims} from './kills';
import {fights} from './fights';
import {figures, leader, wealth} from './figures';
import {item} from './items';
import {theory, unseen} from './limits';
import {bosses, buildings, lanes} from './map';
import {afterTheEnd, ending, levelTime, moment} from './moments';
import {ganks, pickOffs} from './pickOffs';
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
  theory,
  afterTheEnd,
  startingItems,
  item,
  otherKillers,
  counts,
  moment,
  closing,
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
  ganks,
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
  teamFault,
  outcome,
  strengths,
  habit,
  teamGame,
  ownGame,
  summary,
];
