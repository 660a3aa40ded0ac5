import type {ReadyReview} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOffline} from '@core/connectivity';
import {Button, OfflineReason} from '@shared/components';
import {CHAT} from '../strings';

export function AskCoachButton({review}: {review: ReadyReview}): ReactElement {
  const {t} = useTranslation(CHAT);
  const navigation = useNavigation();
  const isOffline = useOffline();
  return (
    <>
      <Button
        icon="message-text-outline"
        label={t('open')}
        disabled={isOffline}
        onPress={() => navigation.navigate('Chat', {reviewId: review.id})}
      />
      <OfflineReason text={t('offline')} />
    </>
  );
}
