import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { IconButton } from '../ui/IconButton';
import { SectionHeader } from '../ui/SectionHeader';

function describeDay(
  { sessionCount, doneCount, totalMinutes, remainingMinutes },
  t,
  formatDuration,
) {
  if (sessionCount === 0) return null;
  if (doneCount === 0) return formatDuration(totalMinutes);
  if (doneCount === sessionCount)
    return t('plan.dayComplete', { duration: formatDuration(totalMinutes) });
  return t('plan.dayProgress', {
    doneCount,
    sessionCount,
    duration: formatDuration(remainingMinutes),
  });
}

/** A day's name and its `summarizeDay` totals. With `onAddSession` it also has an add button. */
export function DayHeader({ date, summary, onAddSession, style }) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatDuration } = useFormatter();

  return (
    <SectionHeader
      title={formatRelativeDate(date)}
      detail={describeDay(summary, t, formatDuration)}
      style={style}
    >
      {onAddSession && (
        <IconButton
          icon={Plus}
          variant="tinted"
          label={t('plan.addSession')}
          onPress={() => onAddSession(date)}
        />
      )}
    </SectionHeader>
  );
}
