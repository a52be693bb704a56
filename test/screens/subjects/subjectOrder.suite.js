import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { buildOrderedSubjects, listNames } from '../../builders/subjects';
import { advanceTime, renderApp } from '../../renderApp';
import { pressButton, pressControl, flushUiUpdates } from '../../userActions';

const DROP_ANIMATION_MS = 1000;

function renderThreeSubjects() {
  const subjects = buildOrderedSubjects([{ name: 'Maths', priority: 'high' }, 'Art', 'French']);
  return renderApp({ path: '/subjects', data: { subjects } });
}

function getHandle(subjectName) {
  return screen.getByRole('button', { name: `Reorder ${subjectName}` });
}

/** Sends `eventNames` from the list, for a drop of Maths on the last index. */
async function dropMathsLast(eventNames) {
  for (const eventName of eventNames) {
    fireEvent(getHandle('Maths'), eventName, { from: 0, to: 2 });
    await flushUiUpdates();
  }
  await advanceTime(DROP_ANIMATION_MS);
}

describe('a drop', () => {
  it('sets the order', async () => {
    const { readCollection } = await renderThreeSubjects();

    await dropMathsLast(['dragEnd', 'reorder']);

    expect(listNames(readCollection('subjects'))).toEqual(['Art', 'French', 'Maths']);
  });

  it('plays one haptic', async () => {
    await renderThreeSubjects();

    await dropMathsLast(['dragEnd', 'reorder']);

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('is stored even when the list sends no reorder event', async () => {
    const { readCollection } = await renderThreeSubjects();

    await dropMathsLast(['dragEnd']);

    expect(listNames(readCollection('subjects'))).toEqual(['Art', 'French', 'Maths']);
  });
});

describe('a tap on the handle', () => {
  it.each([
    ['Move up', ['Art', 'Maths', 'French']],
    ['Move down', ['Maths', 'French', 'Art']],
  ])('offers %s', async (buttonName, expected) => {
    const { readCollection } = await renderThreeSubjects();

    await pressButton('Reorder Art');
    await pressButton(buttonName);

    expect(listNames(readCollection('subjects'))).toEqual(expected);
  });

  it.each([
    ['Move up', 'Maths'],
    ['Move down', 'French'],
  ])('disables %s for %s', async (buttonName, subjectName) => {
    await renderThreeSubjects();

    await pressButton(`Reorder ${subjectName}`);

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });
});

describe('the accessibility actions', () => {
  async function performAction(subjectName, actionName) {
    fireEvent(getHandle(subjectName), 'accessibilityAction', { nativeEvent: { actionName } });
    await flushUiUpdates();
  }

  it.each([
    ['Maths', ['Move down']],
    ['Art', ['Move up', 'Move down']],
    ['French', ['Move up']],
  ])('of %s are %j', async (subjectName, expected) => {
    await renderThreeSubjects();

    const { accessibilityActions } = getHandle(subjectName).props;

    expect(accessibilityActions.map(({ label }) => label)).toEqual(expected);
  });

  it('move the subject', async () => {
    const { readCollection } = await renderThreeSubjects();

    await performAction('French', 'moveUp');

    expect(listNames(readCollection('subjects'))).toEqual(['Maths', 'French', 'Art']);
  });

  it('announce the new position', async () => {
    const { services } = await renderThreeSubjects();

    await performAction('Maths', 'moveDown');

    expect(services.screenReader.announcements).toContain('Maths moved to position 2 of 3');
  });
});

describe('a priority changed from the row', () => {
  async function setFrenchToHigh() {
    await pressButton('Priority for French, Medium');
    await pressControl('radio', /^High/);
  }

  it('moves the subject after the last of that priority', async () => {
    const { readCollection } = await renderThreeSubjects();

    await setFrenchToHigh();

    expect(readCollection('subjects')[1]).toMatchObject({ name: 'French', priority: 'high' });
  });

  it('reports the new position', async () => {
    await renderThreeSubjects();

    await setFrenchToHigh();

    expect(screen.getByText('French is now High priority, position 2 of 3')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const { readCollection } = await renderThreeSubjects();
    await setFrenchToHigh();

    await pressButton('Undo');

    expect(readCollection('subjects')[2]).toMatchObject({ name: 'French', priority: 'medium' });
  });
});
