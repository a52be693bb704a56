import { i18n } from '../i18n/i18n';
import { getSubjectExams } from '../services/exams/examSchedule';
import { getDistinctExamTitle } from '../services/exams/examText';
import { removeExams } from '../services/exams/removeExams';
import { dropOrphanedRecords } from '../services/storage/orphanedRecords';
import { partitionSubjects } from '../services/subjects/partitionSubjects';
import { describeWindowReset, fitWindowToExams } from '../services/subjects/studyWindow';
import { reindexSubjects, reorderSubjects, upsertSubject } from '../services/subjects/subjectOrder';
import { findById, upsertRecord } from '../utils/records';
import { toWallClock } from '../utils/times';

/** Returns the changes to `state` that add or replace `subject`. */
function getSubjectChanges({ subjects, appSettings, planSettings }, subject) {
  const storedSubject = findById(subjects, subject.id);
  if (subject === storedSubject) return {};

  const changes = { subjects: upsertSubject(subjects, subject) };
  if (subject.sessionMinutes !== storedSubject?.sessionMinutes) {
    changes.appSettings = { ...appSettings, lastSessionMinutes: subject.sessionMinutes };
  }
  // Only Balanced follows targets, so a new one must not stay under an earlier choice of style.
  if (subject.targetMinutes && !storedSubject?.targetMinutes) {
    changes.planSettings = { ...planSettings, strategy: null };
  }
  return changes;
}

/** Changes subjects, their order and their exams. */
export function createSubjectSlice({ set, get }) {
  /** Commits `changes` to `exam` of `subject`, and unsets window dates that they leave too late. */
  function commitExamChanges(changes, { exam, subject, resultKey }) {
    const result = i18n.t(resultKey, { title: getDistinctExamTitle(exam, subject, i18n.t) });
    const subjectExams = getSubjectExams(changes.exams, subject.id);
    const subjectChanges = getSubjectChanges(get(), fitWindowToExams(subject, subjectExams));
    const note = describeWindowReset(subject, subjectExams, i18n.t);
    get().commitChanges({ ...changes, ...subjectChanges });
    get().showToast(note ? i18n.t('exams.editor.resultWithNote', { result, note }) : result);
  }

  return {
    /** A valid new subject that the exam editor stores with its first exam, or null. */
    unsavedSubject: null,

    setUnsavedSubject(unsavedSubject) {
      set({ unsavedSubject });
    },

    /** Adds or replaces `subject`. */
    saveSubject(subject) {
      get().commitChanges(getSubjectChanges(get(), subject));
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
      const { activeSubjects } = partitionSubjects({ ...get(), subjects }, toWallClock(new Date()));
      const message = i18n.t('subjects.priority.changed', {
        name: subject.name,
        priority: i18n.t(`subjects.priority.names.${priority}`),
        position: activeSubjects.findIndex(({ id }) => id === subjectId) + 1,
        total: activeSubjects.length,
      });
      get().commitWithUndo({ subjects }, message);
    },

    /** Adds or replaces `exam`. Its subject is a stored one, or `unsavedSubject`. */
    saveExam(exam) {
      const { exams, subjects, unsavedSubject } = get();
      const resultKey = findById(exams, exam.id) ? 'exams.editor.saved' : 'exams.editor.added';
      const subject = findById(subjects, exam.subjectId) ?? unsavedSubject;
      commitExamChanges({ exams: upsertRecord(exams, exam) }, { exam, subject, resultKey });
    },

    /** The exam's topics stay, for all exams. */
    deleteExam(examId) {
      const exam = findById(get().exams, examId);
      const subject = findById(get().subjects, exam.subjectId);
      const resultKey = 'exams.deletion.done';
      commitExamChanges(removeExams(get(), [examId]), { exam, subject, resultKey });
    },
  };
}
