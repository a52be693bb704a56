import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/ScreenHeader';

// The back button and Android Back dispatch GO_BACK, and the iOS swipe dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** The `Screen` of every step of an import. With `onBack`, going back calls it and stays. */
export function ImportFrame({ title, onBack, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(Boolean(onBack), ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) onBack();
    else navigation.dispatch({ source: undefined, ...data.action });
  });

  return <Screen header={<StackHeader title={title ?? t('import.title')} />} {...screenProps} />;
}
