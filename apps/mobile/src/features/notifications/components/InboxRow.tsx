import type {InboxItem} from '@gma/contract';
import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Card, Column, Row} from '@shared/components';
import {openTarget} from '../services/targets';
import {NOTIFICATIONS} from '../strings';
import {TargetTile} from './TargetTile';

export function InboxRow({item}: {item: InboxItem}): ReactElement {
  const {t} = useTranslation(NOTIFICATIONS);
  return (
    <Card testID="notification" onPress={() => openTarget(item.target)}>
      <Row top gap="md">
        <TargetTile target={item.target} read={item.read} />
        <Column fill gap="xs">
          <AppText variant="row">{item.title}</AppText>
          <AppText color="textQuiet">{item.body}</AppText>
          <Row spread>
            <AppText variant="caption" color="textSecondary">
              {moment(item.createdAt).format('ddd D MMM, HH:mm')}
            </AppText>
            {!item.read && <Badge label={t('unread')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
