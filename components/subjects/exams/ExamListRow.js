import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useSubject } from '../../../hooks/useSubject';
import { describeExamOverlap } from '../../../services/exams/examOverlaps';
import { SPACING } from '../../../theme/tokens';
import { countDaysBetween, getWeekday } from '../../../utils/dates';
import { AppText } from '../../ui/AppText';
import { CardSegment } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { openExamEditor } from '../subjectRoutes';
import { ExamRow } from './ExamRow';
import { SubjectCaption } from './SubjectCaption';

/** Draws an 'exam' `item` of `buildExamListItems`. */
export function ExamListRow({ item }) {
  const { exam, overlappingExams, isFinished, isFirst, isLast } = item;
  const { t } = useTranslation();
  const { formatDetails, formatWeekday } = useFormatter();
  const today = useToday();
  const subject = useSubject(exam.subjectId);

  if (!subject) return null;

  const overlapText = describeExamOverlap(overlappingExams, t);
  const caption = formatDetails([
    subject.name,
    formatWeekday(getWeekday(exam.date), 'short'),
    !isFinished && t('exams.list.daysLeft', { count: countDaysBetween(today, exam.date) }),
  ]);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={isLast && styles.lastSegment}>
      <ExamRow
        exam={exam}
        extraLabels={[caption, overlapText]}
        onPress={() => openExamEditor(subject.id, exam.id)}
      >
        <SubjectCaption colour={subject.colour} text={caption} />
        {overlapText && (
          <View style={styles.overlap}>
            <Icon icon={TriangleAlert} color="warning" size={14} />
            <AppText variant="captionStrong" color="warning" style={styles.overlapText}>
              {overlapText}
            </AppText>
          </View>
        )}
      </ExamRow>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  lastSegment: { marginBottom: SPACING.md },
  overlap: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  overlapText: { flex: 1 },
});
