export {sayFocus, sayGameAgainstFocus} from './focus';
export {GOAL_REFUSALS, sayGoal, sayGoalCheck, saySuggestedGoal} from './goals';
export {sayNextFocus} from './nextFocus';
export {sayOverview} from './overview';
export {sayWeek} from './report';
