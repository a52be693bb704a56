import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen } from '../../../test/renderApp';
import { pickDate, pickTime, pressButton, requestSheetClose } from '../../../test/userActions';
import { DateField } from './DateField';
import { TimeField } from './TimeField';

function renderField(FieldComponent, props) {
  function FieldScreen() {
    const [value, setValue] = useState(null);
    return <FieldComponent label="Start" value={value} onChange={setValue} {...props} />;
  }
  return renderScreen(FieldScreen);
}

it('picks a date in a later month', async () => {
  await renderField(DateField);

  await pickDate('Start', 'Tuesday 11 May', { monthCount: 1 });

  expect(screen.getByRole('button', { name: 'Start, Tue 11 May' })).toBeOnTheScreen();
});

it('disables the days before minDate', async () => {
  await renderField(DateField, { minDate: '2027-04-13' });

  await pressButton(/^Start/);

  expect(screen.getByRole('button', { name: 'Monday 12 April' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Tuesday 13 April' })).toBeEnabled();
});

it('clears an optional time', async () => {
  await renderField(TimeField, { isClearable: true });
  await pickTime('Start', '13:30');

  await pressButton('Clear Start');

  expect(screen.getByRole('button', { name: 'Start, Choose' })).toBeOnTheScreen();
});

it('announces an error', async () => {
  const { services } = await renderField(DateField, { error: 'Choose a date' });

  expect(services.screenReader.announcements).toContain('Choose a date');
});

it('moves the focus to the title of the sheet that it opens', async () => {
  const { services } = await renderField(DateField);

  await pressButton(/^Start/);

  expect(services.screenReader.focusedElement.props).toMatchObject({
    role: 'heading',
    children: 'Start',
  });
});

it('gets the focus back when Android Back closes the sheet', async () => {
  const { services } = await renderField(DateField);
  await pressButton(/^Start/);

  await requestSheetClose();

  expect(services.screenReader.focusedElement.props.accessibilityLabel).toBe(
    'Start, Choose a date',
  );
});
