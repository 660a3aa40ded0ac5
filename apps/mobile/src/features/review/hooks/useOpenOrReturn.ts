import {CommonActions, useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import type {StackParams} from '@shared/routes';

/** For two screens that lead to each other: it goes back where the one asked for lies just beneath. */
export function useOpenOrReturn(): <Name extends keyof StackParams>(
  name: Name,
  params: StackParams[Name],
) => void {
  const navigation = useNavigation();
  return (name, params) => {
    const beneath = navigation.getState()?.routes.at(-2);
    if (beneath?.name === name && isEqual(beneath.params, params)) {
      navigation.goBack();
    } else {
      navigation.dispatch(CommonActions.navigate(name, params));
    }
  };
}
