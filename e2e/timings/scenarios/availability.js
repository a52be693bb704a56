import { createButtonStep, matchLabel, matchText } from '../steps';

export function buildShiftScenario({ plannedData, nightShifts }) {
  return {
    path: '/settings',
    data: { ...plannedData, availabilityExceptions: nightShifts },
    steps: [
      createButtonStep('Open Availability, with shifts', /^Availability/, matchLabel('Week grid')),
      createButtonStep('Show night hours', 'Show night hours', matchText('24:00')),
      createButtonStep('Add a busy time', /^Add a busy time/, matchLabel('Next month')),
    ],
  };
}
