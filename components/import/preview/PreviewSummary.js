import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useScreenReader';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { StatRow } from '../../ui/StatRow';
import { IgnoredRowsNotice } from './IgnoredRowsNotice';

const HINT_TONES = { allPast: 'warning', allDuplicates: 'success', bulkFile: 'accent' };

/** Returns why no row starts ticked, or null. */
function getHintCode({ rows, duplicateCount, isBulkFile }) {
  if (rows.length === 0) return 'allPast';
  if (rows.length === duplicateCount) return 'allDuplicates';
  return isBulkFile ? 'bulkFile' : null;
}

/** The file's name and counts, and the notices that apply to the whole file. */
export function PreviewSummary({ timetable, preview, newSubjectCount, onResetDateOrder }) {
  const { t } = useTranslation();
  const { fileName, dateOrder, exams, ignoredRows } = timetable;
  const hintCode = getHintCode(preview);
  const createStat = (name, count) => ({
    value: count,
    label: t(`import.summary.${name}`, { count }),
  });
  const foundStat = createStat(preview.isBulkFile ? 'rows' : 'exams', exams.length);
  useAnnouncement(`${foundStat.value} ${foundStat.label}`);

  return (
    <View style={styles.summary}>
      <Card style={styles.card}>
        <View style={styles.file}>
          <Icon icon={FileCheck} color="accent" size={24} />
          <AppText variant="bodyStrong" style={styles.fileName}>
            {fileName ?? t('import.unnamedFile')}
          </AppText>
        </View>
        <StatRow
          stats={[
            foundStat,
            createStat('newSubjects', newSubjectCount),
            createStat('duplicates', preview.duplicateCount),
          ]}
        />
      </Card>
      {hintCode && <Notice tone={HINT_TONES[hintCode]} message={t(`import.hints.${hintCode}`)} />}
      {dateOrder && (
        <Notice
          tone="neutral"
          message={t(`import.dateOrder.applied.${dateOrder}`)}
          actionLabel={t('import.dateOrder.change')}
          onPress={onResetDateOrder}
        />
      )}
      {ignoredRows.length > 0 && <IgnoredRowsNotice ignoredRows={ignoredRows} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, marginBottom: SPACING.md },
  // Less padding than other cards, so that the three counts share one line at 320 pt.
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  file: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fileName: { flex: 1 },
});
