export {sayFocus, sayGameAgainstFocus} from './focus';
export {GOAL_REFUSALS, sayGoal, sayGoalCheck, saySuggestedGoal} from './goals';
export {sayFocusStands, sayNextFocus} from './nextFocus';
export {sayOverview} from './overview';
export {sayWeek} from './report';
