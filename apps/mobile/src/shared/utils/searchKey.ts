import deburr from 'lodash/deburr';

/** Text as a search compares it: no case, accents, spaces or punctuation. */
export function searchKey(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
