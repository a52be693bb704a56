import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../hooks/useTranslation';
import { Notice } from '../../ui/Notice';
import { UnreadTablesNotice } from '../UnreadTablesNotice';
import { IgnoredRowsNotice } from './IgnoredRowsNotice';

const HINT_TONES = { allPast: 'warning', allDuplicates: 'success', bulkFile: 'accent' };

/** Returns why no row starts ticked, or null. */
function getHintCode({ rows, isBulkFile }) {
  if (rows.length === 0) return 'allPast';
  if (rows.every((row) => row.status === 'duplicate' && !row.notice)) return 'allDuplicates';
  return isBulkFile ? 'bulkFile' : null;
}

/** What applies to the whole file: its warnings, the learner's `answers` and what was not read. */
export function PreviewNotices({ preview, answers, timetable, onReopenQuestion }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { dateOrder, periodStartTimes } = answers;
  const { ignoredRows, tables } = timetable;
  const hintCode = getHintCode(preview);

  return (
    <>
      {hintCode && <Notice tone={HINT_TONES[hintCode]} message={t(`import.hints.${hintCode}`)} />}
      {preview.sharedWarnings.map(({ code, value }) => (
        <Notice key={code} tone="warning" message={t(`import.warnings.file.${code}`, { value })} />
      ))}
      {dateOrder && (
        <Notice
          tone="neutral"
          message={t(`import.dateOrder.applied.${dateOrder}`)}
          actionLabel={t('import.change')}
          onPress={() => onReopenQuestion({ name: 'dateOrder' })}
        />
      )}
      {periodStartTimes && (
        <Notice
          tone="neutral"
          message={t('import.periods.applied', {
            am: formatTime(periodStartTimes.am),
            pm: formatTime(periodStartTimes.pm),
          })}
          actionLabel={t('import.change')}
          onPress={() => onReopenQuestion({ name: 'periodStartTimes' })}
        />
      )}
      {ignoredRows.length > 0 && <IgnoredRowsNotice ignoredRows={ignoredRows} />}
      <UnreadTablesNotice
        tables={tables}
        onCheckTable={(table) => onReopenQuestion({ name: 'columnRoles', table })}
      />
    </>
  );
}
