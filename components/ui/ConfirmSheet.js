import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { IconTile } from './IconTile';

/** Asks before a destructive action. `onConfirm` runs once, after the sheet has closed. */
export function ConfirmSheet({
  sheet,
  icon = icons.trash2,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  children,
}) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      sheet={sheet}
      title={title}
      headerIcon={<IconTile icon={icon} tone="danger" size={52} />}
      footer={
        <>
          <Button variant="danger" label={confirmLabel} onPress={() => sheet.close(onConfirm)} />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={sheet.close}
          />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
