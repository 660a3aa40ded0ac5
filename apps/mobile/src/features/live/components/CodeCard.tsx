import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {API_URL} from '@core/config';
import {
  AppText,
  Button,
  Card,
  ErrorNote,
  NumberedSteps,
  ProgressCard,
} from '@shared/components';
import {gameClock} from '@shared/utils/format';
import {useNewCode} from '../queries/session';
import {LIVE} from '../strings';

export function CodeCard({
  digits,
  leftMs,
}: {
  digits: string;
  leftMs: number;
}): ReactElement {
  const {t} = useTranslation(LIVE);
  const newCode = useNewCode();
  if (leftMs <= 0) {
    return (
      <Card title={t('code.expired')}>
        <Button
          label={t('code.renew')}
          busy={newCode.isPending}
          onPress={() => newCode.mutate()}
        />
        <ErrorNote error={newCode.error} />
      </Card>
    );
  }
  return (
    <ProgressCard title={t('code.title')}>
      <AppText
        variant="headline"
        centered
        selectable
        testID="pair-code"
        aria-label={t('code.label', {digits: [...digits].join(' ')})}>
        {`${digits.slice(0, 3)} ${digits.slice(3)}`}
      </AppText>
      <AppText variant="chip" color="textSecondary" centered>
        {t('code.expires', {time: gameClock(leftMs / 1000)})}
      </AppText>
      <NumberedSteps
        steps={[t('code.run', {server: API_URL}), t('code.type')]}
      />
    </ProgressCard>
  );
}
