import { useDeferredValue } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { useTranslation } from '../../hooks/useTranslation';
import { layOutCalendar } from '../../services/export/calendar/layOutCalendar';
import { describeCounts, describeSelection } from '../../services/export/descriptions';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

function describeOmissions(pages, t) {
  if (pages.some((page) => page.hasOverflow)) return t('export.calendarOverflow');
  return pages.some((page) => page.hasTruncatedText) ? t('export.calendarTruncatedText') : null;
}

function ListSuggestion({ selection, onUseList }) {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  // Laying out a long plan must not delay the response to a tap.
  const deferredSelection = useDeferredValue(selection, null);
  const pages = deferredSelection ? layOutCalendar(deferredSelection, locale) : [];
  const message = describeOmissions(pages, t);
  useAnnouncement(message);

  return (
    message && (
      <Notice
        tone="neutral"
        message={message}
        actionLabel={t('export.useList')}
        onPress={onUseList}
      />
    )
  );
}

/** Shows and announces what `selection` holds, or that it is empty. */
export function SelectionSummary({ selection, format, onUseList }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isCompactLayout = useIsCompactLayout();
  const { range, days } = selection;
  const isEmpty = days.length === 0;
  const dates = formatter.formatDateRange(range.startDate, range.endDate);
  const emptyMessage = format === 'exams' ? t('export.noExams') : t('export.emptyRange', { dates });
  const summary = isEmpty ? emptyMessage : describeSelection(selection, { t, formatter });
  useAnnouncement(summary);

  if (isEmpty) return <Notice tone="warning" message={summary} />;

  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {isCompactLayout ? `${dates}\n${describeCounts(days, { t, formatter })}` : summary}
      </AppText>
      {format === 'calendar' && <ListSuggestion selection={selection} onUseList={onUseList} />}
    </>
  );
}
