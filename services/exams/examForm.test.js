import { TODAY, buildExam, buildSubject } from '../../test/builders/records';
import { t } from '../../test/textContext';
import {
  createExamDraft,
  createNextExamDraft,
  getInitialCalendarDate,
  parseExamFormValues,
  toExamFormValues,
} from './examForm';

it('titles a new exam after its subject', () => {
  expect(createExamDraft(buildSubject({ name: 'Biology' }), t).title).toBe('Biology exam');
});

describe('createNextExamDraft', () => {
  it('keeps the time, duration and location', () => {
    const details = { startTime: '09:00', durationMin: 90, location: 'Main hall' };

    expect(createNextExamDraft(buildSubject(), buildExam(details), t)).toMatchObject(details);
  });

  it('clears the date', () => {
    expect(createNextExamDraft(buildSubject(), buildExam(), t).date).toBeNull();
  });

  it.each([
    ['Maths Paper 1', 'Maths Paper 2'],
    ['Maths oral', 'Maths exam'],
    ['Maths 101', 'Maths exam'],
  ])('follows the title %j with %j', (title, expected) => {
    expect(createNextExamDraft(buildSubject(), buildExam({ title }), t).title).toBe(expected);
  });
});

describe('parseExamFormValues', () => {
  it('restores an imported exam from its form values', () => {
    const exam = buildExam({ durationMin: 90, source: 'imported', externalRef: 'uid-1' });

    expect(parseExamFormValues(toExamFormValues(exam))).toEqual(exam);
  });

  it('trims the texts', () => {
    const values = { title: ' Oral ', durationMin: ' 15 ', location: ' Room 2 ' };

    expect(parseExamFormValues(values)).toEqual({
      title: 'Oral',
      durationMin: 15,
      location: 'Room 2',
    });
  });

  it('converts blank optional texts to null', () => {
    const values = { title: 'Oral', durationMin: ' ', location: ' ' };

    expect(parseExamFormValues(values)).toMatchObject({ durationMin: null, location: null });
  });
});

describe('getInitialCalendarDate', () => {
  it.each([
    [[], TODAY],
    [['2027-03-01'], TODAY],
    [['2027-06-10', '2027-05-11'], '2027-05-11'],
  ])('after entering %j is %s', (dates, expected) => {
    const exams = dates.map((date) => buildExam({ date }));

    expect(getInitialCalendarDate(exams, TODAY)).toBe(expected);
  });
});
