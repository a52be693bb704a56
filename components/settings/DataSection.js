import { router } from 'expo-router';

import { useAppStore } from '../../hooks/useAppStore';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { CardList } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SettingsSection } from './SettingsSection';

export function DataSection() {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const deleteAllData = useAppStore((state) => state.deleteAllData);
  const reportError = useErrorReporter();
  const deleteSheet = useSheet();

  async function confirmDeletion() {
    try {
      await deleteAllData();
      // Onboarding now covers the tabs. Android Back leaves the app only from the first tab.
      router.navigate('/');
      screenReader.announce(t('settings.deleteAll.deleted'));
    } catch (error) {
      reportError(error, t('settings.deleteAll.failed'));
    }
  }

  return (
    <SettingsSection title={t('settings.data')}>
      <CardList>
        <ListRow
          title={t('backup.title')}
          leading={<IconTile icon={icons.archive} />}
          hasChevron
          onPress={() => router.navigate('/backup')}
        />
        <ListRow
          title={t('settings.deleteAll.action')}
          titleColor="danger"
          leading={<IconTile icon={icons.trash2} tone="danger" />}
          onPress={deleteSheet.open}
        />
      </CardList>
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('settings.deleteAll.title')}
        message={t('settings.deleteAll.message')}
        confirmLabel={t('settings.deleteAll.confirm')}
        cancelLabel={t('common.keepIt')}
        onConfirm={confirmDeletion}
      />
    </SettingsSection>
  );
}
