import { router } from 'expo-router';

import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';

/** The Timer tab before the first subject is added. */
export function NoSubjectsView() {
  const { t } = useTranslation();

  return (
    <Screen
      isTab
      header={<TabHeader title={t('tabs.timer')} />}
      footer={
        <Button
          label={t('timer.empty.action')}
          icon={icons.plus}
          onPress={() => router.navigate('/subject/new')}
        />
      }
    >
      <EmptyState
        icon={icons.timer}
        title={t('timer.empty.title')}
        message={t('timer.empty.message')}
      />
    </Screen>
  );
}
