import { router } from 'expo-router';

import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Shown for a link to a route or a record that does not exist. */
export function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <Screen footer={<Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />}>
      <EmptyState
        icon={icons.signpost}
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    </Screen>
  );
}
