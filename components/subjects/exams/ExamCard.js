import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeExamOverlap } from '../../../services/exams/examOverlaps';
import {
  describeExamHours,
  getExamName,
  getVisibleExamCode,
} from '../../../services/exams/examText';
import { getExamTopics } from '../../../services/topics/topicQueries';
import { summarizeConfidence } from '../../../services/topics/topicText';
import * as icons from '../../../theme/icons';
import { SPACING } from '../../../theme/tokens';
import { countDaysBetween, getWeekday } from '../../../utils/dates';
import { findById } from '../../../utils/records';
import { ConfidenceBar } from '../../topics/ConfidenceBar';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { DateTile } from '../../ui/DateTile';
import { Icon } from '../../ui/Icon';
import { SubjectDot } from '../../ui/SubjectDot';
import { HoursBar } from '../HoursBar';
import { openExamEditor } from '../subjectRoutes';

function CaptionedBar({ caption, children }) {
  return (
    <View style={styles.captionedBar}>
      {children}
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

/** Draws an 'exam' `item` of `buildExamListItems`, with its entry of `getProgressByExamId`. */
export function ExamCard({ item, progress }) {
  const { exam, overlappingExams, isFinished } = item;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const subjects = useAppStore((state) => state.subjects);
  const topics = useAppStore((state) => state.topics);
  const subject = findById(subjects, exam.subjectId);

  if (!subject) return null;

  const name = getExamName(exam, subject);
  const examTopics = getExamTopics(topics, exam);
  const details = formatter.formatDetails([
    !isFinished && t('exams.list.daysLeft', { count: countDaysBetween(today, exam.date) }),
    formatter.formatWeekday(getWeekday(exam.date), 'short'),
    exam.startTime && formatter.formatTime(exam.startTime),
    exam.location,
    getVisibleExamCode(exam),
  ]);
  const overlapText = describeExamOverlap(overlappingExams, subjects, t);
  const hoursText =
    describeExamHours(progress, { t, formatter }) ??
    (!isFinished && t('exams.list.nothingPlanned'));
  const confidenceText = examTopics.length > 0 && summarizeConfidence(examTopics, t);
  const labelParts = [
    name,
    formatter.formatLongDate(exam.date),
    details,
    hoursText,
    confidenceText,
    overlapText,
  ];

  return (
    <Card
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openExamEditor(subject.id, exam.id)}
      style={styles.card}
    >
      <View style={styles.summary}>
        <DateTile date={exam.date} />
        <View style={styles.text}>
          <View style={styles.line}>
            <SubjectDot colour={subject.colour} />
            <AppText variant="bodyStrong" style={styles.text}>
              {name}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
          {overlapText && (
            <View style={styles.line}>
              <Icon icon={icons.triangleAlert} color="warning" size={14} />
              <AppText variant="captionStrong" color="warning" style={styles.text}>
                {overlapText}
              </AppText>
            </View>
          )}
        </View>
        <Icon icon={icons.chevronRight} color="textSecondary" size={18} />
      </View>
      {(hoursText || confidenceText) && (
        <Columns>
          {hoursText && (
            <CaptionedBar caption={hoursText}>
              <HoursBar colour={subject.colour} {...progress} />
            </CaptionedBar>
          )}
          {confidenceText && (
            <CaptionedBar caption={confidenceText}>
              <ConfidenceBar topics={examTopics} />
            </CaptionedBar>
          )}
        </Columns>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACING.card, marginBottom: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, gap: 2 },
  captionedBar: { gap: 6 },
});
