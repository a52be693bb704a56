import { i18n } from '../i18n/i18n';
import { getSubjectExams } from '../services/exams/examSchedule';
import { dropOrphanedRecords } from '../services/storage/orphanedRecords';
import { fitWindowToExams } from '../services/subjects/studyWindow';
import { reindexSubjects, reorderSubjects, upsertSubject } from '../services/subjects/subjectOrder';
import { findById, upsertRecord } from '../utils/records';

/** Changes subjects, their order and their exams. */
export function createSubjectSlice({ get }) {
  /** Commits `exams`, and unsets the window dates of `subjectId` that they leave too late. */
  function commitExams(exams, subjectId) {
    const { subjects, commitChanges } = get();
    const subject = findById(subjects, subjectId);
    const fittedSubject = fitWindowToExams(subject, getSubjectExams(exams, subjectId));
    commitChanges({
      exams,
      subjects: fittedSubject === subject ? subjects : upsertRecord(subjects, fittedSubject),
    });
  }

  return {
    /** Adds or replaces `subject`, and adds `newExams` in the same change. */
    saveSubject(subject, newExams = []) {
      const subjects = upsertSubject(get().subjects, { ...subject, name: subject.name.trim() });
      const exams = newExams.reduce(upsertRecord, get().exams);
      get().commitChanges({ subjects, exams });
    },

    /** Also removes the subject's exams, topics, sessions, logs and timer. */
    deleteSubject(subjectId) {
      const subjects = reindexSubjects(get().subjects.filter(({ id }) => id !== subjectId));
      get().commitChanges({ subjects, ...dropOrphanedRecords({ ...get(), subjects }) });
    },

    moveSubject(subjectId, toIndex) {
      get().commitChanges({ subjects: reorderSubjects(get().subjects, subjectId, toIndex) });
    },

    setSubjectPriority(subjectId, priority) {
      const subject = { ...findById(get().subjects, subjectId), priority };
      const subjects = upsertSubject(get().subjects, subject);
      const message = i18n.t('subjects.priority.changed', {
        name: subject.name,
        priority: i18n.t(`subjects.priority.names.${priority}`),
        position: findById(subjects, subjectId).sortIndex + 1,
        total: subjects.length,
      });
      get().commitWithUndo({ subjects }, message);
    },

    /** Adds or replaces an exam of a stored subject. */
    saveExam(exam) {
      commitExams(upsertRecord(get().exams, exam), exam.subjectId);
    },

    deleteExam(examId) {
      const { exams } = get();
      const remainingExams = exams.filter(({ id }) => id !== examId);
      commitExams(remainingExams, findById(exams, examId).subjectId);
    },
  };
}
