import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useScreenReader';
import { useTranslation } from '../../../hooks/useTranslation';
import { getFileLabel } from '../../../services/import/preview/importText';
import * as icons from '../../../theme/icons';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { StatRow } from '../../ui/StatRow';
import { TextButton } from '../../ui/TextButton';
import { PreviewNotices } from './PreviewNotices';

/** The file's name and counts, and the notices that apply to the whole file. */
export function PreviewSummary({
  file,
  timetable,
  answers,
  preview,
  newSubjectCount,
  onReopenQuestion,
  onEditText,
}) {
  const { t } = useTranslation();
  const { exams, tables } = timetable;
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
          <Icon icon={icons.fileCheck} color="accent" size={24} />
          <AppText variant="bodyStrong" style={styles.fileName}>
            {getFileLabel(file, t)}
          </AppText>
        </View>
        <StatRow
          stats={[
            foundStat,
            createStat('newSubjects', newSubjectCount),
            createStat('duplicates', preview.duplicateCount),
          ]}
        />
        {tables.length > 0 && (
          <TextButton
            icon={icons.columns3}
            label={t('import.columns.title')}
            onPress={() => onReopenQuestion({ name: 'columnRoles', table: tables[0] })}
          />
        )}
        {file.isPasted && (
          <TextButton icon={icons.pencil} label={t('import.paste.edit')} onPress={onEditText} />
        )}
      </Card>
      <PreviewNotices
        preview={preview}
        answers={answers}
        timetable={timetable}
        onReopenQuestion={onReopenQuestion}
      />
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
