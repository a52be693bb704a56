import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useSheet } from '../../../hooks/useSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeTable } from '../../../services/import/preview/columnText';
import * as icons from '../../../theme/icons';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { PickerField } from '../../ui/form/PickerField';
import { OptionSheet } from '../../ui/OptionSheet';

function TableField({ tables, table, onChange }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sheet = useSheet();
  const options = tables.map((option) => ({
    value: option.id,
    ...describeTable(option, { t, formatter }),
  }));
  const tableIndex = tables.indexOf(table);

  return (
    <>
      <PickerField
        label={t('import.columns.tablePosition', {
          position: tableIndex + 1,
          total: tables.length,
        })}
        valueText={options[tableIndex].label}
        icon={icons.chevronDown}
        onPress={sheet.open}
      />
      <OptionSheet
        sheet={sheet}
        title={t('import.columns.chooseTable')}
        options={options}
        value={table.id}
        onSelect={onChange}
      />
    </>
  );
}

/** The instructions above the columns and, for several `tables`, the choice of `table`. */
export function ColumnsHeader({ tables, table, onChangeTable, children }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <AppText color="textSecondary">{t('import.columns.message')}</AppText>
      {children}
      {tables.length > 1 && <TableField tables={tables} table={table} onChange={onChangeTable} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
