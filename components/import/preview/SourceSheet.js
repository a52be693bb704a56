import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeSchedule } from '../../../services/import/preview/describeRow';
import { describePosition, getFileLabel } from '../../../services/import/preview/importText';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { BottomSheet } from '../../ui/BottomSheet';
import { Card } from '../../ui/Card';
import { createSheetComponent } from '../../ui/createSheetComponent';

function SourceSheetContent({ sheet, file }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const row = sheet.payload;

  return (
    <BottomSheet sheet={sheet} title={t('import.source.title')}>
      <Card style={styles.card}>
        <AppText variant="caption" color="textSecondary">
          {formatter.formatDetails([getFileLabel(file, t), describePosition(row.source, t)])}
        </AppText>
        <AppText selectable>{row.source.text}</AppText>
      </Card>
      <Card style={styles.card}>
        <AppText variant="caption" color="textSecondary">
          {t('import.source.result')}
        </AppText>
        <AppText variant="bodyStrong">{row.title}</AppText>
        <AppText>{describeSchedule(row, formatter)}</AppText>
      </Card>
    </BottomSheet>
  );
}

/** Shows the text of `file` from which a row was read, above the result. Open with the row. */
export const SourceSheet = createSheetComponent(SourceSheetContent);

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
