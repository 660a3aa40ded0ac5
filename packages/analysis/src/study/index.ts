export {
  studyMatch,
  summaryOf,
  type GameSummary,
  type MatchStudy,
  type StudyOptions,
} from './studyMatch';
