import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { SPACING } from '../../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

/** A row of a `DateRangeSection`. Its remove button is named "`removeLabel`, dates". */
export function DateRangeRow({ dateRange, icon, details, removeLabel, onEdit, onRemove }) {
  const { t } = useTranslation();
  const { formatDateRange, formatDetails } = useFormatter();
  const isPast = dateRange.endDate < useToday();
  const dates = formatDateRange(dateRange.startDate, dateRange.endDate);

  return (
    <ListRow
      title={dates}
      titleColor={isPast ? 'textSecondary' : 'text'}
      subtitle={formatDetails([isPast && t('availability.dateRanges.past'), ...details])}
      leading={<IconTile icon={icon} tone="neutral" />}
      onPress={onEdit}
      controls={
        <IconButton
          icon={Trash2}
          variant="plain"
          label={`${removeLabel}, ${dates}`}
          onPress={onRemove}
        />
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.xs },
});
