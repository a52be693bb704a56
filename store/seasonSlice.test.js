import { isPlanOutOfDate } from '../services/planner/hashPlanInput';
import { buildExam, buildSubject, buildWeekdaySlots } from '../test/builders/records';
import { createLoadedStore } from '../test/createLoadedStore';

const SEASON_START = '2027-01-21';

async function generateSecondSeason() {
  const { store } = await createLoadedStore({
    data: {
      subjects: [buildSubject()],
      exams: [buildExam({ date: '2027-01-20' }), buildExam()],
      availabilitySlots: buildWeekdaySlots(),
      planSettings: { seasonStart: SEASON_START },
    },
  });
  store.getState().replan({});
  return store.getState;
}

it('keeps a current plan up to date', async () => {
  const getState = await generateSecondSeason();

  getState().deleteEarlierSeasons(SEASON_START);

  expect(isPlanOutOfDate(getState())).toBe(false);
});

it('keeps an outdated plan out of date', async () => {
  const getState = await generateSecondSeason();
  getState().saveExam(buildExam({ date: '2027-05-04' }));

  getState().deleteEarlierSeasons(SEASON_START);

  expect(isPlanOutOfDate(getState())).toBe(true);
});
