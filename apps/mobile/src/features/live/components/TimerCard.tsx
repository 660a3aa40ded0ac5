import type {LiveTimer} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Row} from '@shared/components';
import {gameClock} from '@shared/utils/format';
import {LIVE} from '../strings';

const SOON_SEC = 30;

export function TimerCard({
  timers,
  clockSec,
}: {
  timers: LiveTimer[];
  clockSec: number;
}): ReactElement {
  const {t} = useTranslation(LIVE);
  return (
    <Card title={t('timers.title')}>
      {timers.map(({kind, atSec, latestSec, approximate}) => {
        const leftSec = atSec - clockSec;
        const from = gameClock(atSec);
        return (
          <Row key={`${kind}${atSec}`} spread testID={`timer-${kind}`}>
            <Row fill wrap>
              <AppText variant="label">{t(`timers.${kind}`)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {latestSec === null
                  ? from
                  : t(approximate ? 'timers.about' : 'timers.between', {
                      from,
                      to: gameClock(latestSec),
                    })}
              </AppText>
            </Row>
            <AppText
              variant="cardTitle"
              color={leftSec <= SOON_SEC ? 'primary' : 'text'}>
              {leftSec > 0
                ? gameClock(leftSec)
                : t(latestSec === null ? 'timers.now' : 'timers.anyTime')}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}
