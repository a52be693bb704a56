import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { createSheetComponent } from '../ui/createSheetComponent';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { FormatPicker } from './FormatPicker';
import { RangePicker } from './RangePicker';
import { SelectionSummary } from './SelectionSummary';
import { useExportSelection } from './useExportSelection';

function ExportSheetContent({ sheet, exporter, options, onOptionsChange }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const selection = useExportSelection(options);
  const { format, rangeName } = options;
  const isEmpty = selection.days.length === 0;
  const isPrintMain = sheet.payload.mainAction === 'print';

  function closeAndExport(exportPlan) {
    sheet.close(() => exportPlan({ selection, format }));
  }

  // With large text it scrolls, because the footer would otherwise fill a small screen.
  const calendarFileRow = (
    <CardList>
      <ListRow
        title={t('export.sendCalendarFile')}
        titleColor={isEmpty ? 'textSecondary' : 'text'}
        leading={<IconTile icon={icons.calendarPlus} tone={isEmpty ? 'neutral' : 'accent'} />}
        hasChevron
        disabled={isEmpty}
        onPress={() => closeAndExport(exporter.sendCalendarFile)}
      />
    </CardList>
  );

  const footer = (
    <>
      <View style={styles.buttons}>
        <Button
          icon={icons.printer}
          label={t('export.print')}
          variant={isPrintMain ? 'primary' : 'secondary'}
          disabled={isEmpty}
          onPress={() => closeAndExport(exporter.printPlan)}
          style={styles.button}
        />
        <Button
          icon={icons.share}
          label={t('export.sharePdf')}
          variant={isPrintMain ? 'secondary' : 'primary'}
          disabled={isEmpty}
          onPress={() => closeAndExport(exporter.sharePdf)}
          style={styles.button}
        />
      </View>
      {!hasLargeText && calendarFileRow}
    </>
  );

  return (
    <BottomSheet sheet={sheet} title={t('export.title')} footer={footer}>
      <FormatPicker value={format} onChange={(value) => onOptionsChange({ format: value })} />
      {format !== 'exams' && (
        <RangePicker rangeName={rangeName} range={selection.range} onChange={onOptionsChange} />
      )}
      <SelectionSummary
        selection={selection}
        format={format}
        onUseList={() => onOptionsChange({ format: 'list' })}
      />
      {hasLargeText && calendarFileRow}
    </BottomSheet>
  );
}

/** Open `sheet` with `{ mainAction }`, 'print' or 'sharePdf', to emphasise that button. */
export const ExportSheet = createSheetComponent(ExportSheetContent);

const styles = StyleSheet.create({
  // The buttons stack only when their labels need it, which leaves a small screen more to scroll.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});
