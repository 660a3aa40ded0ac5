import type {GameCheck} from '@gma/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Column, Disc, IconButton, Row} from '@shared/components';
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
  const [isOpen, setIsOpen] = useState(false);
  if (games.length === 0) {
    return null;
  }
  return (
    <Column gap="xs">
      <Row>
        <Row fill wrap>
          {games.map(({matchId, passed}) => (
            <CheckMark key={matchId} passed={passed} />
          ))}
        </Row>
        <IconButton
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          label={t(isOpen ? 'hideGames' : 'showGames')}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Row>
      {isOpen &&
        games.map(game => (
          <GameLink
            key={game.matchId}
            game={game}
            trailing={<CheckMark passed={game.passed} />}
          />
        ))}
    </Column>
  );
}
