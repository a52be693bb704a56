function importFreshI18n() {
  jest.resetModules();
  return require('./i18n').i18n;
}

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;

  beforeEach(() => {
    delete Intl.PluralRules;
  });

  afterEach(() => {
    Intl.PluralRules = PluralRules;
  });

  it('chooses English plural forms', () => {
    const { t } = importFreshI18n();

    const messages = [0, 1, 9].map((count) => t('common.examCountdown', { title: 'Art', count }));

    expect(messages).toEqual(['Art today', 'Art tomorrow', 'Art in 9 days']);
  });

  it.each([
    ['es', ['other', 'one', 'other']],
    ['fr', ['one', 'one', 'other']],
  ])('chooses the plural forms of %s for 0, 1 and 2', (lng, expectedForms) => {
    const i18n = importFreshI18n();
    i18n.addResources(lng, 'test', { form_one: 'one', form_other: 'other' });

    expect([0, 1, 2].map((count) => i18n.t('test:form', { lng, count }))).toEqual(expectedForms);
  });
});

it.each(['<b>R&D</b>', '$t(common.back)', '$& $1', '{{count}}'])(
  'keeps the value %s as text',
  (title) => {
    const { t } = importFreshI18n();

    expect(t('common.examCountdown', { title, count: 9 })).toBe(`${title} in 9 days`);
  },
);
