import { NOW } from '../../test/builders/records';
import { formatter, t } from '../../test/textContext';
import { toWallClock } from '../../utils/times';
import { describePreparation, describeTimeToExam } from './examDayText';

it.each([
  ['13:30', 'in 1 h 30 min'],
  ['12:00', 'Under way'],
  [null, null],
])('at 12:00 describes an exam that starts at %s as %s', (startTime, expected) => {
  expect(describeTimeToExam({ startTime }, toWallClock(NOW), { t, formatter })).toBe(expected);
});

it.each([
  [0, 0, 'Take a breath, and take your time. Good luck!'],
  [90, 0, 'You’ve put in 1 h 30 min. Good luck!'],
  [90, 2, 'You’ve put in 1 h 30 min and covered 2 topics. Good luck!'],
  [1020, 7, 'You’ve put in 17 h and covered all 7 topics. Good luck!'],
])('describes %i minutes and %i of 7 topics', (studiedMinutes, studiedCount, expected) => {
  const preparation = { studiedMinutes, studiedCount, topicCount: 7 };

  expect(describePreparation(preparation, { t, formatter })).toBe(expected);
});
