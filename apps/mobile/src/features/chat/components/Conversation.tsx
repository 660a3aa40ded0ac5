import type {ChatMessage} from '@gma/contract';
import findLastIndex from 'lodash/findLastIndex';
import moment from 'moment';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';
import {Bubble, Chip, Column, EmptyState, PageScroll} from '@shared/components';
import {colors, space} from '@shared/constants';
import type {Exchange} from '../queries/thread';
import {CHAT} from '../strings';

interface Props {
  messages: ChatMessage[];
  exchange: Exchange | null;
  followUps: string[];
  onFollowUp(question: string): void;
}

/** The thread, kept at its end, or at the newest question once the answer outgrows the screen. */
export function Conversation({
  messages,
  exchange,
  followUps,
  onFollowUp,
}: Props): ReactElement {
  const {t} = useTranslation(CHAT);
  const scroll = useRef<ScrollView>(null);
  const question = useRef<View>(null);
  const showNewest = (): void =>
    question.current?.measure((_x, y) =>
      scroll.current?.scrollTo({y, animated: false}),
    );
  const bubbles = [
    ...(exchange?.earlier ?? messages).map(({role, text, createdAt}) => ({
      mine: role === 'user',
      text,
      time: moment(createdAt).format('HH:mm'),
    })),
    ...(exchange ? [{mine: true, text: exchange.question}] : []),
    ...(exchange?.answer ? [{mine: false, text: exchange.answer}] : []),
  ];
  const newest = findLastIndex(bubbles, 'mine');
  return (
    <PageScroll
      ref={scroll}
      onLayout={showNewest}
      onContentSizeChange={showNewest}>
      {bubbles.length === 0 && (
        <EmptyState
          icon="message-text-outline"
          title={t('empty.title')}
          hint={t('empty.hint')}
        />
      )}
      <Column gap="lg" testID="conversation" aria-live="polite">
        {bubbles.map((bubble, index) => (
          <View
            key={index}
            ref={index === newest ? question : undefined}
            collapsable={false}>
            <Bubble {...bubble} />
          </View>
        ))}
        {exchange?.answer === '' && (
          <ActivityIndicator
            aria-label={t('thinking')}
            color={colors.primary}
            style={styles.waiting}
          />
        )}
      </Column>
      <View testID="follow-ups" style={styles.followUps}>
        {followUps.map(followUp => (
          <Chip
            key={followUp}
            label={followUp}
            onPress={() => onFollowUp(followUp)}
          />
        ))}
      </View>
    </PageScroll>
  );
}

const styles = StyleSheet.create({
  followUps: {alignItems: 'flex-start'},
  waiting: {alignSelf: 'flex-start', padding: space.md},
});
