import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { layOutCalendar } from '../../services/export/calendar/layOutCalendar';
import { describeSelection } from '../../services/export/descriptions';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

function CalendarOverflowNotice({ selection }) {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const hasOverflow = useMemo(
    () => layOutCalendar(selection, locale).some((page) => page.hasOverflow),
    [selection, locale],
  );
  const message = hasOverflow ? t('export.calendarOverflow') : null;
  useAnnouncement(message);

  return message && <Notice tone="neutral" message={message} />;
}

/** Shows and announces what `selection` holds, or that it is empty. */
export function SelectionSummary({ selection, format }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { range, days } = selection;
  const isEmpty = days.length === 0;
  const summary = isEmpty
    ? t('export.emptyRange', { dates: formatter.formatDateRange(range.startDate, range.endDate) })
    : describeSelection(selection, { t, formatter });
  useAnnouncement(summary);

  if (isEmpty) return <Notice tone="warning" message={summary} />;

  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {summary}
      </AppText>
      {format === 'calendar' && <CalendarOverflowNotice selection={selection} />}
    </>
  );
}
