import { TODAY, buildAppData, buildExam } from '../../test/builders/records';
import { findNewSeasonStart } from './seasons';

const LAST_EXAM = { id: 'mock', date: '2027-01-20' };

function findStartWith(exams, planSettings) {
  const data = buildAppData({ exams, planSettings: { lastExam: LAST_EXAM, ...planSettings } });
  return findNewSeasonStart(data, TODAY);
}

it('offers the day after the last exam of the previous plan', () => {
  expect(findStartWith([buildExam(LAST_EXAM), buildExam()])).toBe('2027-01-21');
});

it('offers the same day when the last exam has been deleted', () => {
  expect(findStartWith([buildExam()])).toBe('2027-01-21');
});

it('offers nothing when the last exam has been moved to today', () => {
  expect(findStartWith([buildExam({ ...LAST_EXAM, date: TODAY })])).toBeNull();
});

it('offers nothing before the first plan', () => {
  expect(findStartWith([buildExam(LAST_EXAM)], { lastExam: null })).toBeNull();
});

it('offers nothing once the new season has been started', () => {
  expect(findStartWith([buildExam(LAST_EXAM)], { seasonStart: '2027-01-21' })).toBeNull();
});
