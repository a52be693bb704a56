import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';

/** Says why a file cannot be restored. `status` comes from `parseBackup`. */
export function RestoreErrorSheet({ sheet, status }) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      sheet={sheet}
      title={t(`backup.errors.${status}.title`)}
      headerIcon={<IconTile icon={icons.fileX} tone="danger" size={52} />}
      footer={<Button variant="secondary" label={t('common.close')} onPress={sheet.close} />}
    >
      <AppText variant="bodyStrong">{sheet.payload.fileName}</AppText>
      <AppText color="textSecondary">{t(`backup.errors.${status}.message`)}</AppText>
    </BottomSheet>
  );
}
