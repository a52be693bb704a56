import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { parseBackup } from '../../services/backup/parseBackup';
import { getLocalStart } from '../../services/progress/logTimes';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { navigateToTab } from '../navigation/navigateToTab';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { createSheetComponent } from '../ui/createSheetComponent';
import { BackupContents } from './BackupContents';
import { DamageNotices } from './DamageNotices';
import { RestoreErrorSheet } from './RestoreErrorSheet';

function CreationTime({ createdAt }) {
  const { t } = useTranslation();
  const { formatDateWithYear, formatTime } = useFormatter();
  const { date, startTime } = getLocalStart(createdAt);

  return (
    <AppText variant="caption" color="textSecondary">
      {t('backup.createdAt', {
        date: formatDateWithYear(date),
        time: formatTime(startTime),
      })}
    </AppText>
  );
}

function BackupSummary({ fileName, backup }) {
  return (
    <Card style={styles.summary}>
      <View>
        <AppText variant="bodyStrong">{fileName}</AppText>
        {backup.createdAt && <CreationTime createdAt={backup.createdAt} />}
      </View>
      <BackupContents data={backup.data} />
    </Card>
  );
}

function RestoreSheetContent({ sheet }) {
  const { t } = useTranslation();
  const restoreBackup = useAppStore((state) => state.restoreBackup);
  const showToast = useAppStore((state) => state.showToast);
  const reportError = useErrorReporter();
  const { fileName, text } = sheet.payload;
  const [backup] = useState(() => parseBackup(text, { now: new Date(), t }));

  if (backup.status !== 'valid') return <RestoreErrorSheet sheet={sheet} status={backup.status} />;

  async function confirmRestore() {
    try {
      await restoreBackup(backup.data, backup.damage);
    } catch (error) {
      reportError(error, t('backup.restoreFailed'));
      return;
    }
    navigateToTab('/');
    showToast(t('backup.restored'));
  }

  return (
    <ConfirmSheet
      sheet={sheet}
      icon={icons.archiveRestore}
      title={t('backup.confirm.title')}
      message={t('backup.confirm.message')}
      confirmLabel={t('backup.confirm.action')}
      onConfirm={confirmRestore}
    >
      <BackupSummary fileName={fileName} backup={backup} />
      {backup.damage && <DamageNotices damage={backup.damage} />}
    </ConfirmSheet>
  );
}

/** Validates a backup, shows its contents and asks to restore. Open with `{ fileName, text }`. */
export const RestoreSheet = createSheetComponent(RestoreSheetContent);

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
});
