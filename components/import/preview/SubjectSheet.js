import { useState } from 'react';

import { useTranslation } from '../../../hooks/useTranslation';
import { listRowsOfSameSubject } from '../../../services/import/preview/rowSelection';
import { MAX_SUBJECT_NAME_LENGTH } from '../../../services/limits';
import { countCharacters } from '../../../utils/text';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/Card';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { createSheetComponent } from '../../ui/createSheetComponent';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { OptionList } from '../../ui/OptionList';
import { SubjectAvatar } from '../../ui/SubjectAvatar';

function toOption(subject, t) {
  return {
    value: subject.name,
    label: subject.name,
    description: subject.isNew && t('import.subject.new'),
    leading: <SubjectAvatar subject={subject} />,
  };
}

function SubjectSheetContent({ sheet, rows, subjects, onAssign }) {
  const { t } = useTranslation();
  const row = sheet.payload;
  const sameSubjectRows = listRowsOfSameSubject(rows, row);
  const [isAppliedToAll, setIsAppliedToAll] = useState(false);
  const [nameText, setNameText] = useState('');
  const name = nameText.trim();
  const isNameTooLong = countCharacters(name) > MAX_SUBJECT_NAME_LENGTH;

  function selectSubject(subjectName) {
    const rowIds = (isAppliedToAll ? sameSubjectRows : [row]).map(({ id }) => id);
    sheet.close(() => onAssign(rowIds, subjectName));
  }

  function submitName() {
    if (name !== '' && !isNameTooLong) selectSubject(name);
  }

  return (
    <FormSheet
      sheet={sheet}
      title={t('common.chooseSubject')}
      hasChanges={name !== ''}
      footer={
        name !== '' && (
          <Button
            label={t('import.subject.useName')}
            disabled={isNameTooLong}
            onPress={submitName}
          />
        )
      }
    >
      <AppText color="textSecondary">{t('import.subject.forExam', { title: row.title })}</AppText>
      {sameSubjectRows.length > 1 && (
        <CardList>
          <CheckboxRow
            isChecked={isAppliedToAll}
            title={t('import.subject.applyToOthers', {
              count: sameSubjectRows.length - 1,
              name: row.subjectName,
            })}
            isMarkLeading
            onChange={setIsAppliedToAll}
          />
        </CardList>
      )}
      <TextField
        label={t('import.subject.nameLabel')}
        placeholder={t('import.subject.namePlaceholder')}
        value={nameText}
        onChangeText={setNameText}
        onSubmitEditing={submitName}
        autoCapitalize="words"
        error={
          isNameTooLong
            ? t('subjects.errors.nameTooLong', { max: MAX_SUBJECT_NAME_LENGTH })
            : undefined
        }
      />
      {subjects.length > 0 && (
        <OptionList
          label={t('common.subject')}
          options={subjects.map((subject) => toOption(subject, t))}
          value={row.subjectName}
          onSelect={selectSubject}
        />
      )}
    </FormSheet>
  );
}

/** Picks or names the subject of a row, then calls `onAssign(rowIds, name)`. Open with the row. */
export const SubjectSheet = createSheetComponent(SubjectSheetContent);
