import { act, screen } from '@testing-library/react-native';

import { MAX_EXAM_COUNT } from '../../../services/limits';
import { buildExam, buildSubject } from '../../builders/records';
import { buildExams } from '../../builders/subjects';
import { renderApp } from '../../renderApp';
import { pressButton } from '../../userActions';

const SUMMER_EXAM = buildExam();
const DATA = {
  subjects: [buildSubject()],
  exams: [buildExam({ date: '2027-01-20' }), SUMMER_EXAM],
  planSettings: { seasonStart: '2027-01-21' },
};

it('opens from the message of a limit', async () => {
  const { store, getPathname } = await renderApp({ path: '/settings', data: DATA });
  act(() => store.getState().commitChanges({ exams: buildExams(MAX_EXAM_COUNT + 1) }));

  await pressButton(/Make room$/);

  expect(getPathname()).toBe('/seasons');
});

it('includes earlier seasons in the backup', async () => {
  const { services } = await renderApp({ path: '/seasons', data: DATA });

  await pressButton('Share a backup');

  expect(JSON.parse(services.files.sharedFiles[0].text).data.exams).toEqual(DATA.exams);
});

it('deletes earlier seasons after a backup', async () => {
  const { readCollection } = await renderApp({ path: '/seasons', data: DATA });
  await pressButton('Share a backup');

  await pressButton('Delete earlier seasons');
  await pressButton('Delete them');

  expect(readCollection('exams')).toEqual([SUMMER_EXAM]);
});

it('does not allow the deletion when the backup has failed', async () => {
  const { services } = await renderApp({ path: '/seasons', data: DATA });
  jest.spyOn(services.files, 'shareText').mockRejectedValue(new Error('Share failed'));

  await pressButton('Share a backup');

  expect(screen.getByRole('button', { name: 'Delete earlier seasons' })).toBeDisabled();
});
