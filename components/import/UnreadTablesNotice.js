import { useTranslation } from '../../hooks/useTranslation';
import { sumBy } from '../../utils/collections';
import { Notice } from '../ui/Notice';

/** Counts the rows of those `tables` that gave no exams, and offers the first for checking. */
export function UnreadTablesNotice({ tables, onCheckTable }) {
  const { t } = useTranslation();
  const unreadTables = tables.filter((table) => !table.isRead);
  if (unreadTables.length === 0) return null;

  return (
    <Notice
      tone="neutral"
      title={t('import.columns.unread', { count: unreadTables.length })}
      message={t('import.columns.rowCount', {
        count: sumBy(unreadTables, (table) => table.rowCount),
      })}
      actionLabel={t('import.columns.check')}
      onPress={() => onCheckTable(unreadTables[0])}
    />
  );
}
