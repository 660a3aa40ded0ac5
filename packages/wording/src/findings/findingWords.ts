import type {
  EvidenceByKind,
  FindingKind,
  HeroMatchup,
  Viewpoint,
} from '@gma/analysis';
import type {Choices} from './advice/advice';

/** The words for one kind of mistake. Without a matchup they are those for any hero. */
export interface FindingWords<Kind extends FindingKind> {
  title: string | ((evidence: EvidenceByKind[Kind]) => string);
  happened(
    evidence: EvidenceByKind[Kind],
    you: Viewpoint,
    matchup: HeroMatchup | null,
  ): string;
  /** What to do instead, best first: a review never gives the same piece twice. */
  advice(
    evidence: EvidenceByKind[Kind],
    you: Viewpoint,
    matchup: HeroMatchup | null,
  ): Choices;
}
