import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useContext } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/ScreenHeader';
import { OpenPendingFileContext, PendingFileNotice } from './PendingFileNotice';

// The back button and Android Back dispatch GO_BACK, and the iOS swipe dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** The `Screen` of every step of an import. With `onBack`, going back calls it and stays. */
export function ImportFrame({ title, onBack, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPendingFile = useContext(OpenPendingFileContext);

  usePreventRemove(Boolean(onBack), ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) onBack();
    else navigation.dispatch({ source: undefined, ...data.action });
  });

  const header = (
    <>
      <StackHeader title={title ?? t('import.title')} />
      {openPendingFile && <PendingFileNotice onOpen={openPendingFile} />}
    </>
  );

  return <Screen header={header} {...screenProps} />;
}
