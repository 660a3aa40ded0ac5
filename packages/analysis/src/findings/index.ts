export {
  DETECTORS,
  findingsOf,
  type EvidenceByKind,
  type Finding,
  type FindingKind,
} from './detectors';
