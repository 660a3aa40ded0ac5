import type {ReadyReview} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@shared/components';
import {useCanChat} from '../hooks/useCanChat';
import {CHAT} from '../strings';

export function AskCoachButton({review}: {review: ReadyReview}): ReactElement {
  const {t} = useTranslation(CHAT);
  const navigation = useNavigation();
  const canChat = useCanChat();
  return (
    <Button
      icon="message-text-outline"
      label={t('open')}
      disabled={!canChat}
      onPress={() => navigation.navigate('Chat', {reviewId: review.id})}
    />
  );
}
