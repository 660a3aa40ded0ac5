import type {EvidenceByKind, FindingKind, Viewpoint} from '@gma/analysis';

/** The words for one kind of mistake. */
export interface FindingWords<Kind extends FindingKind> {
  title: string;
  happened(evidence: EvidenceByKind[Kind], you: Viewpoint): string;
  /** What to do instead, best first: a review never gives the same line twice. */
  advice(evidence: EvidenceByKind[Kind], you: Viewpoint): (string | false)[];
}
