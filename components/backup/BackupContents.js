import { useTranslation } from 'react-i18next';

import { StatRow } from '../ui/StatRow';

/** The record counts of a backup, or of the data on this phone. */
export function BackupContents({ data }) {
  const { t } = useTranslation();
  const stats = ['subjects', 'exams', 'sessions', 'logs'].map((collectionName) => {
    const count = data[collectionName].length;
    return { value: count, label: t(`backup.contents.${collectionName}`, { count }) };
  });

  return <StatRow stats={stats} />;
}
