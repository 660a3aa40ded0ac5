import type {GameCheck} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {HeroImage, ItemRow} from '@shared/components';
import {useHeroLookup} from '@shared/queries/heroes';
import {COMMON} from '@shared/strings';
import {dayAndTime, dotted} from '@shared/utils/format';

interface Props {
  game: Omit<GameCheck, 'passed'>;
  /** Follows the game's figure. */
  detail?: string;
  trailing?: ReactNode;
  /** In place of opening the match. */
  onPress?: () => void;
}

/** One game inside a card. It opens the match. */
export function GameLink({
  game,
  detail,
  trailing,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation(COMMON);
  const navigation = useNavigation();
  const {name} = useHeroLookup()(game.heroId);
  const played = dotted(t(`result.${game.result}`), dayAndTime(game.startedAt));
  const figures = dotted(game.figure, detail ?? null);
  return (
    <ItemRow
      leading={<HeroImage heroId={game.heroId} size={36} />}
      title={name}
      caption={figures ? `${played}\n${figures}` : played}
      trailing={trailing}
      onPress={
        onPress ??
        (() => navigation.navigate('MatchDetail', {matchId: game.matchId}))
      }
    />
  );
}
