import { screen } from '@testing-library/react-native';

import { MAX_EXCEPTION_COUNT } from '../../../services/limits';
import { addDaysToDate, listDates } from '../../../utils/dates';
import { buildException } from '../../builders/records';
import { pickTime, pressButton, pressControl } from '../../userActions';
import { renderAvailability, saveAndReadCollection } from './availabilityActions';

const ADD_LABEL = /^Not available on…/;
const SEPARATE_DATES = ['2027-04-14', '2027-04-16', '2027-04-18', '2027-04-20', '2027-04-22'];

function renderExceptions(dates) {
  return renderAvailability({ availabilityExceptions: dates.map(buildException) });
}

async function saveAndReadDates(app) {
  const exceptions = await saveAndReadCollection(app, 'availabilityExceptions');
  return exceptions.map(({ date }) => date);
}

it('stores one day off', async () => {
  const app = await renderExceptions([]);

  await pressButton(ADD_LABEL);
  await pressButton('Friday 16 April');
  await pressButton('Take Fri 16 Apr off');

  expect(await saveAndReadDates(app)).toEqual(['2027-04-16']);
});

it('shows a range of days off as one row', async () => {
  await renderExceptions([]);

  await pressButton(ADD_LABEL);
  await pressButton('Friday 30 April');
  await pressButton('Next month');
  await pressButton('Sunday 2 May');
  await pressButton(/^Take 3 days off/);

  expect(
    screen.getByRole('button', { name: '30 Apr – 2 May, Not available for 3 days' }),
  ).toBeOnTheScreen();
});

it('extends an edited run to the tapped day', async () => {
  const app = await renderExceptions(['2027-04-20', '2027-04-21']);

  await pressButton(/^20 Apr – 21 Apr/);
  await pressButton('Friday 23 April');
  await pressButton(/^Take 4 days off/);

  expect(await saveAndReadDates(app)).toEqual(listDates('2027-04-20', '2027-04-23'));
});

it('moves the first day of an edited run', async () => {
  const app = await renderExceptions(listDates('2027-04-20', '2027-04-23'));

  await pressButton(/^20 Apr – 23 Apr/);
  await pressControl('radio', 'First day, Tue 20 Apr');
  await pressButton('Thursday 22 April');
  await pressButton(/^Take 2 days off/);

  expect(await saveAndReadDates(app)).toEqual(['2027-04-22', '2027-04-23']);
});

it('marks a day that is already off', async () => {
  await renderExceptions(['2027-04-16']);

  await pressButton(ADD_LABEL);

  expect(screen.getByRole('button', { name: 'Friday 16 April, already off' })).toBeOnTheScreen();
});

it('removes every day of a row', async () => {
  const app = await renderExceptions(['2027-04-16', '2027-04-20', '2027-04-21']);

  await pressButton('Remove days off, 20 Apr – 21 Apr');

  expect(await saveAndReadDates(app)).toEqual(['2027-04-16']);
});

it('shows the rest of a long list on request', async () => {
  await renderExceptions(SEPARATE_DATES);

  await pressButton('Show more, 1 not shown');

  expect(screen.getByText('Thu 22 Apr')).toBeOnTheScreen();
});

it('shows a day added to the end of a long list', async () => {
  await renderExceptions(SEPARATE_DATES);

  await pressButton(ADD_LABEL);
  await pressButton('Friday 30 April');
  await pressButton('Take Fri 30 Apr off');

  expect(screen.getByText('Fri 30 Apr')).toBeOnTheScreen();
});

it('refuses a day beyond the limit', async () => {
  await renderExceptions(
    listDates('2027-05-01', addDaysToDate('2027-05-01', MAX_EXCEPTION_COUNT - 1)),
  );

  await pressButton(ADD_LABEL);
  await pressButton('Friday 16 April');

  expect(screen.getByText(/^You can have up to 750 days off/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take Fri 16 Apr off' })).toBeDisabled();
});

describe('a night shift', () => {
  const shiftParts = [
    buildException('2027-04-20', { startTime: '22:00', endTime: '24:00' }),
    buildException('2027-04-21', { startTime: '00:00', endTime: '06:00' }),
  ];
  const renderShift = () => renderAvailability({ availabilityExceptions: shiftParts });

  it('stays when a day off is saved', async () => {
    const app = await renderShift();

    await pressButton(ADD_LABEL);
    await pressButton('Friday 16 April');
    await pressButton('Take Fri 16 Apr off');

    expect(await saveAndReadCollection(app, 'availabilityExceptions')).toMatchObject([
      ...shiftParts,
      { date: '2027-04-16', startTime: null },
    ]);
  });

  it('takes other times and more days', async () => {
    const app = await renderShift();

    await pressButton('Tue 20 Apr, Busy 22:00–06:00');
    await pickTime('To', '23:00');
    await pressButton('Friday 23 April');
    await pressButton('Busy on 2 days');

    expect(await saveAndReadCollection(app, 'availabilityExceptions')).toMatchObject([
      { date: '2027-04-20', startTime: '22:00', endTime: '23:00' },
      { date: '2027-04-23', startTime: '22:00', endTime: '23:00' },
    ]);
  });

  it('is removed as one row', async () => {
    const app = await renderShift();

    await pressButton('Remove busy time 22:00–06:00, Tue 20 Apr');

    expect(await saveAndReadDates(app)).toEqual([]);
  });
});
