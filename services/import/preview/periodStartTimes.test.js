import { buildParsedExam, buildPreviewRows } from '../../../test/builders/import';
import { NOW, buildAppData, buildExam, buildSubject } from '../../../test/builders/records';
import { applyImport } from './applyImport';
import { findSavedPeriodStartTimes } from './periodStartTimes';
import { setRowActions } from './rowSelection';

// The learner answered 08:45, then gave the first exam a time of its own.
const SAVED_EXAMS = ['10:30', '08:45', '08:45'].map((startTime, index) => {
  const { title, importKey } = buildParsedExam({ title: `Paper ${index}` });
  return buildExam({ id: `exam${index}`, title, importKey, startTime });
});

function buildMorningRows(startTime) {
  const fileExams = SAVED_EXAMS.map(({ title }) => ({ title, period: 'am', startTime }));
  return buildPreviewRows(fileExams, { exams: SAVED_EXAMS });
}

describe('findSavedPeriodStartTimes', () => {
  const rows = SAVED_EXAMS.map(({ importKey }) => ({ importKey, period: 'am' }));

  it('returns the most frequent start time of a period', () => {
    expect(findSavedPeriodStartTimes(rows, SAVED_EXAMS)).toEqual({ am: '08:45' });
  });

  it('ignores the exams of another file', () => {
    const exams = [buildExam({ importKey: 'other', startTime: '08:45' })];

    expect(findSavedPeriodStartTimes(rows, exams)).toEqual({});
  });
});

describe('a file of morning exams that is imported again', () => {
  it('changes no exam with the same answer', () => {
    const statuses = buildMorningRows('08:45').map((row) => row.status);

    expect(statuses).toEqual(['duplicate', 'duplicate', 'duplicate']);
  });

  it('changes only the exams that have the earlier answer with a new one', () => {
    const statuses = buildMorningRows('08:30').map((row) => row.status);

    expect(statuses).toEqual(['duplicate', 'changed', 'changed']);
  });

  it('saves the new answer on an updated exam', () => {
    const rows = setRowActions(buildMorningRows('08:30'), [1], 'update');
    const savedData = buildAppData({ subjects: [buildSubject()], exams: SAVED_EXAMS });

    expect(applyImport(rows, savedData, NOW).exams[1].startTime).toBe('08:30');
  });
});
