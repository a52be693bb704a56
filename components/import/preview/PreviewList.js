import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../../hooks/useScreenReader';
import { SPACING } from '../../../theme/tokens';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { VirtualList } from '../../ui/VirtualList';
import { ExamsHeader } from './ExamsHeader';
import { PastExamRow, PastExamsToggle } from './PastExams';
import { PreviewRow } from './PreviewRow';
import { usePreviewItems } from './usePreviewItems';

const getItemKey = (item) => `${item.type}-${item.rowIndex ?? 0}`;

/** Changed exams, then the other upcoming ones, then past ones. `summary` leads unless filtered. */
export function PreviewList({
  preview,
  rows,
  subjects,
  filter,
  summary,
  onSetAction,
  onChooseSubject,
}) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const { items, matchCount } = usePreviewItems(preview, { filter, isPastExpanded });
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
        subjectColour={subject?.colour}
        isSubjectSaved={subject !== undefined && !subject.isNew}
        isFirst={isFirst}
        isLast={isLast}
        onSetAction={onSetAction}
        onChooseSubject={onChooseSubject}
      />
    );
  }

  const itemRenderers = {
    row: renderRow,
    changedNotice: ({ count }) => (
      <Notice tone="warning" title={t('import.changed.title', { count })} style={styles.notice} />
    ),
    examsHeader: ({ rowIndices }) => (
      <ExamsHeader
        title={matchesText ?? t('import.exams')}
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
        <EmptyState icon={SearchX} title={matchesText} message={t('import.search.noMatches')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.sm },
});
