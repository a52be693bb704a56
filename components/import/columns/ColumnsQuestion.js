import { useState } from 'react';

import { useSheet } from '../../../hooks/useSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { getColumnName } from '../../../services/import/preview/columnText';
import {
  confirmTableRoles,
  findFirstExam,
  getColumnRole,
} from '../../../services/import/preview/questions';
import { COLUMN_ROLES } from '../../../services/import/table/columnRoles';
import { findById } from '../../../utils/records';
import { createSheetComponent } from '../../ui/createSheetComponent';
import { DiscardSheet } from '../../ui/form/DiscardSheet';
import { OptionSheet } from '../../ui/OptionSheet';
import { VirtualList } from '../../ui/VirtualList';
import { ImportFrame } from '../ImportFrame';
import { UnreadTablesNotice } from '../UnreadTablesNotice';
import { useTimetable } from '../useTimetable';
import { ColumnRow } from './ColumnRow';
import { ColumnsFooter } from './ColumnsFooter';
import { ColumnsHeader } from './ColumnsHeader';
import { SampleExam } from './SampleExam';

const NO_ROLE = 'none';

function RoleSheetContent({ sheet, getRole, onSelect }) {
  const { t } = useTranslation();
  const column = sheet.payload;

  return (
    <OptionSheet
      sheet={sheet}
      title={getColumnName(column, t)}
      options={[...COLUMN_ROLES, NO_ROLE].map((value) => ({
        value,
        label: t(`import.columns.roles.${value}`),
      }))}
      value={getRole(column) ?? NO_ROLE}
      onSelect={(value) => onSelect(column, value === NO_ROLE ? null : value)}
    />
  );
}

const RoleSheet = createSheetComponent(RoleSheetContent);

/**
 * Asks for the `columnRoles` of `tables`, and reads `content` again after each change. A table that
 * has been shown is read with exactly the roles shown.
 */
export function ColumnsQuestion({ content, tables, initialTable, answers, onAnswer, onBack }) {
  const { t } = useTranslation();
  const roleSheet = useSheet();
  const discardSheet = useSheet();
  const [hasChanges, setHasChanges] = useState(false);
  const [table, setTable] = useState(initialTable);
  const [draftAnswers, setDraftAnswers] = useState(() => confirmTableRoles(answers, initialTable));
  const { result } = useTimetable(content, draftAnswers);
  const firstExam = result?.timetable && findFirstExam(result.timetable.exams, table);
  const uncheckedTables = tables.filter(({ id }) => !draftAnswers.columnRoles[id]);
  const getRole = (column) => getColumnRole(draftAnswers, table, column);

  function showTable(tableId) {
    const nextTable = findById(tables, tableId);
    setTable(nextTable);
    setDraftAnswers(confirmTableRoles(draftAnswers, nextTable));
  }

  function assignRole(column, role) {
    setDraftAnswers(confirmTableRoles(draftAnswers, table, { [column.index]: role }));
    setHasChanges(true);
  }

  return (
    <ImportFrame
      title={t('import.columns.title')}
      onBack={hasChanges ? () => discardSheet.open({ onDiscard: onBack }) : onBack}
      isScrollable={false}
      hasFooterBar
      footer={<ColumnsFooter result={result} onSubmit={() => onAnswer(draftAnswers.columnRoles)} />}
    >
      <VirtualList
        data={table.columns}
        keyExtractor={(column) => `${table.id}-${column.index}`}
        renderItem={({ item: column, index }) => (
          <ColumnRow
            column={column}
            role={getRole(column)}
            isFirst={index === 0}
            isLast={index === table.columns.length - 1}
            onPress={roleSheet.open}
          />
        )}
        ListHeaderComponent={
          <ColumnsHeader tables={tables} table={table} onChangeTable={showTable}>
            <UnreadTablesNotice tables={uncheckedTables} onCheckTable={({ id }) => showTable(id)} />
          </ColumnsHeader>
        }
        ListFooterComponent={firstExam ? <SampleExam exam={firstExam} /> : null}
      />
      <RoleSheet sheet={roleSheet} getRole={getRole} onSelect={assignRole} />
      <DiscardSheet sheet={discardSheet} />
    </ImportFrame>
  );
}
