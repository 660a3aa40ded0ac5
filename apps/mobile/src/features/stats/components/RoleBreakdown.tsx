import type {Stats} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, ProgressBar, Row} from '@shared/components';
import {COMMON} from '@shared/strings';
import {dotted, percent} from '@shared/utils/format';
import {STATS} from '../strings';

export function RoleBreakdown({
  roles,
  games,
}: Pick<Stats, 'roles' | 'games'>): ReactElement {
  const {t} = useTranslation([STATS, COMMON]);
  return (
    <Card title={t('roles')}>
      {roles.map(role => {
        const name = t(`common:position.${role.position}`);
        return (
          <Column key={role.position} gap="xs">
            <Row spread wrap>
              <AppText variant="label">{name}</AppText>
              <AppText variant="caption" color="textSecondary">
                {dotted(
                  t('games', {count: role.games}),
                  t('won', {rate: percent(role.winRate)}),
                )}
              </AppText>
            </Row>
            <ProgressBar value={role.games / games} label={name} />
          </Column>
        );
      })}
    </Card>
  );
}
