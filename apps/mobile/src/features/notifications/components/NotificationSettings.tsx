import {NotificationKind, PREF_OF_KIND} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PUSH_KINDS} from '@core/push';
import {
  ErrorNote,
  GroupRow,
  QueryState,
  RowGroup,
  SwitchRow,
} from '@shared/components';
import {inboxQuery} from '@shared/queries/inbox';
import {COMMON} from '@shared/strings';
import {usePrefsChange, usePushSettings} from '../queries/settings';
import {NOTIFICATIONS} from '../strings';
import {PermissionNotice} from './PermissionNotice';
import {TestNotifications} from './TestNotifications';

export function NotificationSettings(): ReactElement {
  const {t} = useTranslation([NOTIFICATIONS, PUSH_KINDS, COMMON]);
  const navigation = useNavigation();
  const query = usePushSettings();
  const unread = useQuery(inboxQuery).data?.unread;
  const {mutate: change, error} = usePrefsChange();
  return (
    <>
      <RowGroup>
        <GroupRow
          label={t('friends')}
          onPress={() => navigation.navigate('Friends')}
        />
        <GroupRow
          label={t('common:inbox')}
          value={unread ? t('unreadCount', {unread}) : undefined}
          onPress={() => navigation.navigate('Inbox')}
        />
      </RowGroup>
      <PermissionNotice />
      <QueryState query={query}>
        {settings => (
          <RowGroup>
            {NotificationKind.options.map(kind => (
              <SwitchRow
                key={kind}
                label={t(`pushKinds:${kind}`)}
                caption={t(`about.${kind}`)}
                value={settings[PREF_OF_KIND[kind]]}
                onChange={isOn => change({[PREF_OF_KIND[kind]]: isOn})}
              />
            ))}
            <SwitchRow
              label={t('quietHours')}
              caption={t('quietHoursAbout')}
              value={settings.quietHours}
              onChange={quietHours => change({quietHours})}
            />
          </RowGroup>
        )}
      </QueryState>
      <ErrorNote error={error} />
      {query.data?.canTest && <TestNotifications />}
    </>
  );
}
