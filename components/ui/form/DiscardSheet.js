import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
import { ConfirmSheet } from '../ConfirmSheet';

/** Asks before unsaved input is lost. Open `sheet` with `{ onDiscard }`. */
export function DiscardSheet({ sheet }) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      sheet={sheet}
      icon={icons.pencilOff}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => sheet.payload.onDiscard()}
    />
  );
}
