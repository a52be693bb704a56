import { getControl, tapButton } from '../../support/userActions';
import { createButtonStep, createImportStep, createTapStep, matchText } from '../steps';

// A long timetable starts with nothing ticked, and a short one with everything.
async function selectAllRows(page) {
  if (await getControl(page, 'button', 'Select all').isVisible())
    await tapButton(page, 'Select all');
}

export function buildCalendarImportScenario({ calendarText }) {
  return {
    path: '/subjects',
    steps: [
      createImportStep('Read a calendar file', 'exams.ics', calendarText),
      { run: selectAllRows },
      createButtonStep('Import selected', 'Import selected', matchText('Priority order')),
    ],
  };
}

export function buildCsvImportScenario({ csvText }) {
  return {
    path: '/subjects',
    steps: [
      createImportStep('Read a CSV file', 'exams.csv', csvText),
      createButtonStep('Check the columns', 'Check the columns', matchText('Exam name')),
      createButtonStep('Show exams', /^Show \d+ exams/, '//*[@role="checkbox"]'),
      createTapStep(
        'Tick a row',
        'checkbox',
        /Research Methods/,
        '//*[@role="checkbox"][@aria-checked="true"]',
      ),
      createButtonStep('Select all', 'Select all', matchText('Select none')),
    ],
  };
}
