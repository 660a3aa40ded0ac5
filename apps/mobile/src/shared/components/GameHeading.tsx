import type {Result} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useHeroLookup} from '../queries/heroes';
import {COMMON} from '../strings';
import {AppText} from './AppText';
import {HeroImage} from './ArtTile';
import {Badge} from './Badge';
import {Column, Row} from './Layout';

interface Props {
  heroId: number;
  result: Result | null;
  caption: string;
}

/** The hero and result at the head of a card about one game. */
export function GameHeading({heroId, result, caption}: Props): ReactElement {
  const {t} = useTranslation(COMMON);
  const {name} = useHeroLookup()(heroId);
  return (
    <Row gap="md">
      <HeroImage heroId={heroId} size={48} />
      <Column fill gap="xs">
        <Row spread>
          <AppText variant="cardTitle">{name}</AppText>
          {result && (
            <Badge
              label={t(`result.${result}`)}
              accent={result === 'win' ? 'good' : 'bad'}
            />
          )}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </Column>
    </Row>
  );
}
