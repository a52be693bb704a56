import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { BackupContents } from '../backup/BackupContents';
import { DamageNotices } from '../backup/DamageNotices';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

/** Shows what will open and what will be left out. Open with the store's `recovery`. */
export function OpenReadableSheet({ sheet }) {
  const { t } = useTranslation();
  const restoreData = useAppStore((state) => state.restoreData);
  const showErrorToast = useAppStore((state) => state.showErrorToast);
  const { data, damage } = sheet.payload;

  function openReadableData() {
    restoreData(data, damage).catch(() => showErrorToast(t('recovery.openFailed')));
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
