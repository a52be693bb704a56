import { createBackStep, createButtonStep, createTapStep, matchLabel, matchText } from '../steps';

export function buildSubjectScenario({ plannedData, topics }) {
  return {
    path: '/subjects',
    data: { ...plannedData, topics },
    steps: [
      createButtonStep('Open All exams', /^Next exam/, matchText('Modern Physics Paper 1')),
      createBackStep(matchLabel('Back')),
      createButtonStep('Open the subject page', /^Applied Physics, \d/, matchText('Topic 1')),
      createButtonStep('Open a rating', /^Confidence in Topic 1,/, matchText('How confident')),
      createTapStep('Rate a topic', 'radio', 'Shaky', matchLabel('Confidence in Topic 1, Shaky')),
      createButtonStep('Open the subject editor', 'Edit subject', matchText('Target in hours')),
    ],
  };
}
