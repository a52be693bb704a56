import { screen } from '@testing-library/react-native';

import { buildSession, buildSubject } from '../builders/records';
import { pressButton } from '../userActions';
import { printState } from './fakes/print';
import { sharingState } from './fakes/sharing';
import { allowLoggedError, launchApp, runSystemEvent, waitForTransitions } from './launchApp';

async function exportPlan(openerName, actionName) {
  await launchApp({ data: { subjects: [buildSubject()], sessions: [buildSession()] } });
  await pressButton(openerName);
  await pressButton(actionName);
  await waitForTransitions();
}

function queryErrorOrProgress() {
  return screen.queryByText(/^Couldn’t|^Getting your plan ready/);
}

describe('printing', () => {
  it('prints the plan', async () => {
    await exportPlan('Print', 'Print');

    await runSystemEvent(printState.dialog.confirm);

    expect(printState.printedFiles[0].textSync()).toContain('Maths');
  });

  it('shows no message when cancelled', async () => {
    await exportPlan('Print', 'Print');

    await runSystemEvent(printState.dialog.cancel);

    expect(queryErrorOrProgress()).toBeNull();
  });

  it('offers a PDF when it fails', async () => {
    allowLoggedError();
    printState.canPrint = false;
    await exportPlan('Print', 'Print');

    await pressButton('Share PDF');
    await waitForTransitions();

    expect(sharingState.dialog).not.toBeNull();
  });
});

describe.each([
  ['Share PDF', '.pdf'],
  ['Send as a calendar file', '.ics'],
])('%s', (actionName, extension) => {
  it('sends the plan', async () => {
    await exportPlan('Share', actionName);

    await runSystemEvent(sharingState.dialog.confirm);

    const [file] = sharingState.sentFiles;
    expect([file.extension, file.textSync()]).toEqual([
      extension,
      expect.stringContaining('Maths'),
    ]);
  });

  it('shows no message when cancelled', async () => {
    await exportPlan('Share', actionName);

    await runSystemEvent(sharingState.dialog.cancel);

    expect(queryErrorOrProgress()).toBeNull();
  });

  it('reports a failure', async () => {
    allowLoggedError();
    sharingState.canShare = false;

    await exportPlan('Share', actionName);

    expect(screen.getByText(/^Couldn’t/)).toBeOnTheScreen();
  });
});
