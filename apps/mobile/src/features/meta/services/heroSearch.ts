import {searchFor, searchKey} from '@shared/utils/searchKey';

/** Whether a search asks for this hero: by a part of its name, or by its initials, as in "qop". */
export function asksForHero(search: string, name: string): boolean {
  const key = searchKey(search);
  const initials = name.split(/[\s-]+/).map(word => word[0]);
  return searchFor(search)(name) || searchKey(initials.join('')) === key;
}
