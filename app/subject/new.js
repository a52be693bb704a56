import { useState } from 'react';

import { SubjectEditor } from '../../components/subjects/editor/SubjectEditor';
import { useAppStore } from '../../hooks/useAppStore';
import { createSubject } from '../../services/subjects/createSubject';
import { findById } from '../../utils/records';

export default function NewSubjectScreen() {
  const subjects = useAppStore((state) => state.subjects);
  const lastSessionMinutes = useAppStore((state) => state.appSettings.lastSessionMinutes);
  const [blankSubject] = useState(() =>
    createSubject({ name: '', subjects, lastSessionMinutes, now: new Date() }),
  );

  // Saving the first exam stores the subject while this screen is still open.
  return <SubjectEditor isNew subject={findById(subjects, blankSubject.id) ?? blankSubject} />;
}
