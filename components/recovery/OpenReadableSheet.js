import { useAppStore } from '../../hooks/useAppStore';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useTranslation } from '../../hooks/useTranslation';
import { BackupContents } from '../backup/BackupContents';
import { DamageNotices } from '../backup/DamageNotices';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { createSheetComponent } from '../ui/createSheetComponent';

function OpenReadableSheetContent({ sheet }) {
  const { t } = useTranslation();
  const restoreData = useAppStore((state) => state.restoreData);
  const reportError = useErrorReporter();
  const { data, damage } = sheet.payload;

  function openReadableData() {
    restoreData(data, damage).catch((error) => reportError(error, t('recovery.openFailed')));
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={t('recovery.openTitle')}
      footer={
        <Button label={t('recovery.openConfirm')} onPress={() => sheet.close(openReadableData)} />
      }
    >
      <AppText color="textSecondary">{t('recovery.openMessage')}</AppText>
      <Card>
        <BackupContents data={data} />
      </Card>
      <DamageNotices damage={damage} />
    </BottomSheet>
  );
}

/** Shows what will open and what will be left out. Open with the store's `recovery`. */
export const OpenReadableSheet = createSheetComponent(OpenReadableSheetContent);
