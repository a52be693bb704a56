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

  it('chooses Spanish plural forms', () => {
    const { t } = importFreshI18n();

    const messages = [0, 1, 2].map((count) => t('common.examCount', { lng: 'es', count }));

    expect(messages).toEqual(['0 exámenes', '1 examen', '2 exámenes']);
  });
});

it.each(['<b>R&D</b>', '$t(common.back)', '$& $1', '{{count}}'])(
  'keeps the value %s as text',
  (title) => {
    const { t } = importFreshI18n();

    expect(t('common.examCountdown', { title, count: 9 })).toBe(`${title} in 9 days`);
  },
);
