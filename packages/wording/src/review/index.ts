export {sayLeavers} from './caveats';
export {
  sayFightOverview,
  sayPartInFight,
  thirdPerson,
  type Person,
} from './fights';
export {sayLaneResult} from './laning';
export {sayReview} from './sayReview';
export {sayHowItWent} from './verdict';
