import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { findNextExam, getSubjectExams } from '../../services/exams/examSchedule';
import { describeShortExamCountdown } from '../../services/exams/examText';
import { toWallClock } from '../../utils/times';
import { AppText } from '../ui/AppText';

/** The name of the timed subject, above the countdown to its next exam. */
export function TimerHeading({ subject }) {
  const { t } = useTranslation();
  const exams = useAppStore((state) => state.exams);
  const wallClock = toWallClock(useNow());
  const nextExam = findNextExam(getSubjectExams(exams, subject.id), wallClock);

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" isCentered>
        {subject.name}
      </AppText>
      {nextExam && (
        <AppText color="textSecondary" isCentered>
          {describeShortExamCountdown(nextExam, wallClock.date, t, subject)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch' },
});
