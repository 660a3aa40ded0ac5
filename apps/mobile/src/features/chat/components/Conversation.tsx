import type {ChatMessage} from '@gma/contract';
import moment from 'moment';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, type ScrollView} from 'react-native';
import {Bubble, Column, EmptyState, PageScroll} from '@shared/components';
import {colors, space} from '@shared/constants';
import type {Exchange} from '../queries/thread';
import {CHAT} from '../strings';

interface Props {
  messages: ChatMessage[];
  exchange: Exchange | null;
}

/** The thread, kept at its newest line as an answer grows or the keyboard opens. */
export function Conversation({messages, exchange}: Props): ReactElement {
  const {t} = useTranslation(CHAT);
  const scroll = useRef<ScrollView>(null);
  const showEnd = (): void => scroll.current?.scrollToEnd({animated: false});
  return (
    <PageScroll ref={scroll} onLayout={showEnd} onContentSizeChange={showEnd}>
      {messages.length === 0 && !exchange && (
        <EmptyState
          icon="message-text-outline"
          title={t('empty.title')}
          hint={t('empty.hint')}
        />
      )}
      <Column gap="lg" testID="conversation" aria-live="polite">
        {(exchange?.earlier ?? messages).map(({id, role, text, createdAt}) => (
          <Bubble
            key={id}
            mine={role === 'user'}
            text={text}
            time={moment(createdAt).format('LT')}
          />
        ))}
        {exchange && <Bubble mine text={exchange.question} />}
        {exchange?.answer ? (
          <Bubble mine={false} text={exchange.answer} />
        ) : null}
        {exchange?.answer === '' && (
          <ActivityIndicator
            aria-label={t('thinking')}
            color={colors.primary}
            style={styles.waiting}
          />
        )}
      </Column>
    </PageScroll>
  );
}

const styles = StyleSheet.create({
  waiting: {alignSelf: 'flex-start', padding: space.md},
});
