import { getSampleExamId } from './sampleExams';

// Subject name, paper number (null for all papers), title, confidence.
const SAMPLE_TOPIC_ROWS = [
  ['Biology', 1, 'Cell structure', 'high'],
  ['Biology', 1, 'Enzymes', 'low'],
  ['Biology', 1, 'The heart and blood', 'medium'],
  ['Biology', 1, 'Infection', 'high'],
  ['Biology', 1, 'Photosynthesis', 'low'],
  ['Biology', 1, 'Respiration', 'medium'],
  ['Biology', 2, 'Hormones', null],
  ['Biology', 2, 'Inheritance', null],
  ['Biology', 2, 'Ecosystems', null],
  ['Maths', null, 'Fractions and ratio', 'high'],
  ['Maths', null, 'Quadratics', 'medium'],
  ['Maths', null, 'Trigonometry', 'low'],
  ['Maths', null, 'Vectors', 'medium'],
  ['Maths', null, 'Probability', 'high'],
  ['Chemistry', 1, 'Atomic structure', 'high'],
  ['Chemistry', 1, 'Bonding', 'medium'],
  ['Chemistry', 1, 'Moles', 'low'],
  ['Chemistry', 2, 'Rates of reaction', null],
  ['Chemistry', 2, 'Hydrocarbons', null],
  ['English', null, 'Macbeth', 'medium'],
  ['English', null, 'Unseen poetry', 'low'],
  ['English', null, 'A Christmas Carol', 'high'],
  ['History', null, 'The Cold War', 'medium'],
  ['History', null, 'Weimar Germany', 'high'],
];

export function listSampleTopics() {
  return SAMPLE_TOPIC_ROWS.map(([subjectName, paperNumber, title, confidence], sortIndex) => ({
    id: `topic-${sortIndex}`,
    subjectId: subjectName.toLowerCase(),
    examId: paperNumber === null ? null : getSampleExamId(subjectName, paperNumber),
    title,
    confidence,
    isInProgress: false,
    sortIndex,
  }));
}
