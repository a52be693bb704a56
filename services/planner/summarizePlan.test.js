import { NOW, buildSession, buildSubject } from '../../test/builders/records';
import { summarizePlan } from './summarizePlan';

const maths = buildSubject();
const art = buildSubject({ name: 'Art' });

it('totals only the sessions that are still to be studied', () => {
  const retainedSessions = [
    buildSession({ date: '2027-04-12' }),
    buildSession({ status: 'done' }),
    buildSession({ date: '2027-04-17', minutes: 30, locked: true }),
  ];

  const summary = summarizePlan({ retainedSessions, newSessions: [buildSession()] }, [maths], NOW);

  expect(summary).toMatchObject({ sessionCount: 2, totalMinutes: 75, dayCount: 2 });
});

it('lists the subject with most minutes first', () => {
  const newSessions = [buildSession(), buildSession({ subjectId: 'art', minutes: 60 })];

  const { subjectTotals } = summarizePlan({ retainedSessions: [], newSessions }, [maths, art], NOW);

  expect(subjectTotals).toEqual([
    { subject: art, minutes: 60 },
    { subject: maths, minutes: 45 },
  ]);
});
