import type {MatchDetail} from '@gma/contract';
import sortBy from 'lodash/sortBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ArtTile, Card, Column, Disc, Row} from '@shared/components';
import {MATCHES} from '../strings';

/** Listed with the talents, but not one. */
const ATTRIBUTE_POINT_ID = 730;

export function SkillOrder({
  match: {skills, abilities},
}: {
  match: MatchDetail;
}): ReactElement {
  const {t} = useTranslation(MATCHES);
  const learnt = sortBy(
    abilities
      .map(ability => ({
        ...ability,
        picks: skills.flatMap((id, index) =>
          id === ability.id ? [index + 1] : [],
        ),
      }))
      .filter(({picks}) => picks.length > 0),
    ['isTalent', ({picks}) => picks[0]],
  );
  return (
    <Card title={t('detail.skills')}>
      <AppText variant="chip" color="textSecondary">
        {t(learnt.length > 0 ? 'detail.skillsHint' : 'detail.noSkills')}
      </AppText>
      {learnt.map(({id, name, imageUrl, isTalent, picks}) => (
        <Row
          key={id}
          accessible
          aria-label={t('detail.skillPicks', {name, picks: picks.join(', ')})}
          gap="md">
          {isTalent ? (
            <>
              <Row>
                {picks.map(pick => (
                  <Disc key={pick} mark={pick} accent="neutral" />
                ))}
              </Row>
              <AppText color="textQuiet">
                {id === ATTRIBUTE_POINT_ID ? name : t('detail.talent', {name})}
              </AppText>
            </>
          ) : (
            <>
              <ArtTile name={name} imageUrl={imageUrl} />
              <Column fill gap="xs">
                <AppText variant="label">{name}</AppText>
                <Row wrap gap="xs">
                  {picks.map(pick => (
                    <Disc key={pick} mark={pick} />
                  ))}
                </Row>
              </Column>
            </>
          )}
        </Row>
      ))}
    </Card>
  );
}
