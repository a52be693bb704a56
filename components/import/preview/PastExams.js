import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import { describeSchedule } from '../../../services/import/preview/describeRow';
import { CardSegment } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

export function PastExamsToggle({ count, isExpanded, onChange }) {
  const { t } = useTranslation();

  return (
    <CardSegment isFirst isLast={!isExpanded}>
      <ListRow
        title={t('import.past.title', { count })}
        subtitle={t('import.past.message')}
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
        onPress={() => onChange(!isExpanded)}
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
