import type {GameCheck} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Column,
  Glyph,
  HeroImage,
  Row,
  Touchable,
} from '@shared/components';
import {useHeroLookup} from '@shared/queries/heroes';
import {COMMON} from '@shared/strings';
import {dotted} from '@shared/utils/format';

interface Props {
  game: Omit<GameCheck, 'passed'>;
  /** A second line, after the game's figure. */
  detail?: string;
  trailing?: ReactNode;
}

/** One game inside a card. It opens the match. */
export function GameLink({game, detail, trailing}: Props): ReactElement {
  const {t} = useTranslation(COMMON);
  const navigation = useNavigation();
  const {name} = useHeroLookup()(game.heroId);
  const caption = dotted(game.figure, detail ?? null);
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('MatchDetail', {matchId: game.matchId})
      }>
      <Row gap="md">
        <HeroImage heroId={game.heroId} size={36} />
        <Column fill>
          <AppText variant="label">
            {dotted(
              name,
              t(`result.${game.result}`),
              moment(game.startedAt).format('D MMM'),
            )}
          </AppText>
          {caption ? (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          ) : null}
        </Column>
        {trailing ?? <Glyph name="chevron-right" size={20} />}
      </Row>
    </Touchable>
  );
}
