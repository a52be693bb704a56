import { expect, test } from '@playwright/test';

import { toCalendarText } from '../../dev/sampleData/createSampleTimetable';
import { getWeekday, listDates } from '../../utils/dates';
import {
  generateAndOpenPlan,
  openAvailabilityFromSetup,
  startFreshInstall,
} from '../support/journeySteps';
import { readCollection } from '../support/openApp';
import { chooseFile, getControl, pickDate, tapButton, tapControl } from '../support/userActions';

const PAPER_COUNTS = {
  Mathematics: 3,
  'English Language': 2,
  'English Literature': 2,
  Biology: 2,
  Chemistry: 2,
  Physics: 2,
  Geography: 3,
  History: 2,
  French: 2,
  'Computer Science': 2,
};
const HOLIDAY_DATES = listDates('2027-04-17', '2027-04-30');
const ASSET_RESOURCE_TYPES = ['document', 'script', 'stylesheet', 'font', 'image', 'other'];

function buildTimetable() {
  const examDates = listDates('2027-05-10', '2027-06-18').filter((date) => getWeekday(date) <= 5);
  const titles = [1, 2, 3].flatMap((paperNumber) =>
    Object.keys(PAPER_COUNTS)
      .filter((name) => PAPER_COUNTS[name] >= paperNumber)
      .map((name) => `GCSE ${name} Paper ${paperNumber} (AQA)`),
  );
  return toCalendarText(
    titles.map((title, index) => ({
      title,
      date: examDates[index],
      startTime: '09:00',
      durationMin: 90,
      location: 'Sports hall',
      externalRef: `paper-${index}`,
    })),
  );
}

/** Returns an array that collects the URL of every request that is not for one of the app's assets. */
function recordExternalRequests(context, baseUrl) {
  const externalUrls = [];
  context.on('request', (request) => {
    const isOwnOrigin = new URL(request.url()).origin === baseUrl;
    const isAsset =
      request.method() === 'GET' && ASSET_RESOURCE_TYPES.includes(request.resourceType());
    if (!isOwnOrigin || !isAsset) externalUrls.push(request.url());
  });
  return externalUrls;
}

test('a pupil plans 22 papers around a two-week holiday, offline', async ({
  page,
  context,
  baseURL,
}) => {
  const externalUrls = recordExternalRequests(context, baseURL);
  await startFreshInstall(page);

  await test.step('imports the timetable into ten subjects', async () => {
    await tapButton(page, 'Import exams');
    await tapButton(page, /^Choose a file/);
    await chooseFile(page, 'year-11.ics', buildTimetable());
    await tapButton(page, 'Import selected');
    await expect(page.getByText('22 exams and 10 subjects added')).toBeVisible();
    await expect(getControl(page, 'button', /^Mathematics, 3 exams/)).toBeVisible();
  });

  await test.step('raises the priority of one subject', async () => {
    await tapButton(page, 'Priority for Biology, Medium');
    await tapControl(page, 'radio', /^High/);
    await expect(getControl(page, 'button', 'Priority for Biology, High')).toBeVisible();
  });

  await test.step('marks term hours and different holiday hours', async () => {
    await openAvailabilityFromSetup(page);
    await tapControl(page, 'checkbox', /^After school/);
    await tapButton(page, /^Add different hours/);
    await pickDate(page, 'First day', 'Saturday 17 April');
    await pickDate(page, 'Last day', 'Friday 30 April');
    await tapButton(page, 'Clear');
    await tapControl(page, 'checkbox', /^Evenings/);
    await tapButton(page, 'Done');
    await tapButton(page, 'Save availability');
  });

  await test.step('gets a plan that covers every subject and follows the holiday', async () => {
    await generateAndOpenPlan(page);
    const sessions = await readCollection(page, 'sessions');
    const holidaySessions = sessions.filter(({ date }) => HOLIDAY_DATES.includes(date));
    expect(new Set(sessions.map(({ subjectId }) => subjectId)).size).toBe(10);
    expect(new Set(holidaySessions.map(({ startTime }) => startTime))).toEqual(
      new Set(['19:00', '19:55']),
    );
  });

  await test.step('prints the whole plan', async () => {
    await tapButton(page, 'Print');
    await tapControl(page, 'radio', 'Whole plan');
    await tapButton(page.getByRole('dialog'), 'Print');
    await expect(page.frameLocator('iframe').getByText('GCSE Geography Paper 3')).toBeAttached();
  });

  expect(externalUrls).toEqual([]);
});
