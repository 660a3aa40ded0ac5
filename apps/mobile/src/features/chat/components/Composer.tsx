import {
  MAX_QUESTION_LENGTH,
  QuestionText,
  type ChatThread,
} from '@gma/contract';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import {useOffline} from '@core/connectivity';
import {
  AppText,
  Chip,
  ChipBar,
  ErrorNote,
  Glyph,
  Row,
  Touchable,
} from '@shared/components';
import {
  colors,
  radius,
  space,
  TOUCH_TARGET,
  typography,
} from '@shared/constants';
import {useDraft} from '../hooks/useDraft';
import {CHAT} from '../strings';

interface Props {
  reviewId: string;
  thread: ChatThread;
  isBusy: boolean;
  error: Error | null;
  arrived: string | null;
  ask(question: string, onFailure: () => void): void;
}

export function Composer({
  reviewId,
  thread: {starters, followUps, questionsLeft},
  isBusy,
  error,
  arrived,
  ask,
}: Props): ReactElement {
  const {t} = useTranslation(CHAT);
  const [draft, setDraft] = useDraft(reviewId);
  const canChat = !useOffline();
  const isReady = canChat && !isBusy;
  const {data: question} = QuestionText.safeParse(draft);

  useEffect(() => {
    if (arrived !== null) {
      setDraft(typed =>
        typed.startsWith(arrived)
          ? typed.slice(arrived.length).trimStart()
          : typed,
      );
    }
  }, [arrived, setDraft]);

  function submit(): void {
    if (isReady && question !== undefined) {
      setDraft('');
      ask(question, () =>
        setDraft(typed =>
          (typed ? `${question} ${typed}` : question).slice(
            0,
            MAX_QUESTION_LENGTH,
          ),
        ),
      );
    }
  }

  return (
    <>
      <ErrorNote error={error} />
      {canChat &&
        draft === '' &&
        !isBusy &&
        followUps.length === 0 &&
        starters.length > 0 && (
          // The key scrolls a new set back to its start.
          <ChipBar key={starters.join()}>
            {starters.map(starter => (
              <Chip
                key={starter}
                label={starter}
                onPress={() => isReady && ask(starter, () => undefined)}
              />
            ))}
          </ChipBar>
        )}
      <Row>
        <TextInput
          aria-label={t('question')}
          placeholder={t(canChat ? 'placeholder' : 'offline')}
          placeholderTextColor={colors.textSecondary}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={submit}
          submitBehavior="submit"
          returnKeyType="send"
          maxLength={MAX_QUESTION_LENGTH}
          editable={canChat}
          style={styles.input}
        />
        <Touchable
          aria-label={t('send')}
          disabled={!isReady || question === undefined}
          onPress={submit}
          style={styles.send}>
          <Glyph name="arrow-up" color="onFill" />
        </Touchable>
      </Row>
      <Row spread>
        <AppText variant="tag" color="textSecondary">
          {questionsLeft === null ? '' : t('left', {count: questionsLeft})}
        </AppText>
        <AppText variant="tag" color="textSecondary">
          {t('length', {length: draft.length, max: MAX_QUESTION_LENGTH})}
        </AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    fontSize: typography.cardTitle.fontSize,
    color: colors.text,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  send: {
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
