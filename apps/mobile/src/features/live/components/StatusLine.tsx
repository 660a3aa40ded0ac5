import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Row} from '@shared/components';
import {gameClock} from '@shared/utils/format';
import type {Board} from '../services/board';
import {LIVE} from '../strings';

const LOOKS = {
  unpaired: {icon: 'link-variant-off', accent: 'neutral'},
  waiting: {icon: 'link-variant', accent: 'primary'},
  draft: {icon: 'account-multiple-outline', accent: 'primary'},
  in_game: {icon: 'sword-cross', accent: 'good'},
  ended: {icon: 'flag-checkered', accent: 'neutral'},
} as const;

export function StatusLine({
  board: {state, simulated, pulse, draft},
  clockSec,
}: {
  board: Board;
  clockSec: number;
}): ReactElement {
  const {t} = useTranslation(LIVE);
  return (
    <Row spread>
      <Row wrap fill>
        <Badge label={t(`state.${state}`)} {...LOOKS[state]} />
        {pulse?.paused && (
          <Badge label={t('paused')} icon="pause" accent="warning" />
        )}
        {state === 'in_game' && draft?.choices.turbo && (
          <Badge
            label={t('turboMark')}
            icon="lightning-bolt"
            accent="warning"
          />
        )}
        {simulated && <Badge label={t('simulated')} accent="neutral" />}
      </Row>
      {state === 'in_game' && (
        <AppText variant="title" testID="game-clock">
          {gameClock(clockSec)}
        </AppText>
      )}
    </Row>
  );
}
