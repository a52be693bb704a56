import { expect, test } from '@playwright/test';

import { AMERICAN_LOCALE, BRITISH_LOCALE } from '../../dev/standIns/createFakeSystem';
import { PAGE_MARGIN } from '../../services/export/list/dimensions';
import { MAX_SUBJECT_COUNT, MAX_SUBJECT_TOPIC_COUNT } from '../../services/limits';
import { THIS_WEEK, buildDenseSelection } from '../../test/builders/export';
import { buildPrintDocument } from '../../test/printDocuments';

const LOCALES_BY_PAPER = {
  A4: BRITISH_LOCALE,
  Letter: AMERICAN_LOCALE,
  'Letter, in Spanish': { ...AMERICAN_LOCALE, languageTag: 'es-US' },
};

const ONE_PAGE_PLANS = {
  'a week with six sessions a day': { range: THIS_WEEK, sessionsPerDay: 6, examsPerDay: 1 },
  'a week with topics': { range: THIS_WEEK, sessionsPerDay: 3, topicsPerSubject: 30 },
  'a six-week month with six sessions a day': { sessionsPerDay: 6, examsPerDay: 1 },
  'a six-week month at the limits': {
    sessionsPerDay: 40,
    examsPerDay: 16,
    subjectCount: MAX_SUBJECT_COUNT,
  },
};

const PAGINATED_PLANS = {
  'a list of short days': { format: 'list', sessionsPerDay: 2, examsPerDay: 1 },
  'a list of days longer than a page': { format: 'list', range: THIS_WEEK, sessionsPerDay: 40 },
  'a list of sessions with pages of topics': {
    format: 'list',
    range: THIS_WEEK,
    sessionsPerDay: 1,
    examsPerDay: 1,
    subjectCount: 2,
    topicsPerSubject: MAX_SUBJECT_TOPIC_COUNT,
  },
  'a long table of exams': { format: 'exams', sessionsPerDay: 0, examsPerDay: 3 },
};

async function loadDocument(page, { format, locale, ...planOptions }) {
  const { html } = buildPrintDocument(buildDenseSelection(planOptions), { format, locale });
  await page.setContent(html);
}

async function countPdfPages(page) {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

function countOverflowingEntries(page) {
  return page.locator('.entry').evaluateAll((entries) => {
    const getBottom = (element) => element.getBoundingClientRect().bottom;
    return entries.filter((entry) => getBottom(entry) > getBottom(entry.closest('.week'))).length;
  });
}

for (const [paperName, locale] of Object.entries(LOCALES_BY_PAPER)) {
  test.describe(`on ${paperName}`, () => {
    for (const [planName, planOptions] of Object.entries(ONE_PAGE_PLANS)) {
      test(`the calendar of ${planName} fits one page`, async ({ page }) => {
        await loadDocument(page, { format: 'calendar', locale, ...planOptions });

        expect(await countOverflowingEntries(page)).toBe(0);
        expect(await countPdfPages(page)).toBe(1);
      });
    }

    test('a calendar takes a page for each month', async ({ page }) => {
      const range = { startDate: '2027-03-23', endDate: '2027-06-03' };
      await loadDocument(page, { format: 'calendar', locale, range, sessionsPerDay: 3 });

      expect(await countPdfPages(page)).toBe(4);
    });

    for (const [planName, options] of Object.entries(PAGINATED_PLANS)) {
      test(`every page of ${planName} has a heading`, async ({ page }) => {
        await loadDocument(page, { locale, ...options });

        expect(await countPdfPages(page)).toBe(await page.locator('header').count());
      });

      test(`${planName} keeps its pages in a printable area half an inch shorter`, async ({
        page,
      }) => {
        await loadDocument(page, { locale, ...options });
        await page.addStyleTag({ content: `@page { margin-bottom: ${PAGE_MARGIN + 36}pt }` });

        expect(await countPdfPages(page)).toBe(await page.locator('header').count());
      });
    }
  });
}
