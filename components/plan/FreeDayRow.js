import Clover from 'lucide-react-native/icons/clover';
import Coffee from 'lucide-react-native/icons/coffee';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useNow';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const FREE_DAY = { textKey: 'plan.freeDay', icon: Coffee, tone: 'accent' };
const EXAM_DAY = { textKey: 'plan.examDay', icon: Clover, tone: 'success' };
const PAST_DAY = { textKey: 'plan.pastDay', icon: Coffee, tone: 'neutral' };

function getVariant(isPast, hasExam) {
  if (isPast) return PAST_DAY;
  return hasExam ? EXAM_DAY : FREE_DAY;
}

/** Stands in for the sessions of a day that has none. */
export function FreeDayRow({ date, hasExam }) {
  const { t } = useTranslation();
  const today = useToday();
  const { textKey, icon, tone } = getVariant(date < today, hasExam);

  return (
    <ListRow
      title={t(`${textKey}.title`)}
      subtitle={t(`${textKey}.message`)}
      leading={<IconTile icon={icon} tone={tone} size={40} />}
    />
  );
}
