import { expect, test } from '@playwright/test';

import { buildExam, buildSlot, buildSubject } from '../../test/builders/records';
import { WEEKDAYS } from '../../utils/dates';
import { addShifts, closeSummary, generateAndOpenPlan } from '../support/journeySteps';
import { openApp } from '../support/openApp';
import { getControl, tapButton, tapControl } from '../support/userActions';

function getSessionBlocks(page, date) {
  return getControl(page, 'button', new RegExp(`^Maths, ${date}, `));
}

test('a shift worker fits the plan around a week of shifts', async ({ page }) => {
  await openApp(page, {
    data: {
      subjects: [buildSubject()],
      exams: [buildExam({ date: '2027-05-04' })],
      availabilitySlots: WEEKDAYS.flatMap((weekday) => [
        buildSlot({ weekday, startTime: '07:00', endTime: '08:00' }),
        buildSlot({ weekday, startTime: '20:00', endTime: '21:00' }),
      ]),
    },
  });
  await generateAndOpenPlan(page);
  await tapControl(page, 'radio', 'Week');
  await tapButton(page, 'Next week');

  await test.step('blocks three early shifts at once', async () => {
    const otherDayNames = ['Tuesday 20 April', 'Wednesday 21 April'];
    await addShifts(page, {
      firstDate: 'Mon 19 Apr',
      otherDayNames,
      startHour: '06',
      endHour: '14',
    });
    await expect(
      page
        .getByRole('dialog')
        .getByText('Busy on 3 days, 06:00–14:00. Your plan loses 2 h 15 min of study.'),
    ).toBeVisible();
    await closeSummary(page);
    await expect(getSessionBlocks(page, 'Wed 21 Apr')).toHaveAccessibleName(/20:00/);
  });

  await test.step('blocks a night shift, which ends the next morning', async () => {
    await addShifts(page, {
      firstDate: 'Fri 23 Apr',
      otherDayNames: [],
      startHour: '20',
      endHour: '08',
    });
    await closeSummary(page);
    await expect(getSessionBlocks(page, 'Fri 23 Apr')).toHaveAccessibleName(/07:00/);
    await expect(getSessionBlocks(page, 'Sat 24 Apr')).toHaveAccessibleName(/20:00/);
  });

  await test.step('takes a day off and undoes it', async () => {
    await tapButton(page, 'Change Sun 25 Apr');
    await tapButton(page, /^Take the day off/);
    await closeSummary(page, 'Undo');
    await expect(getSessionBlocks(page, 'Sun 25 Apr')).toHaveCount(2);
  });

  await test.step('finds the Week and its shifts after a restart', async () => {
    await page.reload();
    await tapButton(page, 'Next week');
    await expect(getControl(page, 'button', 'Busy on Tue 20 Apr, 06:00–14:00')).toBeVisible();
    await expect(page.getByText(/out of date/)).toBeHidden();
  });

  await test.step('removes a cancelled shift', async () => {
    await tapButton(page, 'Busy on Tue 20 Apr, 06:00–14:00');
    await tapButton(page, /^I’m free 06:00–14:00 after all/);
    await closeSummary(page);
    await expect(getSessionBlocks(page, 'Tue 20 Apr')).toHaveCount(2);
  });
});
