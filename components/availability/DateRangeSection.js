import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useNow';
import { sortUpcomingFirst } from '../../services/availability/dateRanges';
import { CardList } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 12;

/** A titled card of `dateRanges`, upcoming ones first and a page at a time, with a row to add one. */
export function DateRangeSection({ title, dateRanges, renderRow, addLabel, addHint, onAdd }) {
  const { t } = useTranslation();
  const today = useToday();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = dateRanges.length - rowCount;

  function addDateRange() {
    // Makes room for the new row, so that it hides no other.
    setRowCount(rowCount + 1);
    onAdd();
  }

  return (
    <>
      <SectionHeader title={title} />
      <CardList>
        {sortUpcomingFirst(dateRanges, today).slice(0, rowCount).map(renderRow)}
        {hiddenCount > 0 && (
          <ListRow
            title={t('availability.dateRanges.showMore')}
            subtitle={t('availability.dateRanges.hiddenCount', { count: hiddenCount })}
            leading={<IconTile icon={Ellipsis} tone="neutral" />}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
        <ListRow
          title={addLabel}
          titleColor="accent"
          subtitle={addHint}
          leading={<IconTile icon={Plus} />}
          onPress={addDateRange}
        />
      </CardList>
    </>
  );
}
