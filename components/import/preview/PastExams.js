import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeSchedule } from '../../../services/import/preview/describeRow';
import { CardSegment } from '../../ui/Card';
import { DisclosureRow } from '../../ui/DisclosureRow';
import { ListRow } from '../../ui/ListRow';

export function PastExamsToggle({ count, isExpanded, onChange }) {
  const { t } = useTranslation();

  return (
    <CardSegment isFirst isLast={!isExpanded}>
      <DisclosureRow
        title={t('import.past.title', { count })}
        subtitle={t('import.past.message')}
        isExpanded={isExpanded}
        onChange={onChange}
      />
    </CardSegment>
  );
}

export function PastExamRow({ row, isLast }) {
  const formatter = useFormatter();

  return (
    <CardSegment isLast={isLast}>
      <ListRow
        title={row.title}
        titleColor="textSecondary"
        subtitle={describeSchedule(row, formatter)}
      />
    </CardSegment>
  );
}
