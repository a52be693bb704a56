import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { MAX_SESSION_COUNT } from '../../../services/limits';
import { buildSession, buildTopic } from '../../builders/records';
import {
  enterText,
  pickTime,
  pressButton,
  pressControl,
  requestSheetClose,
} from '../../userActions';
import { renderPlan } from './renderPlan';

const SESSION = buildSession({ startTime: '17:00', minutes: 45 });

async function renderEditor(collections) {
  const app = await renderPlan({ sessions: [SESSION], ...collections });
  await pressButton(/^Maths, Tue 13 Apr, 17:00/);
  return app;
}

it('changes the subject', async () => {
  const { readCollection } = await renderEditor();

  await pressButton('Subject, Maths');
  await pressControl('radio', 'Biology');
  await pressButton('Save session');

  expect(readCollection('sessions')).toEqual([{ ...SESSION, subjectId: 'biology', locked: true }]);
});

it('marks a session skipped without locking it', async () => {
  const { readCollection } = await renderEditor();

  await pressControl('radio', 'Skipped');
  await pressButton('Save session');

  expect(readCollection('sessions')).toEqual([{ ...SESSION, status: 'skipped' }]);
});

it('unlocks a session', async () => {
  const { readCollection } = await renderEditor({ sessions: [{ ...SESSION, locked: true }] });

  await pressButton(/Unlock$/);
  await pressButton('Save session');

  expect(readCollection('sessions')).toEqual([SESSION]);
});

it('says that an unlocked future session may move', async () => {
  await renderEditor();

  expect(screen.getByText(/may move/)).toBeOnTheScreen();
});

it('does not say that a missed session may move', async () => {
  await renderPlan({ sessions: [buildSession({ startTime: '09:00' })] });

  await pressButton(/^Maths, Tue 13 Apr, 09:00/);

  expect(screen.queryByText(/may move/)).not.toBeOnTheScreen();
});

it('saves a session of six hours', async () => {
  const { readCollection } = await renderEditor();

  await pressControl('radio', /6 h/);
  await pressButton('Save anyway');

  expect(readCollection('sessions')[0].minutes).toBe(360);
});

it('saves a note', async () => {
  const { readCollection } = await renderEditor();

  await enterText('Note (optional)', 'June 2024 paper ');
  await pressButton('Save session');

  expect(readCollection('sessions')).toMatchObject([{ note: 'June 2024 paper' }]);
});

it('saves picked topics', async () => {
  const topics = [buildTopic(), buildTopic({ title: 'Vectors', sortIndex: 1 })];
  const { readCollection } = await renderEditor({ topics });

  await pressButton(/^Topics, /);
  await pressControl('checkbox', /^Vectors/);
  await pressButton('Done');
  await pressButton('Save session');

  expect(readCollection('sessions')).toMatchObject([{ topicIds: [topics[1].id] }]);
});

it('keeps picked topics when the same subject is chosen again', async () => {
  await renderEditor({ topics: [buildTopic(), buildTopic({ title: 'Vectors', sortIndex: 1 })] });
  await pressButton(/^Topics, /);
  await pressControl('checkbox', /^Vectors/);
  await pressButton('Done');

  await pressButton('Subject, Maths');
  await pressControl('radio', 'Maths');

  expect(screen.getByRole('button', { name: 'Topics, Vectors' })).toBeOnTheScreen();
});

it('refuses a session that runs past midnight', async () => {
  await renderEditor();

  await pickTime('Start time', '23:30');

  expect(screen.getByText(/^A session can’t run past midnight/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save session' })).toBeDisabled();
});

it('asks before Android Back discards a change', async () => {
  await renderEditor();
  await pressButton('Increase Length');

  await requestSheetClose();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('stores nothing when a change is discarded', async () => {
  const { readCollection } = await renderEditor();
  await pressButton('Increase Length');

  await pressButton('Close');
  await pressButton('Discard changes');

  expect(screen.queryByText('Edit session')).not.toBeOnTheScreen();
  expect(readCollection('sessions')).toEqual([SESSION]);
});

describe('a conflict', () => {
  const biologySession = buildSession({ subjectId: 'biology', startTime: '17:45' });

  it('is named before saving', async () => {
    await renderEditor({ sessions: [SESSION, biologySession] });

    await pressButton('Increase Length');

    expect(screen.getByText('Overlaps Biology, 17:45–18:30')).toBeOnTheScreen();
  });

  it('can be saved anyway', async () => {
    const { readCollection } = await renderEditor({ sessions: [SESSION, biologySession] });
    await pressButton('Increase Length');

    await pressButton('Save anyway');

    expect(readCollection('sessions')[0].minutes).toBe(50);
  });
});

describe('deleting', () => {
  it('removes the session', async () => {
    const { readCollection } = await renderEditor();

    await pressButton('Delete session');

    expect(readCollection('sessions')).toEqual([]);
  });

  it('can be undone', async () => {
    const { readCollection } = await renderEditor();
    await pressButton('Delete session');

    await pressButton('Undo');

    expect(readCollection('sessions')).toEqual([SESSION]);
  });
});

describe('adding', () => {
  it('creates a locked session on the chosen day', async () => {
    const { readCollection } = await renderPlan(
      { sessions: [SESSION] },
      { path: '/?date=2027-04-17' },
    );

    await pressButton('Add session');
    await pressButton('Save session');

    expect(readCollection('sessions')[1]).toMatchObject({ date: '2027-04-17', locked: true });
  });

  it('is refused at the session limit', async () => {
    const sessions = Array.from({ length: MAX_SESSION_COUNT }, () =>
      buildSession({ date: '2027-01-04', status: 'done' }),
    );
    await renderPlan({ sessions });

    await pressButton('Add session');

    expect(screen.getByText(/^Runup holds up to 8,000 sessions/)).toBeOnTheScreen();
  });
});

it('scrolls to the note when the keyboard shrinks the sheet', async () => {
  await renderEditor();
  KeyboardController.isVisible.mockReturnValueOnce(true);

  fireEvent(screen.getByLabelText('Note (optional)'), 'layout');

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledWith({ animated: false });
});
