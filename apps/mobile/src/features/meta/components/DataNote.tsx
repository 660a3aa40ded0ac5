import type {DataStatus} from '@gma/contract';
import moment from 'moment';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, EmptyState, Row} from '@shared/components';
import {META} from '../strings';

/** How soon to ask again for figures that the backend is still waiting for. */
export const PENDING_POLL_MS = 5_000;

const AGE_TICK_MS = 5_000;

export function hasFigures({source}: DataStatus): boolean {
  return source === 'server' || source === 'sample';
}

/** Says how fresh outside figures are, that they are samples, or why there are none. */
export function DataNote({
  status: {source, updatedAt},
}: {
  status: DataStatus;
}): ReactElement {
  const {t} = useTranslation(META);
  if (source === 'sample') {
    return (
      <Row>
        <Badge
          accent="warning"
          icon="flask-outline"
          label={t('dataNote.sample')}
        />
      </Row>
    );
  }
  return source === 'server' ? (
    <Age updatedAt={updatedAt} />
  ) : (
    <EmptyState
      icon={source === 'none' ? 'database-off-outline' : 'timer-sand'}
      title={t(`dataNote.${source}.title`)}
      hint={t(`dataNote.${source}.hint`)}
    />
  );
}

/** It keeps its own time: while the source fails, each reply is the same, and draws nothing anew. */
function Age({updatedAt}: Pick<DataStatus, 'updatedAt'>): ReactElement {
  const {t} = useTranslation(META);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticker = setInterval(() => setNow(Date.now()), AGE_TICK_MS);
    return () => clearInterval(ticker);
  }, []);
  // The phone's clock can be behind the backend's.
  const ago = moment.min(moment(updatedAt), moment(now)).from(now);
  return (
    <AppText variant="caption" color="textSecondary">
      {t('dataNote.updated', {ago})}
    </AppText>
  );
}
