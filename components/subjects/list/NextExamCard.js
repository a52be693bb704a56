import { useAppStore } from '../../../hooks/useAppStore';
import { useNow } from '../../../hooks/useNow';
import { useSubject } from '../../../hooks/useSubject';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { findNextExam } from '../../../services/exams/examSchedule';
import { toWallClock } from '../../../utils/times';
import { CardList } from '../../ui/Card';
import { ExamCountdown } from '../exams/ExamCountdown';
import { ExamsFinishedRow } from '../exams/ExamsFinishedRow';
import { openAllExams } from '../subjectRoutes';

/** Counts down to the next exam and opens the list of all exams. With no exams it is absent. */
export function NextExamCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const exams = useAppStore((state) => state.exams);
  const exam = findNextExam(exams, toWallClock(useNow()));
  const subject = useSubject(exam?.subjectId);

  if (exams.length === 0) return null;

  return (
    <CardList>
      {exam ? (
        <ExamCountdown
          exam={exam}
          subject={subject}
          color={colors.accent}
          overline={t('exams.countdown.title')}
          accessibilityHint={t('exams.countdown.seeAll')}
          onPress={openAllExams}
        />
      ) : (
        <ExamsFinishedRow />
      )}
    </CardList>
  );
}
