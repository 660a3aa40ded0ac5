import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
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
  const {exchange, ...asker} = useAsker(reviewId);
  return (
    <PageFrame
      title={t('title')}
      footer={
        thread.data && (
          <Composer reviewId={reviewId} thread={thread.data} {...asker} />
        )
      }>
      <QueryState query={thread}>
        {({messages}) => (
          <Conversation messages={messages} exchange={exchange} />
        )}
      </QueryState>
    </PageFrame>
  );
}
