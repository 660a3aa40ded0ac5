import type {PaidPlan} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, EmptyState} from '@shared/components';
import {PAYWALL} from '../strings';

interface Props extends Omit<ComponentProps<typeof EmptyState>, 'children'> {
  reason: string;
  needed: PaidPlan;
}

/** Stands for a whole screen that the player's plan lacks, and leads to the Paywall. */
export function PlanOffer({reason, needed, ...about}: Props): ReactElement {
  const {t} = useTranslation(PAYWALL);
  const navigation = useNavigation();
  return (
    <EmptyState {...about}>
      <AppText bold centered>
        {reason}
      </AppText>
      <Button
        label={t('seePlans')}
        onPress={() => navigation.navigate('Paywall', {reason, needed})}
      />
    </EmptyState>
  );
}
