import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { SUBJECT_COLORS } from '../../theme/colors';
import * as icons from '../../theme/icons';
import { ConfidenceLabel } from '../topics/ConfidenceMeter';
import { IconTile } from '../ui/IconTile';
import { CheckboxMark } from '../ui/SelectionMarks';
import { SubjectAvatar } from '../ui/SubjectAvatar';
import { IllustrationRow } from './IllustrationRow';
import { WeekIllustration } from './WeekIllustration';

const SUBJECT_NAME_KEYS = ['maths', 'biology', 'english'];
const EXAM_COUNT = 6;
const SESSION = { startTime: '17:00', minutes: 45, confidence: 'medium' };

export function PlanIllustration() {
  const { t } = useTranslation();
  const { formatDetails, formatDuration, formatTime } = useFormatter();
  const subjects = SUBJECT_NAME_KEYS.map((nameKey, index) => ({
    name: t(`onboarding.illustrations.${nameKey}`),
    colour: SUBJECT_COLORS[index].light,
  }));
  const [, biology] = subjects;

  return (
    <>
      <IllustrationRow
        leading={<IconTile icon={icons.fileText} size={40} />}
        title={t('onboarding.illustrations.fileName')}
        subtitle={formatDetails([
          t('common.examCount', { count: EXAM_COUNT }),
          t('common.subjectCount', { count: subjects.length }),
        ])}
      >
        <CheckboxMark isChecked />
      </IllustrationRow>
      <WeekIllustration subjects={subjects} />
      <IllustrationRow
        leading={<SubjectAvatar subject={biology} />}
        title={t('onboarding.illustrations.topicTitle')}
        subtitle={formatDetails([
          biology.name,
          formatTime(SESSION.startTime),
          formatDuration(SESSION.minutes),
        ])}
      >
        <ConfidenceLabel confidence={SESSION.confidence} />
      </IllustrationRow>
    </>
  );
}
