import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { SUBJECT_COLORS } from '../../theme/colors';
import { ExamFlag } from '../plan/ExamFlag';
import { Badge } from '../ui/Badge';
import { CheckboxMark } from '../ui/SelectionMarks';
import { SubjectAvatar } from '../ui/SubjectAvatar';
import { IllustrationRow } from './IllustrationRow';

const [BLUE, GREEN, PINK] = SUBJECT_COLORS.map(({ light }) => light);

const SESSIONS = [
  { nameKey: 'maths', colour: BLUE, weekday: 1, minutes: 45, isDone: true },
  { nameKey: 'english', colour: PINK, weekday: 2, minutes: 30, isDone: true },
  { nameKey: 'biology', colour: GREEN, weekday: 3, minutes: 45, isDone: false },
];
const EXAM = { colour: GREEN, weekday: 4, startTime: '09:00' };

function SessionCard({ nameKey, colour, weekday, minutes, isDone }) {
  const { t } = useTranslation();
  const { formatDetails, formatDuration, formatWeekday } = useFormatter();
  const name = t(`onboarding.illustrations.${nameKey}`);

  return (
    <IllustrationRow
      leading={<SubjectAvatar subject={{ name, colour }} />}
      title={name}
      subtitle={formatDetails([formatWeekday(weekday, 'short'), formatDuration(minutes)])}
    >
      {isDone ? (
        <Badge label={t('plan.status.done')} tone="success" />
      ) : (
        <Badge label={t('plan.status.planned')} />
      )}
      <CheckboxMark isChecked={isDone} />
    </IllustrationRow>
  );
}

function ExamCard({ colour, weekday, startTime }) {
  const { t } = useTranslation();
  const { formatDetails, formatTime, formatWeekday } = useFormatter();
  const { getSubjectColor, getSubjectTint } = useTheme();
  const color = getSubjectColor(colour);

  return (
    <IllustrationRow
      leading={<ExamFlag color={color} />}
      title={t('onboarding.illustrations.examTitle')}
      subtitle={formatDetails([formatWeekday(weekday, 'short'), formatTime(startTime)])}
      style={{ backgroundColor: getSubjectTint(colour) }}
    >
      <Badge label={t('plan.exam')} fillColor={color} />
    </IllustrationRow>
  );
}

export function PlanIllustration() {
  return (
    <>
      {SESSIONS.map((session) => (
        <SessionCard key={session.nameKey} {...session} />
      ))}
      <ExamCard {...EXAM} />
    </>
  );
}
