import { useFormatter } from '../../../hooks/useFormatter';
import { useSheet } from '../../../hooks/useSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import {
  describeIgnoredRows,
  truncateQuotedText,
} from '../../../services/import/preview/importText';
import { AppText } from '../../ui/AppText';
import { BottomSheet } from '../../ui/BottomSheet';
import { CardList } from '../../ui/Card';
import { createSheetComponent } from '../../ui/createSheetComponent';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';

const MAX_LISTED_ROW_COUNT = 50;

function IgnoredRowsSheetContent({ sheet, title, ignoredRows }) {
  const { t } = useTranslation();
  const unlistedCount = ignoredRows.length - MAX_LISTED_ROW_COUNT;

  return (
    <BottomSheet sheet={sheet} title={title}>
      <AppText color="textSecondary">{t('import.ignored.message')}</AppText>
      <CardList>
        {ignoredRows.slice(0, MAX_LISTED_ROW_COUNT).map((row, index) => (
          <ListRow
            key={index}
            title={truncateQuotedText(row.title ?? t('import.ignored.untitled'))}
            subtitle={t(`import.ignored.reasons.${row.reasonCode}`, {
              text: truncateQuotedText(row.text ?? ''),
            })}
          />
        ))}
      </CardList>
      {unlistedCount > 0 && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('import.ignored.more', { count: unlistedCount })}
        </AppText>
      )}
    </BottomSheet>
  );
}

const IgnoredRowsSheet = createSheetComponent(IgnoredRowsSheetContent);

/** Counts the rows that the parser left out, by reason, and lists them in a sheet. */
export function IgnoredRowsNotice({ ignoredRows }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sheet = useSheet();
  const title = t('import.ignored.title', { count: ignoredRows.length });

  return (
    <>
      <Notice
        tone="neutral"
        title={title}
        message={describeIgnoredRows(ignoredRows, { t, formatter })}
        actionLabel={t('import.ignored.action')}
        onPress={sheet.open}
      />
      <IgnoredRowsSheet sheet={sheet} title={title} ignoredRows={ignoredRows} />
    </>
  );
}
