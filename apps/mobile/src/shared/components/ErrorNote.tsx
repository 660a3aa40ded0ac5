import type {ReactElement} from 'react';
import {ApiError} from '@core/api';
import {useErrorText} from '../hooks/useErrorText';
import {Callout} from './Callout';

/** Shows why an action failed. A refusal on quota or plan is left to the Paywall, which it opens. */
export function ErrorNote({error}: {error: Error | null}): ReactElement | null {
  const errorText = useErrorText();
  if (!error || (error instanceof ApiError && error.status === 403)) {
    return null;
  }
  return <Callout accent="bad" text={errorText(error)} />;
}
