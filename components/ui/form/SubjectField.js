import { useAppStore } from '../../../hooks/useAppStore';
import { useSheet } from '../../../hooks/useSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
import { findById } from '../../../utils/records';
import { OptionSheet } from '../OptionSheet';
import { SubjectAvatar } from '../SubjectAvatar';
import { SubjectDot } from '../SubjectDot';
import { PickerField } from './PickerField';

/** Picks one of the saved subjects. `value` is its id. */
export function SubjectField({ value, onChange }) {
  const { t } = useTranslation();
  const subjects = useAppStore((state) => state.subjects);
  const sheet = useSheet();
  const selectedSubject = findById(subjects, value);

  return (
    <>
      <PickerField
        label={t('common.subject')}
        valueText={selectedSubject?.name}
        placeholder={t('common.chooseSubject')}
        icon={icons.chevronDown}
        leading={selectedSubject && <SubjectDot colour={selectedSubject.colour} />}
        onPress={sheet.open}
      />
      <OptionSheet
        sheet={sheet}
        title={t('common.chooseSubject')}
        options={subjects.map((subject) => ({
          value: subject.id,
          label: subject.name,
          leading: <SubjectAvatar subject={subject} />,
        }))}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
