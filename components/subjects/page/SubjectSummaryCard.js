import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { useSubjectExams } from '../../../hooks/useSubjectExams';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { isExamUpcoming } from '../../../services/exams/examSchedule';
import { getShortExamTitle } from '../../../services/exams/examText';
import { getSubjectTotals } from '../../../services/progress/examProgress';
import * as icons from '../../../theme/icons';
import { SPACING } from '../../../theme/tokens';
import { toWallClock } from '../../../utils/times';
import { CardList } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { StatRow } from '../../ui/StatRow';
import { ExamCountdown } from '../exams/ExamCountdown';
import { ExamsFinishedRow } from '../exams/ExamsFinishedRow';
import { HoursBar } from '../HoursBar';
import { openExamEditor } from '../subjectRoutes';

function NextExamRow({ subject }) {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatter();
  const { getSubjectColor } = useTheme();
  const wallClock = toWallClock(useNow());
  const exams = useSubjectExams(subject.id);
  const [nextExam, laterExam] = exams.filter((exam) => isExamUpcoming(exam, wallClock));

  if (exams.length === 0) {
    return (
      <ListRow
        hasChevron
        leading={<IconTile icon={icons.flag} size={40} />}
        title={t('exams.add')}
        subtitle={t('subjects.status.noExam')}
        onPress={() => openExamEditor(subject.id)}
      />
    );
  }
  if (!nextExam) return <ExamsFinishedRow />;

  const footnote =
    laterExam &&
    t('subjectPage.then', {
      title: getShortExamTitle(laterExam, subject),
      date: formatDayAndMonth(laterExam.date),
    });

  return (
    <ExamCountdown
      exam={nextExam}
      subject={subject}
      color={getSubjectColor(subject.colour)}
      footnote={footnote}
      onPress={() => openExamEditor(subject.id, nextExam.id)}
    />
  );
}

function SubjectHours({ subject }) {
  const { t } = useTranslation();
  const { formatRoundedDuration } = useFormatter();
  const sessions = useAppStore((state) => state.sessions);
  const logs = useAppStore((state) => state.logs);
  const planSettings = useAppStore((state) => state.planSettings);
  const totals = getSubjectTotals({ sessions, logs, planSettings }, subject.id);
  const toStat = (minutes, labelKey) => ({
    value: minutes > 0 ? formatRoundedDuration(minutes) : t('format.hours', { hours: 0 }),
    label: t(labelKey),
  });
  const stats = [
    toStat(totals.studiedMinutes, 'subjectPage.studied'),
    toStat(totals.plannedMinutes, 'subjectPage.planned'),
    subject.targetMinutes && toStat(subject.targetMinutes, 'subjectPage.target'),
  ].filter(Boolean);

  return (
    <View style={styles.hours}>
      <StatRow stats={stats} />
      <HoursBar colour={subject.colour} targetMinutes={subject.targetMinutes} {...totals} />
    </View>
  );
}

/** The next exam of `subject`, and its hours this season. */
export function SubjectSummaryCard({ subject }) {
  return (
    <CardList>
      <NextExamRow subject={subject} />
      <SubjectHours subject={subject} />
    </CardList>
  );
}

const styles = StyleSheet.create({
  hours: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
});
