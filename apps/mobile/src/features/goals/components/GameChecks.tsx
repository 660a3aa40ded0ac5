import type {GameCheck} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Disc, Disclosure, Row} from '@shared/components';
import {GOALS} from '../strings';
import {GameLink} from './GameLink';

const MARKS = {
  passed: {mark: 'check', accent: 'good'},
  failed: {mark: 'close', accent: 'bad'},
  open: {mark: 'minus', accent: 'neutral'},
} as const;

export function CheckMark({passed}: {passed: boolean | null}): ReactElement {
  const {t} = useTranslation(GOALS);
  const state = passed === null ? 'open' : passed ? 'passed' : 'failed';
  return (
    <View accessible role="img" aria-label={t(`check.${state}`)}>
      <Disc {...MARKS[state]} />
    </View>
  );
}

/** A tick or cross for each game, oldest first, which opens out into the games. */
export function GameChecks({games}: {games: GameCheck[]}): ReactElement | null {
  const {t} = useTranslation(GOALS);
  if (games.length === 0) {
    return null;
  }
  const passed = games.filter(game => game.passed).length;
  return (
    <Disclosure
      label={t('checks', {passed, count: games.length})}
      summary={
        <Row wrap gap="xs">
          {games.map(game => (
            <CheckMark key={game.matchId} passed={game.passed} />
          ))}
        </Row>
      }>
      {games.map(game => (
        <GameLink
          key={game.matchId}
          game={game}
          trailing={<CheckMark passed={game.passed} />}
        />
      ))}
    </Disclosure>
  );
}
