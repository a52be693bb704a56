import { useState } from 'react';

import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../hooks/useTranslation';
import { sortUpcomingFirst } from '../../../services/availability/dateRanges';
import * as icons from '../../../theme/icons';
import { CardList } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 12;

function getIds(dateRanges) {
  return new Set(dateRanges.map(({ id }) => id));
}

/**
 * A titled card of `dateRanges`, which have ids: upcoming ones first and a page at a time, with a
 * row to add one.
 */
export function DateRangeSection({ title, dateRanges, renderRow, addLabel, addHint, onAdd }) {
  const { t } = useTranslation();
  const today = useToday();
  const sortedRanges = sortUpcomingFirst(dateRanges, today);
  // Only rows that exist on opening are collapsed, so a row that is added later always shows.
  const [hiddenIds, setHiddenIds] = useState(() => getIds(sortedRanges.slice(INITIAL_ROW_COUNT)));
  const isHidden = ({ id }) => hiddenIds.has(id);
  const hiddenRanges = sortedRanges.filter(isHidden);

  return (
    <>
      <SectionHeader title={title} />
      <CardList>
        {sortedRanges.filter((dateRange) => !isHidden(dateRange)).map(renderRow)}
        {hiddenRanges.length > 0 && (
          <ListRow
            title={t('availability.dateRanges.showMore')}
            subtitle={t('availability.dateRanges.hiddenCount', { count: hiddenRanges.length })}
            leading={<IconTile icon={icons.ellipsis} tone="neutral" />}
            onPress={() => setHiddenIds(getIds(hiddenRanges.slice(PAGE_ROW_COUNT)))}
          />
        )}
        <ListRow
          title={addLabel}
          titleColor="accent"
          subtitle={addHint}
          leading={<IconTile icon={icons.plus} />}
          onPress={onAdd}
        />
      </CardList>
    </>
  );
}
