import { screen } from '@testing-library/react-native';

import { AMERICAN_LOCALE, createFakeSystem } from '../../../dev/standIns/createFakeSystem';
import { THIS_MONTH, buildDensePlan } from '../../builders/export';
import { buildExam, buildSession, buildSubject } from '../../builders/records';
import { getPrintedText } from '../../printDocuments';
import { renderApp } from '../../renderApp';
import {
  getTopLayer,
  pickDate,
  pressButton,
  pressControl,
  flushUiUpdates,
} from '../../userActions';

const data = {
  subjects: [buildSubject()],
  exams: [buildExam({ date: '2027-05-10' })],
  sessions: ['2027-04-20', '2027-04-27', '2027-05-04'].map((date) => buildSession({ date })),
};

async function chooseRange(rangeLabel, appOptions) {
  const { services } = await renderApp({ data, ...appOptions });
  await pressButton('Print');
  await pressControl('radio', rangeLabel);
  return services;
}

it.each([
  ['This month', '1 Apr – 30 Apr · 2 sessions'],
  ['Whole plan', '20 Apr – 10 May · 3 sessions · 1 exam'],
  ['This week', 'Nothing is planned for 12 Apr – 18 Apr. Choose other dates.'],
])('shows what "%s" holds', async (rangeLabel, expectedSummary) => {
  await chooseRange(rangeLabel);

  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

it('announces what the chosen range holds', async () => {
  const { screenReader } = await chooseRange('Whole plan');

  expect(screenReader.announcements.at(-1)).toBe('20 Apr – 10 May · 3 sessions · 1 exam');
});

it("starts this week on the phone's first weekday", async () => {
  await chooseRange('This week', { system: createFakeSystem({ locale: AMERICAN_LOCALE }) });

  expect(screen.getByText(/Apr 11 – Apr 17/)).toBeOnTheScreen();
});

it.each(['Print', 'Share PDF', 'Send as a calendar file'])(
  'disables "%s" for an empty range',
  async (name) => {
    await chooseRange('This week');

    expect(getTopLayer().getByRole('button', { name })).toBeDisabled();
  },
);

it('prints a custom range', async () => {
  const { printer } = await chooseRange('Custom');

  await pickDate('From', 'Monday 26 April');
  await pickDate('To', 'Wednesday 5 May', { monthCount: 1 });
  await pressButton('Print');
  await flushUiUpdates();

  expect(printer.printedDocuments).toMatchObject([
    { fileName: 'study-calendar-2027-04-26-to-2027-05-05.pdf' },
  ]);
});

it('offers no end date before the start of a custom range', async () => {
  await chooseRange('Custom');
  await pickDate('From', 'Monday 26 April');

  await pressButton(/^To, /);

  expect(getTopLayer().getByRole('button', { name: 'Sunday 25 April' })).toBeDisabled();
});

it('suggests List while the calendar cannot show every session', async () => {
  await chooseRange('This month', {
    data: buildDensePlan({ range: THIS_MONTH, sessionsPerDay: 24 }),
  });

  await pressButton(/^Your busiest days.*Use List$/);

  expect(getTopLayer().getByRole('radio', { name: 'List' })).toBeChecked();
});

it('prints only the exams as Exams, whatever the range', async () => {
  const { printer } = await chooseRange('This week');

  await pressControl('radio', 'Exams');
  await pressButton('Print');
  await flushUiUpdates();

  expect(printer.printedDocuments).toMatchObject([
    { fileName: 'exams-2027-05-10-to-2027-05-10.pdf' },
  ]);
  const printedText = getPrintedText(printer.printedDocuments[0]);
  expect(printedText).toContain('Paper 1');
  expect(printedText).not.toContain('17:00');
});
