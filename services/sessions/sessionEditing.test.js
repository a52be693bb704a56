import { NOW, buildSession } from '../../test/builders/records';
import { toWallClock } from '../../utils/times';
import { applySessionEdits, doesSessionPassMidnight, mergeSessionEdits } from './sessionEditing';

const SESSION = buildSession({ startTime: '17:00', minutes: 45 });

function editSession(session, ...changeSequence) {
  const edits = changeSequence.reduce(mergeSessionEdits, {});
  return applySessionEdits(session, edits, toWallClock(NOW));
}

describe('the lock', () => {
  it.each([
    { date: '2027-04-17' },
    { startTime: '10:00' },
    { minutes: 60 },
    { subjectId: 'art' },
    { topicIds: ['algebra'] },
    { note: 'Past paper' },
  ])('is set by %j on a future session', (changes) => {
    expect(editSession(SESSION, changes)).toEqual({ ...SESSION, ...changes, locked: true });
  });

  it.each([{ topicIds: ['algebra'] }, { note: 'Past paper' }])(
    'is not set by %j on a session that has ended',
    (changes) => {
      expect(editSession(buildSession({ startTime: '09:00' }), changes).locked).toBe(false);
    },
  );

  it('is not set by a status', () => {
    expect(editSession(SESSION, { status: 'done' }).locked).toBe(false);
  });

  it('is released when the change is reverted', () => {
    expect(editSession(SESSION, { minutes: 50 }, { minutes: 45 })).toEqual(SESSION);
  });

  it('outlasts a reverted change when it was set explicitly', () => {
    const session = editSession(SESSION, { locked: true }, { minutes: 50 }, { minutes: 45 });

    expect(session.locked).toBe(true);
  });

  it('can be released after a change', () => {
    expect(editSession(SESSION, { minutes: 50 }, { locked: false }).locked).toBe(false);
  });

  it('is set again by a change after an unlock', () => {
    expect(editSession(SESSION, { locked: false }, { minutes: 50 }).locked).toBe(true);
  });
});

describe('another subject', () => {
  const session = buildSession({ topicIds: ['algebra'] });

  it('discards the stored and the picked topics', () => {
    const editedSession = editSession(session, { topicIds: ['vectors'] }, { subjectId: 'art' });

    expect(editedSession.topicIds).toBeNull();
  });

  it('restores the stored topics when it is reverted', () => {
    expect(editSession(session, { subjectId: 'art' }, { subjectId: 'maths' })).toEqual(session);
  });
});

it('stores a blank note as null', () => {
  expect(editSession(SESSION, { note: ' \n' })).toEqual(SESSION);
});

describe('doesSessionPassMidnight', () => {
  it.each([
    ['23:15', false],
    ['23:16', true],
  ])('for 45 minutes from %s returns %s', (startTime, expected) => {
    expect(doesSessionPassMidnight({ ...SESSION, startTime })).toBe(expected);
  });
});
