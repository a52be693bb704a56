import { router } from 'expo-router';
import { Keyboard } from 'react-native';

export function openNewSubject() {
  router.navigate('/subject/new');
}

export function openSubjectPage(subjectId) {
  router.navigate({ pathname: '/subject/[subjectId]', params: { subjectId } });
}

export function openSubjectEditor(subjectId) {
  router.navigate({ pathname: '/subject/[subjectId]/edit', params: { subjectId } });
}

export function openAddTopics(subjectId) {
  router.navigate({ pathname: '/subject/[subjectId]/topics', params: { subjectId } });
}

/** Opens the exam `examId`, or a new exam when it is omitted. */
export function openExamEditor(subjectId, examId) {
  Keyboard.dismiss();
  router.navigate({ pathname: '/subject/[subjectId]/exam', params: { subjectId, examId } });
}

export function openAllExams() {
  router.navigate('/exams');
}
