import Clover from 'lucide-react-native/icons/clover';
import Coffee from 'lucide-react-native/icons/coffee';

import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const FREE_DAY = { textKey: 'plan.freeDay', icon: Coffee, tone: 'accent' };
const EXAM_DAY = { textKey: 'plan.examDay', icon: Clover, tone: 'success' };
const DAY_OFF = { textKey: 'plan.dayOff', icon: Coffee, tone: 'accent' };
const PAST_DAY = { textKey: 'plan.pastDay', icon: Coffee, tone: 'neutral' };

function getVariant({ isDayOff, isPast, hasExam }) {
  if (isDayOff) return DAY_OFF;
  if (isPast) return PAST_DAY;
  return hasExam ? EXAM_DAY : FREE_DAY;
}

/** Marks a day off, or stands in for the sessions of a day that has none. */
export function FreeDayRow({ date, hasExam, isDayOff }) {
  const { t } = useTranslation();
  const today = useToday();
  const { textKey, icon, tone } = getVariant({ isDayOff, isPast: date < today, hasExam });

  return (
    <ListRow
      title={t(`${textKey}.title`)}
      subtitle={t(`${textKey}.message`)}
      leading={<IconTile icon={icon} tone={tone} size={40} />}
    />
  );
}
