export {LANING_ENDS_SEC} from './lanes';
export {
  studyMatch,
  summaryOf,
  type GameSummary,
  type MatchStudy,
  type StudyOptions,
} from './studyMatch';
