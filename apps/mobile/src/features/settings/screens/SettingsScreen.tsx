import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {APP_VERSION} from '@core/config';
import {NotificationSettings} from '@features/notifications/components/NotificationSettings';
import {useLegalLinks} from '@features/paywall/hooks/useLegalLinks';
import {
  AppText,
  ArtTile,
  GroupRow,
  ListRow,
  PageFrame,
  PageScroll,
  RowGroup,
} from '@shared/components';
import {meQuery} from '@shared/queries/me';
import {COMMON} from '@shared/strings';
import {AccountActions} from '../components/AccountActions';
import {PlanSettings} from '../components/PlanSettings';
import {SETTINGS} from '../strings';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation([SETTINGS, COMMON]);
  const {data: me} = useQuery(meQuery);
  const legalLinks = useLegalLinks();
  return (
    <PageFrame title={t('title')}>
      <PageScroll>
        {me && (
          <ListRow
            leading={<ArtTile name={me.displayName} imageUrl={me.avatarUrl} />}
            title={me.displayName}
            caption={t('playerId', {id: me.playerId})}
          />
        )}
        <PlanSettings />
        <NotificationSettings />
        <RowGroup>
          {legalLinks.map(link => (
            <GroupRow key={link.label} {...link} />
          ))}
          <GroupRow label={t('version')} value={APP_VERSION} />
        </RowGroup>
        <AccountActions />
        <AppText variant="caption" color="textSecondary" centered>
          {t('common:disclaimer')}
        </AppText>
      </PageScroll>
    </PageFrame>
  );
}
