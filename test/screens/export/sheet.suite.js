import { screen } from '@testing-library/react-native';

import { createFakePrinter } from '../../../dev/standIns/createFakePrinter';
import { buildSession, buildSubject } from '../../builders/records';
import { renderApp } from '../../renderApp';
import { getTopLayer, pressButton, pressControl, flushUiUpdates } from '../../userActions';

const data = {
  subjects: [buildSubject(), buildSubject({ name: 'Art', sortIndex: 1 })],
  sessions: [
    buildSession({ date: '2027-04-15', startTime: '17:00' }),
    buildSession({ date: '2027-04-13', startTime: '18:00', subjectId: 'art' }),
    buildSession({ date: '2027-04-13', startTime: '17:00' }),
    buildSession({ date: '2027-04-19', startTime: '17:00' }),
  ],
};

async function openExportSheet(buttonName, serviceOverrides) {
  const { services } = await renderApp({ data, ...serviceOverrides });
  await pressButton(buttonName);
  return services;
}

async function startExport(buttonName) {
  await pressButton(buttonName);
  await flushUiUpdates();
}

it("shares this month's calendar as a PDF by default", async () => {
  const { printer } = await openExportSheet('Share');

  await startExport('Share PDF');

  expect(printer.sharedPdfs).toMatchObject([
    { fileName: 'study-calendar-2027-04-01-to-2027-04-30.pdf' },
  ]);
});

it('sends the range as a calendar file', async () => {
  const { files } = await openExportSheet('Share');

  await pressControl('radio', 'This week');
  await startExport('Send as a calendar file');

  expect(files.sharedFiles[0].text.match(/BEGIN:VEVENT/g)).toHaveLength(3);
});

it('prints only once the sheet has closed', async () => {
  const { printer } = await openExportSheet('Print');
  let openSheetCount;
  printer.print = async () => {
    openSheetCount = screen.queryAllByTestId('modal').length;
  };

  await startExport('Print');

  expect(openSheetCount).toBe(0);
});

it('reopens with the format chosen last', async () => {
  await openExportSheet('Print');
  await pressControl('radio', 'List');
  await startExport('Print');

  await pressButton('Share');

  expect(getTopLayer().getByRole('radio', { name: 'List' })).toBeChecked();
});

it('shows progress until the PDF has been shared', async () => {
  const { printer } = await openExportSheet('Share');
  let finishSharing;
  printer.sharePdf = () => new Promise((resolve) => (finishSharing = resolve));

  await startExport('Share PDF');
  expect(screen.getByText('Getting your plan ready…')).toBeOnTheScreen();

  finishSharing();
  await flushUiUpdates();
  expect(screen.queryByText('Getting your plan ready…')).not.toBeOnTheScreen();
});

it('says when printing fails', async () => {
  await openExportSheet('Print', { printer: createFakePrinter({ canPrint: false }) });

  await startExport('Print');

  expect(screen.getByRole('heading', { name: 'Couldn’t print your plan' })).toBeOnTheScreen();
});

it('offers the same pages as a PDF when printing fails', async () => {
  const { printer } = await openExportSheet('Print', {
    printer: createFakePrinter({ canPrint: false }),
  });
  await pressControl('radio', 'List');
  await startExport('Print');

  await startExport('Share PDF');

  expect(printer.sharedPdfs).toMatchObject([
    { fileName: 'study-list-2027-04-01-to-2027-04-30.pdf' },
  ]);
});

it('says when the PDF cannot be shared', async () => {
  await openExportSheet('Share', { printer: createFakePrinter({ canSharePdf: false }) });

  await startExport('Share PDF');

  expect(screen.getByText('Couldn’t share the PDF, try again')).toBeOnTheScreen();
});

it('says when the calendar file cannot be sent', async () => {
  const { files } = await openExportSheet('Share');
  jest.spyOn(files, 'shareText').mockRejectedValue(new Error('No space left on device'));

  await startExport('Send as a calendar file');

  expect(screen.getByText('Couldn’t send the calendar file, try again')).toBeOnTheScreen();
});
