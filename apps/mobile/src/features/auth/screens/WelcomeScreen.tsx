import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ApiError} from '@core/api';
import {
  AppText,
  Button,
  Callout,
  Card,
  Column,
  ErrorNote,
  IconTile,
  Landing,
  Row,
} from '@shared/components';
import {radius, shadows, space} from '@shared/constants';
import {COMMON} from '@shared/strings';
import logo from '../../../../assets/logo.png';
import {useSignIn} from '../hooks/useSignIn';
import {AUTH} from '../strings';

const PROMISES = [
  {key: 'well', icon: 'star-outline', accent: 'good'},
  {key: 'lost', icon: 'trending-down', accent: 'bad'},
  {key: 'habit', icon: 'target', accent: 'primary'},
] as const;

export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation([AUTH, COMMON]);
  const {start, isPending, error} = useSignIn();
  return (
    <Landing
      art={<Image source={logo} accessibilityLabel="" style={styles.logo} />}
      headline={t('welcome.headline')}
      subline={t('welcome.subline')}>
      <Card style={styles.card}>
        {PROMISES.map(({key, icon, accent}) => (
          <Row key={key} gap="md">
            <IconTile icon={icon} accent={accent} />
            <Column fill>
              <AppText variant="row">{t(`welcome.${key}.title`)}</AppText>
              <AppText variant="chip" color="textSecondary">
                {t(`welcome.${key}.text`)}
              </AppText>
            </Column>
          </Row>
        ))}
      </Card>
      <Column gap="md">
        {error instanceof ApiError ? (
          <ErrorNote error={error} />
        ) : (
          error && <Callout accent="bad" text={t('welcome.failed')} />
        )}
        <Button
          icon="steam"
          label={t('welcome.signIn')}
          busy={isPending}
          onPress={start}
        />
        <AppText variant="chip" color="textQuiet" centered>
          {t('welcome.privacy')}
        </AppText>
      </Column>
      <AppText variant="caption" color="textSecondary" centered>
        {t('common:disclaimer')}
      </AppText>
    </Landing>
  );
}

const styles = StyleSheet.create({
  logo: {width: 56, height: 56},
  card: {
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.sheet,
    boxShadow: shadows.card,
  },
});
