import { act, screen } from '@testing-library/react-native';

import { MAX_EXAM_COUNT } from '../../../services/limits';
import { buildExam, buildSubject } from '../../builders/records';
import { renderApp } from '../../renderApp';
import { pressButton } from '../../userActions';

const SUMMER_EXAM = buildExam();
const DATA = {
  subjects: [buildSubject()],
  exams: [buildExam({ date: '2027-01-20' }), SUMMER_EXAM],
  planSettings: { seasonStart: '2027-01-21' },
};

it('offers to delete earlier seasons at a limit, and deletes them after a backup', async () => {
  const { store, services, readCollection } = await renderApp({ path: '/settings', data: DATA });
  const exams = Array.from({ length: MAX_EXAM_COUNT + 1 }, () => buildExam());
  act(() => store.getState().commitChanges({ exams }));

  await pressButton(/Make room$/);
  await pressButton('Share a backup');
  await pressButton('Delete earlier seasons');
  await pressButton('Delete them');

  expect(JSON.parse(services.files.sharedFiles[0].text).data.exams).toEqual(DATA.exams);
  expect(readCollection('exams')).toEqual([SUMMER_EXAM]);
});

it('does not allow the deletion when the backup has failed', async () => {
  const { services } = await renderApp({ path: '/seasons', data: DATA });
  jest.spyOn(services.files, 'shareText').mockRejectedValue(new Error('Share failed'));

  await pressButton('Share a backup');

  expect(screen.getByRole('button', { name: 'Delete earlier seasons' })).toBeDisabled();
});
