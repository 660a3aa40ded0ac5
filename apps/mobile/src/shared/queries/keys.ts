// Keys that one feature reads under and another marks as outdated.

export const MATCH_LIST_KEY = ['matches', 'list'];
export const MATCH_HISTORY_KEY = ['matches', 'history'];

export const matchDetailKey = (matchId: number): unknown[] => [
  'matches',
  'detail',
  matchId,
];

export const reviewKey = (reviewId: string): unknown[] => ['reviews', reviewId];

export const REVIEW_REQUEST = {mutationKey: ['reviews', 'request']};
