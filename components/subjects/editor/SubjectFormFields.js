import { useTranslation } from '../../../hooks/useTranslation';
import { SESSION_MINUTES_RANGE } from '../../../services/limits';
import { PRIORITIES } from '../../../services/subjects/subjectOrder';
import { AppText } from '../../ui/AppText';
import { Field } from '../../ui/form/Field';
import { FormField, FormTextField } from '../../ui/form/FormField';
import { Stepper } from '../../ui/form/Stepper';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ColourField } from './ColourField';
import { StudyWindowFields } from './StudyWindowFields';
import { SubjectExamsSection } from './SubjectExamsSection';

const SESSION_MINUTES_STEP = 5;
const SESSION_MINUTES_PRESETS = [30, 45, 60, 90];

function PriorityField({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('subjects.priority.label');
  const options = PRIORITIES.map((priority) => ({
    value: priority,
    label: t(`subjects.priority.names.${priority}`),
  }));

  return (
    <Field label={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

function SessionLengthField({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <Stepper
      label={t('subjects.editor.sessionLength')}
      hint={t('subjects.editor.sessionLengthHint', SESSION_MINUTES_RANGE)}
      range={SESSION_MINUTES_RANGE}
      step={SESSION_MINUTES_STEP}
      presets={SESSION_MINUTES_PRESETS}
      value={value}
      onChange={onChange}
    />
  );
}

function TargetField() {
  const { t } = useTranslation();

  return (
    <Field>
      <FormTextField
        name="targetHours"
        label={t('subjects.editor.target')}
        placeholder={t('subjects.editor.targetPlaceholder')}
        inputMode="decimal"
      />
      <AppText variant="caption" color="textSecondary">
        {t('subjects.editor.targetHint')}
      </AppText>
    </Field>
  );
}

export function SubjectFormFields({ subjectId, isNew, onAddExam }) {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        name="name"
        label={t('subjects.editor.name')}
        placeholder={t('subjects.editor.namePlaceholder')}
        autoCapitalize="words"
        autoFocus={isNew}
      />
      <FormField name="colour" render={(fieldProps) => <ColourField {...fieldProps} />} />
      <FormField name="priority" render={(fieldProps) => <PriorityField {...fieldProps} />} />
      <SubjectExamsSection subjectId={subjectId} onAddExam={onAddExam} />
      <FormField
        name="sessionMinutes"
        render={(fieldProps) => <SessionLengthField {...fieldProps} />}
      />
      <StudyWindowFields subjectId={subjectId} />
      <TargetField />
    </>
  );
}
