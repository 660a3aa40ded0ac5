import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {
  AppText,
  Callout,
  PageScroll,
  ProgressCard,
  Spinner,
} from '@shared/components';
import {space} from '@shared/constants';
import {useBoard} from '../hooks/useBoard';
import {useScreenAwake} from '../hooks/useScreenAwake';
import {gameClockOf, isHeard, isPlaying, type Board} from '../services/board';
import {LIVE} from '../strings';
import {CodeCard} from './CodeCard';
import {DraftHelp} from './DraftHelp';
import {GameEnd} from './GameEnd';
import {GameHelp} from './GameHelp';
import {PairingActions} from './PairingActions';
import {StatusLine} from './StatusLine';

export function SessionView({code}: {code: string}): ReactElement {
  const {t} = useTranslation(LIVE);
  const {board, now, isDisconnected} = useBoard(code);
  const scroller = useRef<ScrollView>(null);
  useScreenAwake(board !== null && isPlaying(board) && !isDisconnected);
  // A spare code that ran out unused leaves the pairing as it was.
  const shownCode =
    board?.code && (board.state === 'unpaired' || board.code.expiresAt > now)
      ? board.code
      : null;

  return (
    <>
      {isDisconnected && (
        <View style={styles.banner}>
          <Callout
            accent="bad"
            icon="lan-disconnect"
            title={t('disconnected.title')}
            text={t('disconnected.text')}
          />
        </View>
      )}
      {board ? (
        <PageScroll ref={scroller}>
          <StatusLine board={board} clockSec={gameClockOf(board, now)} />
          {shownCode && (
            <CodeCard
              digits={shownCode.digits}
              leftMs={shownCode.expiresAt - now}
            />
          )}
          <Stage board={board} now={now} />
          {board.state !== 'unpaired' && (
            <PairingActions
              onNewCode={() => scroller.current?.scrollTo({y: 0})}
            />
          )}
        </PageScroll>
      ) : (
        <Spinner />
      )}
    </>
  );
}

function Stage({board, now}: {board: Board; now: number}): ReactElement | null {
  const {t} = useTranslation(LIVE);
  const {state, draft, end} = board;
  if (state === 'waiting') {
    return (
      <ProgressCard title={t('waiting.title')}>
        <AppText>
          {t(isHeard(board, now) ? 'waiting.ready' : 'waiting.silent')}
        </AppText>
      </ProgressCard>
    );
  }
  if (end) {
    return <GameEnd end={end} />;
  }
  if (!draft) {
    return null;
  }
  return state === 'draft' ? (
    <DraftHelp draft={draft} items={board.items} />
  ) : (
    <GameHelp board={board} draft={draft} clockSec={gameClockOf(board, now)} />
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: space.lg, paddingVertical: space.sm},
});
