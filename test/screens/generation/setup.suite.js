import { act, screen } from '@testing-library/react-native';

import * as comparisonModule from '../../../services/planner/compareStrategies';
import { MS_PER_MINUTE } from '../../../utils/times';
import { buildPlannableData, buildSubjectsWithExams } from '../../builders/planner';
import { buildExam } from '../../builders/records';
import { advanceTime, renderApp } from '../../renderApp';
import { openTab, pressButton, pressControl, flushUiUpdates } from '../../userActions';

const HIGH_AND_LOW_DATA = buildPlannableData(
  buildSubjectsWithExams({ name: 'Maths', priority: 'high' }, { name: 'Art', priority: 'low' }),
);

describe('the empty state', () => {
  it('disables Generate plan when every exam is past', async () => {
    await renderApp({ data: buildPlannableData({ exams: [buildExam({ date: '2027-04-01' })] }) });

    expect(screen.getByRole('button', { name: 'Generate plan' })).toBeDisabled();
    expect(screen.getByText('All your exams are over. Add a new one first.')).toBeOnTheScreen();
  });

  it.each([
    [/^Add an exam/, '/subjects'],
    [/^Choose study times/, '/availability'],
  ])('opens the screen for %s', async (name, expectedPath) => {
    const { getPathname } = await renderApp();

    await pressButton(name);

    expect(getPathname()).toBe(expectedPath);
  });

  it('returns once every subject is deleted', async () => {
    const { store } = await renderApp({ data: buildPlannableData() });
    await pressButton('Generate plan');
    await pressButton('See my plan');

    act(() => store.getState().deleteSubject('maths'));
    await flushUiUpdates();

    expect(screen.getByText('Add at least one exam first.')).toBeOnTheScreen();
  });
});

describe('the setup state', () => {
  it('sums up the exams and the free time', async () => {
    await renderApp({ data: HIGH_AND_LOW_DATA });

    expect(screen.getByLabelText('2 exams in 2 subjects, First on Tue 27 Apr')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('10 h free each week, From today · up to 3 h a day'),
    ).toBeOnTheScreen();
  });

  it('does not ask for a style when both give the same plan', async () => {
    await renderApp({ data: buildPlannableData() });

    expect(screen.queryByText('Plan style')).not.toBeOnTheScreen();
  });

  it('leads to an exam that has no start time', async () => {
    const { getPathname } = await renderApp({ data: HIGH_AND_LOW_DATA });

    await pressButton(/^2 exams have no start time/);
    await pressButton(/^Art Paper 1/);

    expect(getPathname()).toBe('/subject/art/exam');
  });

  it('selects Balanced and says why when Exam focus neglects an exam', async () => {
    await renderApp({ data: HIGH_AND_LOW_DATA });

    const name = /^Balanced, Suggested.*Art Paper 1 gets .* instead of none$/;
    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('does not store a picked style before a plan is generated', async () => {
    const { readCollection } = await renderApp({ data: HIGH_AND_LOW_DATA });

    await pressControl('radio', /^Exam focus/);

    expect(readCollection('planSettings').strategy).toBeNull();
  });

  it('stores a picked style with the generated plan', async () => {
    const { readCollection } = await renderApp({ data: HIGH_AND_LOW_DATA });
    await pressControl('radio', /^Exam focus/);

    await pressButton('Generate plan');

    expect(readCollection('planSettings').strategy).toBe('examFocus');
  });
});

describe('the previews', () => {
  const spyOnComparison = () => jest.spyOn(comparisonModule, 'compareStrategies');

  afterEach(() => comparisonModule.compareStrategies.mockRestore());

  it('follow the clock', async () => {
    await renderApp({ data: HIGH_AND_LOW_DATA });
    const comparisonSpy = spyOnComparison();

    await advanceTime(MS_PER_MINUTE);

    expect(comparisonSpy).toHaveBeenCalledTimes(1);
  });

  it('are not recomputed by a pick', async () => {
    await renderApp({ data: HIGH_AND_LOW_DATA });
    const comparisonSpy = spyOnComparison();

    await pressControl('radio', /^Exam focus/);

    expect(comparisonSpy).not.toHaveBeenCalled();
  });

  it('are not recomputed while the tab is hidden', async () => {
    await renderApp({ data: HIGH_AND_LOW_DATA });
    await openTab('Settings');
    const comparisonSpy = spyOnComparison();

    await advanceTime(MS_PER_MINUTE);

    expect(comparisonSpy).not.toHaveBeenCalled();
  });
});
