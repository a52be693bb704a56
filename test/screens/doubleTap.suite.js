import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '../../components/ui/Button';
import { Checkbox } from '../../components/ui/Checkbox';
import { Stepper } from '../../components/ui/form/Stepper';
import { createFakeScreenReader } from '../../dev/standIns/createFakeScreenReader';
import { advanceTime, renderScreen } from '../renderApp';

const POINT = { pageX: 100, pageY: 500 };
const NEARBY_POINT = { pageX: 110, pageY: 490 };
const NEXT_ROW_POINT = { pageX: 100, pageY: 548 };

/** Taps two controls, and returns the number of taps that they took. */
async function tapTwice(firstLabel, secondLabel, options = {}) {
  const { delayMs = 220, secondPoint = NEARBY_POINT, ...appOptions } = options;
  const onPress = jest.fn();
  const ControlsScreen = () => (
    <>
      <Button label="Save" onPress={onPress} />
      <Checkbox label="Maths" isChecked={false} onChange={onPress} />
      <Checkbox label="Art" isChecked={false} onChange={onPress} />
      <Stepper label="length" value={30} range={{ min: 0, max: 60 }} step={5} onChange={onPress} />
    </>
  );
  await renderScreen(ControlsScreen, appOptions);

  fireEvent.press(screen.getByLabelText(firstLabel), { nativeEvent: POINT });
  await advanceTime(delayMs);
  fireEvent.press(screen.getByLabelText(secondLabel), { nativeEvent: secondPoint });
  return onPress.mock.calls.length;
}

describe('the second tap is ignored', () => {
  it('on the same button', async () => {
    expect(await tapTwice('Save', 'Save')).toBe(1);
  });

  it('on a checkbox that has moved under the finger', async () => {
    expect(await tapTwice('Maths', 'Art')).toBe(1);
  });

  it('on a stepper that has appeared under the finger', async () => {
    expect(await tapTwice('Save', 'Increase length')).toBe(1);
  });
});

describe('the second tap counts', () => {
  it('on the same stepper', async () => {
    expect(await tapTwice('Increase length', 'Increase length')).toBe(2);
  });

  it('on the next row', async () => {
    expect(await tapTwice('Maths', 'Art', { secondPoint: NEXT_ROW_POINT })).toBe(2);
  });

  it('after half a second', async () => {
    expect(await tapTwice('Save', 'Save', { delayMs: 500 })).toBe(2);
  });

  it('under a screen reader', async () => {
    const screenReader = createFakeScreenReader({ isEnabled: true });

    expect(await tapTwice('Save', 'Save', { screenReader })).toBe(2);
  });
});
