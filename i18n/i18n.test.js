afterEach(() => jest.restoreAllMocks());

function importFreshI18n() {
  jest.resetModules();
  return require('./i18n').i18n;
}

it('chooses plural forms without Intl.PluralRules, as on Hermes', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const { t } = importFreshI18n();

  const messages = [0, 1, 9].map((count) => t('common.examCountdown', { title: 'Art', count }));

  expect(messages).toEqual(['Art today', 'Art tomorrow', 'Art in 9 days']);
});

it.each(['<b>R&D</b>', '$t(common.back)', '$& $1', '{{count}}'])(
  'keeps the value %s as text',
  (title) => {
    const { t } = importFreshI18n();

    expect(t('common.examCountdown', { title, count: 9 })).toBe(`${title} in 9 days`);
  },
);
