import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useSubject } from '../../hooks/useSubject';
import { NotFoundScreen } from '../recovery/NotFoundScreen';

/**
 * Renders `Content` with the `subject` that the route's `subjectId` names, or with `unsavedSubject`
 * when that has the id. A deleted subject is kept, so that its screens stay drawn while they close.
 */
export function SubjectRoute({ component: Content, unsavedSubject = null }) {
  const { subjectId } = useLocalSearchParams();
  const storedSubject = useSubject(subjectId);
  const [subject, setSubject] = useState(storedSubject ?? unsavedSubject);
  if (storedSubject && storedSubject !== subject) setSubject(storedSubject);

  if (subject?.id !== subjectId) return <NotFoundScreen />;

  return <Content key={subjectId} subject={subject} />;
}
