import { useEffect, useRef, useState } from 'react';

import { useAnnouncement } from '../../../hooks/useScreenReader';
import { useTranslation } from '../../../hooks/useTranslation';
import { listPreviewItems } from '../../../services/import/preview/listPreviewItems';
import * as icons from '../../../theme/icons';
import { EmptyState } from '../../ui/EmptyState';
import { VirtualList } from '../../ui/VirtualList';
import { PastExamRow, PastExamsToggle } from './PastExams';
import { PreviewRow } from './PreviewRow';
import { RowsHeader } from './RowsHeader';

const getItemKey = (item) => `${item.type}-${item.rowIndex ?? item.sectionName}`;

/** The sections of `rows`, then the past exams. `summary` leads unless filtered. */
export function PreviewList({
  preview,
  rows,
  subjects,
  filter,
  summary,
  onSetAction,
  onChooseSubject,
  onShowSource,
}) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const { items, matchCount } = listPreviewItems(preview, { filter, isPastExpanded });
  const matchesText = filter ? t('import.search.matches', { count: matchCount }) : null;
  useAnnouncement(matchesText);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderRow({ rowIndex, isFirst, isLast }) {
    const row = rows[rowIndex];
    const subject = subjects.find(({ name }) => name === row.subjectName);
    return (
      <PreviewRow
        row={row}
        sharedWarnings={preview.sharedWarnings}
        subjectColour={subject?.colour}
        isSubjectSaved={subject !== undefined && !subject.isNew}
        isFirst={isFirst}
        isLast={isLast}
        onSetAction={onSetAction}
        onChooseSubject={onChooseSubject}
        onShowSource={onShowSource}
      />
    );
  }

  const itemRenderers = {
    row: renderRow,
    header: ({ sectionName, rowIndices }) => (
      <RowsHeader
        sectionName={sectionName}
        isFiltered={filter !== null}
        rows={rowIndices.map((rowIndex) => rows[rowIndex])}
        onSetAction={onSetAction}
      />
    ),
    pastToggle: () => (
      <PastExamsToggle
        count={preview.pastRows.length}
        isExpanded={isPastExpanded}
        onChange={setIsPastExpanded}
      />
    ),
    pastRow: ({ rowIndex, isLast }) => (
      <PastExamRow row={preview.pastRows[rowIndex]} isLast={isLast} />
    ),
  };

  return (
    <VirtualList
      ref={listRef}
      data={items}
      renderItem={({ item }) => itemRenderers[item.type](item)}
      keyExtractor={getItemKey}
      ListHeaderComponent={filter ? null : summary}
      ListEmptyComponent={
        <EmptyState
          icon={icons.searchX}
          title={matchesText}
          message={t('import.search.noMatches')}
        />
      }
    />
  );
}
