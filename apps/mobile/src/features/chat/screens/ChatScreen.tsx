import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOffline} from '@core/connectivity';
import type {ScreenProps} from '@shared/routes';
import {PageFrame, QueryState} from '@shared/components';
import {Composer} from '../components/Composer';
import {Conversation} from '../components/Conversation';
import {useAsker, useThread} from '../queries/thread';
import {CHAT} from '../strings';

export function ChatScreen({route}: ScreenProps<'Chat'>): ReactElement {
  const {t} = useTranslation(CHAT);
  const {reviewId} = route.params;
  const thread = useThread(reviewId);
  const {exchange, ...asker} = useAsker(reviewId, thread.data);
  const isOffline = useOffline();
  return (
    <PageFrame
      title={t('title')}
      footer={
        thread.data && (
          <Composer reviewId={reviewId} thread={thread.data} {...asker} />
        )
      }>
      <QueryState query={thread}>
        {({messages, followUps}) => (
          <Conversation
            messages={messages}
            exchange={exchange}
            followUps={exchange || isOffline ? [] : followUps}
            onFollowUp={question => asker.ask(question, () => undefined)}
          />
        )}
      </QueryState>
    </PageFrame>
  );
}
