import { createBackStep, createButtonStep, matchLabel, matchText } from '../steps';

export function buildProgressScenario({ plannedData, topics }) {
  return {
    path: '/timer',
    data: { ...plannedData, topics },
    steps: [
      createButtonStep('Open the season chart', /^Last 7 days/, matchLabel('Previous week')),
      createBackStep(matchLabel('Previous week')),
      createButtonStep('Open History', 'History', matchText('Ticked')),
      createBackStep(matchText('Ticked')),
      createButtonStep('Start the timer', /^Start/, matchLabel('Pause')),
    ],
  };
}
