import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, space} from '../constants';
import {useErrorText} from '../hooks/useErrorText';
import {COMMON} from '../strings';
import {isGone} from '../utils/isGone';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A spinner, an error with Retry, or the data. Cached data stays in view when a refetch fails, unless it is gone. */
export function QueryState<Data>({query, children}: Props<Data>): ReactNode {
  if (query.data !== undefined && !isGone(query.error)) {
    return children(query.data);
  }
  return query.isError ? (
    <LoadFailure error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    <Spinner />
  );
}

export function Spinner(): ReactElement {
  const {t} = useTranslation(COMMON);
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

export function LoadFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const {t} = useTranslation(COMMON);
  const errorText = useErrorText();
  if (isGone(error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('error.gone')}
        hint={error.message}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('error.title')}
      hint={errorText(error)}>
      <Button label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: space.xxl}});
