import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const FREE_DAY = { textKey: 'plan.freeDay', icon: icons.coffee, tone: 'accent' };
const EXAM_DAY = { textKey: 'plan.examDay', icon: icons.clover, tone: 'success' };
const DAY_OFF = { textKey: 'plan.dayOff', icon: icons.coffee, tone: 'accent' };
const PAST_DAY = { textKey: 'plan.pastDay', icon: icons.coffee, tone: 'neutral' };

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
