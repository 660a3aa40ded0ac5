const OPENER =
  'why|what|whats|when|who|which|where|how|did|was|were|is|should|could|do|can';
const BREAK = new RegExp(
  String.raw`(?<=[.?!])\s+|\n+|(?:,\s*(?:(?:and|but|also|so)\s+)*|\s(?:and|but|also|so)\s+)(?=(?:${OPENER})\s(?:i|we|my|our|did|was|were|should|could|many|much|killed|died|won)\b|(?:why|is|was)\b)`,
  'i',
);
const ASKS = new RegExp(
  String.raw`\?$|^(?:(?:and|but|also|so|ok)\W+)*(?:${OPENER}|tell|show|explain|give)\b`,
  'i',
);

export interface Clause {
  text: string;
  /** Otherwise it only sets the scene, as "I died at 23:40." before "Why?" */
  asks: boolean;
}

/** A message as its sentences, and the questions that "and" or a comma joins. */
export function clausesIn(message: string): Clause[] {
  return message
    .split(BREAK)
    .map(text => text.trim())
    .filter(text => /[\p{L}\p{N}]/u.test(text))
    .map(text => ({text, asks: ASKS.test(text)}));
}
