export interface CauseWords {
  title: string;
  text: string;
  /** The cause alone, in at most 14 words. */
  headline: string;
}
