import {useTranslation} from 'react-i18next';
import {META} from '../strings';

export const BRACKETS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

/** Empty for an unranked player. */
export function useBracketName(): (bracket: number | null) => string {
  const {t} = useTranslation(META);
  return bracket => {
    const known = BRACKETS.find(each => each === bracket);
    return known ? t(`bracket.${known}`) : '';
  };
}
