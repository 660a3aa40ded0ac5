import deburr from 'lodash/deburr';

/** Text as a search compares it: no case, accents, spaces or punctuation. */
export function searchKey(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Tests whether a text holds the search. Every text holds a blank one, and none holds one of signs alone, such as "???". */
export function searchFor(search: string): (text: string) => boolean {
  const key = searchKey(search);
  if (key === '') {
    return () => search.trim() === '';
  }
  return text => searchKey(text).includes(key);
}
