import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** The `subjectId` route parameter of a subject that is not stored yet. */
export const NEW_SUBJECT_PARAM = 'new';

export function openSubjectEditor(subjectId) {
  router.navigate({ pathname: '/subject/[subjectId]', params: { subjectId } });
}

/** Opens the exam `examId`, or a new exam when it is omitted. */
export function openExamEditor(subjectId, examId) {
  Keyboard.dismiss();
  router.navigate({ pathname: '/subject/[subjectId]/exam', params: { subjectId, examId } });
}
