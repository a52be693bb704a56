import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlanInput } from '../../hooks/usePlanInput';
import { useTopicLookup } from '../../hooks/useSessionTopics';
import { useSubject } from '../../hooks/useSubject';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { getExamName } from '../../services/exams/examText';
import { describePreparation, describeTimeToExam } from '../../services/sessions/examDayText';
import { getProgressByExamId } from '../../services/progress/examProgress';
import { countStudiedTopics } from '../../services/topics/topicLookup';
import { getExamTopics } from '../../services/topics/topicQueries';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { toWallClock } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { CardOverline } from './CardOverline';
import { useTodayExam } from './useTodayExam';

function ExamDayCardContent({ exam, subject }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getSubjectColor, getSubjectTint } = useTheme();
  const input = usePlanInput();
  const allTopics = useAppStore((state) => state.topics);
  const lookup = useTopicLookup();

  const subjectColor = getSubjectColor(subject.colour);
  const topics = getExamTopics(allTopics, exam);
  const preparation = {
    studiedMinutes: getProgressByExamId(input).get(exam.id).studiedMinutes,
    topicCount: topics.length,
    studiedCount: countStudiedTopics(topics, lookup),
  };
  const details = formatter.formatDetails([
    exam.durationMin && formatter.formatDuration(exam.durationMin),
    exam.location,
  ]);

  return (
    <Card
      style={[
        styles.card,
        { borderColor: subjectColor, backgroundColor: getSubjectTint(subject.colour) },
      ]}
    >
      <CardOverline
        leading={<Icon icon={icons.flag} color={subjectColor} size={16} />}
        text={t('plan.examToday.title')}
        detail={describeTimeToExam(exam, toWallClock(input.now), { t, formatter })}
      />
      <View style={styles.summary}>
        {exam.startTime && (
          <AppText variant="numeral" style={styles.startTime}>
            {formatter.formatTime(exam.startTime)}
          </AppText>
        )}
        <View style={styles.text}>
          <AppText role="heading" variant={exam.startTime ? 'heading' : 'title'}>
            {getExamName(exam, subject)}
          </AppText>
          {details !== '' && (
            <AppText variant="caption" color="textSecondary">
              {details}
            </AppText>
          )}
        </View>
      </View>
      <AppText color="textSecondary">{describePreparation(preparation, { t, formatter })}</AppText>
    </Card>
  );
}

/** Today's next exam, until it ends. */
export function ExamDayCard() {
  const exam = useTodayExam();
  const subject = useSubject(exam?.subjectId);

  return subject ? <ExamDayCardContent exam={exam} subject={subject} /> : null;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.lg },
  startTime: { fontSize: 56, lineHeight: 60 },
  text: { flexShrink: 1, gap: 1 },
});
