import { useAppStore } from '../../../hooks/useAppStore';
import { useSubject } from '../../../hooks/useSubject';
import { useTranslation } from '../../../hooks/useTranslation';
import { PRIORITIES } from '../../../services/subjects/subjectOrder';
import { createSheetComponent } from '../../ui/createSheetComponent';
import { OptionSheet } from '../../ui/OptionSheet';

function PrioritySheetContent({ sheet }) {
  const { t } = useTranslation();
  const subject = useSubject(sheet.payload);
  const setSubjectPriority = useAppStore((state) => state.setSubjectPriority);

  function changePriority(priority) {
    if (priority !== subject.priority) setSubjectPriority(subject.id, priority);
  }

  return (
    <OptionSheet
      sheet={sheet}
      title={t('subjects.priority.title', { name: subject.name })}
      options={PRIORITIES.map((priority) => ({
        value: priority,
        label: t(`subjects.priority.names.${priority}`),
        description: t(`subjects.priority.descriptions.${priority}`),
      }))}
      value={subject.priority}
      onSelect={changePriority}
    />
  );
}

/** Changes a subject's priority at once. Open `sheet` with the subject's id. */
export const PrioritySheet = createSheetComponent(PrioritySheetContent);
