import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { createSheetComponent } from '../ui/createSheetComponent';
import { IconTile } from '../ui/IconTile';

function PrintFailureSheetContent({ sheet, onSharePdf }) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      sheet={sheet}
      title={t('export.printFailed.title')}
      headerIcon={<IconTile icon={icons.printer} tone="warning" size={52} />}
      footer={
        <>
          <Button
            icon={icons.share}
            label={t('export.sharePdf')}
            onPress={() => sheet.close(onSharePdf)}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={sheet.close} />
        </>
      }
    >
      <AppText color="textSecondary">{t('export.printFailed.message')}</AppText>
    </BottomSheet>
  );
}

/** Offers a PDF after printing has failed. `onSharePdf` runs once the sheet has closed. */
export const PrintFailureSheet = createSheetComponent(PrintFailureSheetContent);
