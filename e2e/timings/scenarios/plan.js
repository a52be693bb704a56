import { getControl } from '../../support/userActions';
import { measureTap } from '../measureResponse';
import {
  CLOSE_SHEET_STEP,
  createBackStep,
  createButtonStep,
  createLaunchStep,
  createTapStep,
  matchAll,
  matchLabel,
  matchText,
} from '../steps';

const CONTENT_TEXT_BY_TAB = {
  Subjects: 'Priority order',
  Timer: 'Progress',
  Settings: 'Study reminders',
  Plan: 'Earlier days',
};
const SESSION_CHECKBOX = matchLabel('Done: ');

function listTabSteps(switchName) {
  return Object.entries(CONTENT_TEXT_BY_TAB).map(([label, text]) =>
    createTapStep(
      `${label} tab, ${switchName}`,
      'tab',
      label,
      matchAll(`${matchLabel(label)}[@aria-selected="true"]`, matchText(text)),
    ),
  );
}

function createTickStep(name) {
  return createTapStep(
    name,
    'checkbox',
    /^Done: .*, (18:50|18:55)$/,
    `${SESSION_CHECKBOX}[contains(@aria-label, ", 18:5")][@aria-checked="true"]`,
  );
}

const VIEW_STEPS = [
  createTapStep('Open the Calendar', 'radio', 'Calendar', matchLabel('Next month')),
  createButtonStep('Next month', 'Next month', matchLabel('Back to today')),
  createTapStep('Open the Week', 'radio', 'Week', matchLabel('Next week')),
  createButtonStep(null, 'Back to today', matchLabel('Change today')),
  createButtonStep('Next week', 'Next week', matchLabel('Back to today')),
  createButtonStep('Open a day’s menu', /^Change Wed/, matchText('Take the day off')),
  createButtonStep(
    'Day off, to the summary',
    /^Take the day off/,
    matchText('Your plan is updated'),
  ),
  CLOSE_SHEET_STEP,
  createTapStep(
    'Open the List',
    'radio',
    'List',
    matchAll(matchText('Earlier days'), matchText('Tomorrow')),
  ),
];

const PRINT_STEPS = [
  createButtonStep('Open Share or print', 'Share', matchText('Share or print')),
  createTapStep(
    'Choose the whole plan',
    'radio',
    'Whole plan',
    `${matchLabel('Whole plan')}[@aria-checked="true"]`,
  ),
  {
    name: 'Print, to the dialog',
    run: (page) =>
      measureTap(page, getControl(page.getByRole('dialog'), 'button', 'Print'), '//iframe'),
  },
];

export function buildPlanScenario({ plannedData }) {
  return {
    data: plannedData,
    steps: [
      createLaunchStep(SESSION_CHECKBOX),
      createTickStep('Tick a session'),
      createButtonStep('Open the session editor', /, 45 min, /, matchText('Edit session')),
      CLOSE_SHEET_STEP,
      ...listTabSteps('first switch'),
      ...listTabSteps('later switch'),
      ...VIEW_STEPS,
      createButtonStep('Open Regenerate', 'Regenerate', matchText('Regenerate plan?')),
      createButtonStep(
        'Regenerate, to the summary',
        'Regenerate plan',
        matchText('Your plan is updated'),
      ),
      CLOSE_SHEET_STEP,
      ...PRINT_STEPS,
    ],
  };
}

export function buildTopicScenario({ plannedData, topics }) {
  return {
    data: { ...plannedData, topics },
    steps: [
      createButtonStep('Show earlier days', 'Earlier days', matchText('Yesterday')),
      createButtonStep(null, 'Back to today', matchText('Earlier days')),
      createTickStep('Tick a session, with topics'),
      createButtonStep('Open How did it go?', 'How did it go?', matchLabel('Shaky')),
    ],
  };
}

export function buildGenerationScenario({ unplannedData }) {
  return {
    data: unplannedData,
    steps: [
      createButtonStep('Open Availability', /free each week/, matchLabel('Week grid')),
      createBackStep(matchLabel('Save availability')),
      createButtonStep(
        'Generate, to the visible plan',
        'Generate plan',
        matchAll(matchText('Your plan is ready'), SESSION_CHECKBOX),
      ),
    ],
  };
}
