import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PAYWALL} from '@features/paywall/strings';
import {Button, Callout, Row} from '@shared/components';

/** Stands where a subscriber sees more, and leads to the Paywall. */
export function LockedNote({
  title,
  text,
}: {
  title?: string;
  text: string;
}): ReactElement {
  const {t} = useTranslation(PAYWALL);
  const navigation = useNavigation();
  return (
    <Callout icon="lock-outline" title={title} text={text}>
      <Row>
        <Button
          label={t('seePlans')}
          onPress={() => navigation.navigate('Paywall', {reason: text})}
        />
      </Row>
    </Callout>
  );
}
