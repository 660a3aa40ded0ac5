import {PlayerIdError} from '@gma/contract';
import {useTranslation} from 'react-i18next';
import {ApiError} from '@core/api';
import {COMMON} from '../strings';

/** Words any failure for the player. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation(COMMON);
  return error => {
    if (
      (error instanceof ApiError && error.refused) ||
      error instanceof PlayerIdError
    ) {
      return error.message;
    }
    return t(
      error instanceof ApiError && error.status === 0
        ? 'error.unreachable'
        : 'error.unexpected',
    );
  };
}
