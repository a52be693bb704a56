import { NOW, buildSubject } from '../../test/builders/records';
import { buildNumberedSubjects } from '../../test/builders/subjects';
import { SUBJECT_COLORS } from '../../theme/colors';
import { createSubject, getNextSubjectColour } from './createSubject';

const [BLUE, GREEN, PINK] = SUBJECT_COLORS.map(({ light }) => light);

it('defaults to Medium priority, 45-minute sessions and no window', () => {
  expect(createSubject({ name: 'Art', subjects: [], now: NOW })).toMatchObject({
    priority: 'medium',
    sessionMinutes: 45,
    windowStart: null,
    windowEnd: null,
  });
});

it('takes the first unused colour', () => {
  const subjects = [buildSubject({ colour: BLUE }), buildSubject({ colour: PINK })];

  expect(getNextSubjectColour(subjects)).toBe(GREEN);
});

it('takes the least used colour once every colour is used', () => {
  const subjects = buildNumberedSubjects(SUBJECT_COLORS.length + 1);

  expect(getNextSubjectColour(subjects)).toBe(GREEN);
});
