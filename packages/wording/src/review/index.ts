export {sayLeavers} from './caveats';
export {
  sayFightOverview,
  sayPartInFight,
  thirdPerson,
  type Person,
} from './fights';
export {sayLaneResult} from './laning';
export {adviseOn, sayCost} from './mistakes';
export {sayReview} from './sayReview';
export {adviseAgainstKiller} from './topKiller';
export {sayHowItWent} from './verdict';
