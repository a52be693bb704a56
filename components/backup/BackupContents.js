import { useTranslation } from '../../hooks/useTranslation';
import { StatRow } from '../ui/StatRow';

const COUNTED_COLLECTION_NAMES = ['subjects', 'exams', 'sessions', 'logs'];

/** Shows `counts`, the number of records by collection name. */
export function RecordCounts({ counts }) {
  const { t } = useTranslation();
  const stats = COUNTED_COLLECTION_NAMES.map((name) => ({
    value: counts[name],
    label: t(`backup.contents.${name}`, { count: counts[name] }),
  }));

  return <StatRow stats={stats} />;
}

/** The record counts of a backup, or of the data on this phone. */
export function BackupContents({ data }) {
  const entries = COUNTED_COLLECTION_NAMES.map((name) => [name, data[name].length]);
  return <RecordCounts counts={Object.fromEntries(entries)} />;
}
