import { useEffect, useRef } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useSubjectExams } from '../../../hooks/useSubjectExams';
import { useTranslation } from '../../../hooks/useTranslation';
import {
  applySubjectFormValues,
  rebaseSubjectFormValues,
  toSubjectFormValues,
} from '../../../services/subjects/subjectForm';
import { validateSubject } from '../../../services/subjects/validateSubject';
import { useValidatedForm } from '../../ui/form/useValidatedForm';

/**
 * Creates the subject editor's form. Saving an exam can change `subject`; the form then follows it
 * and keeps the learner's unsaved edits.
 */
export function useSubjectForm(subject) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { languageTag } = formatter.locale;
  const today = useToday();
  const subjects = useAppStore((state) => state.subjects);
  const subjectExams = useSubjectExams(subject.id);
  const form = useValidatedForm({
    defaultValues: toSubjectFormValues(subject, languageTag),
    validate: (values) =>
      validateSubject(applySubjectFormValues(subject, values), {
        subjects,
        subjectExams,
        today,
        t,
        formatter,
      }),
  });
  const { getValues, reset } = form;
  const isStored = subjects.includes(subject);
  const baseRef = useRef({ subject, subjectExams, isStored });

  // Also runs when only the exams change, which clears a window error that they have resolved.
  useEffect(() => {
    const base = baseRef.current;
    if (base.subject === subject && base.subjectExams === subjectExams) return;
    baseRef.current = { subject, subjectExams, isStored };
    const values = rebaseSubjectFormValues(getValues(), {
      previousSubject: base.subject,
      subject,
      languageTag,
    });
    reset(toSubjectFormValues(subject, languageTag));
    // The first exam stores every edit of a new subject.
    const wasJustStored = isStored && !base.isStored;
    if (!wasJustStored) reset(values, { keepDefaultValues: true });
  }, [subject, subjectExams, isStored, languageTag, getValues, reset]);

  return form;
}
