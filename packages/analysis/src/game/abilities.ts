import {abilities, ability_ids} from 'dotaconstants';
import {memoised} from '../memo';
import {imageUrlOf} from './images';

export interface Ability {
  id: number;
  key: string;
  name: string;
  /** Talents and attribute points. */
  isTalent: boolean;
  imageUrl: string | null;
}

const KEYS: Record<string, string | undefined> = ability_ids;
const RECORDS: Record<string, {dname?: string; img?: string} | undefined> =
  abilities;
const ATTRIBUTE_POINT = 'special_bonus_attributes';

/** Retired talents keep a raw `{s:value}` where their number was. */
const PLACEHOLDER = /[+-]?\{s:[^}]*\}[%sx]?\s*/g;

export function withoutPlaceholders(text: string): string {
  return text.replace(PLACEHOLDER, '').trim();
}

export const abilityById = memoised((id: number): Ability => {
  const key = KEYS[id] ?? '';
  const record = RECORDS[key];
  const isTalent = key.startsWith('special_bonus');
  const name =
    key === ATTRIBUTE_POINT
      ? 'Attributes'
      : withoutPlaceholders(record?.dname ?? '');
  return {
    id,
    key,
    name: name || (isTalent ? 'Talent' : 'Unknown skill'),
    isTalent,
    imageUrl: imageUrlOf(record?.img),
  };
});
