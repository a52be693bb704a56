import { useFormatter } from '../../../hooks/useFormatter';
import { useAnnouncement } from '../../../hooks/useScreenReader';
import { useTranslation } from '../../../hooks/useTranslation';
import { truncateQuotedText } from '../../../services/import/preview/importText';
import * as icons from '../../../theme/icons';
import { CardList } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { ImportFrame } from '../ImportFrame';

/** Shows both readings of `example`, which is `{ text, dayFirstDate, monthFirstDate }`. */
export function DateOrderQuestion({ example, onAnswer, onBack }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const title = t('import.dateOrder.title', { text: truncateQuotedText(example.text) });
  const datesByOrder = { dayFirst: example.dayFirstDate, monthFirst: example.monthFirstDate };
  useAnnouncement(title);

  return (
    <ImportFrame onBack={onBack}>
      <EmptyState
        icon={icons.calendarSearch}
        title={title}
        message={t('import.dateOrder.message')}
      />
      <CardList>
        {Object.entries(datesByOrder).map(([dateOrder, date]) => (
          <ListRow
            key={dateOrder}
            title={formatLongDate(date)}
            subtitle={t(`import.dateOrder.options.${dateOrder}`)}
            hasChevron
            onPress={() => onAnswer(dateOrder)}
          />
        ))}
      </CardList>
    </ImportFrame>
  );
}
