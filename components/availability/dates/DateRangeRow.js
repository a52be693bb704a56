import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
import { SPACING } from '../../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

/** A row of a `DateRangeSection`. Its remove button is named "`removeLabel`, `title`". */
export function DateRangeRow({ title, endDate, icon, details, removeLabel, onEdit, onRemove }) {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const isPast = endDate < useToday();

  return (
    <ListRow
      title={title}
      titleColor={isPast ? 'textSecondary' : 'text'}
      subtitle={formatDetails([isPast && t('availability.dateRanges.past'), ...details])}
      leading={<IconTile icon={icon} tone="neutral" />}
      onPress={onEdit}
      controls={
        <IconButton
          icon={icons.trash2}
          variant="plain"
          label={`${removeLabel}, ${title}`}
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
