import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { FormatterContext } from '../hooks/useFormatter';
import { useToday } from '../hooks/useNow';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../hooks/useTranslation';
import { createFormatter } from '../services/formatting/createFormatter';

export function FormatterProvider({ children }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const today = useToday();
  const [locale, setLocale] = useState(system.getLocale);

  // Android does not restart the app when the region or the clock format changes.
  useEffect(
    () =>
      system.subscribeToForeground(() => {
        const nextLocale = system.getLocale();
        setLocale((current) => (shallow(current, nextLocale) ? current : nextLocale));
      }),
    [system],
  );

  const formatter = createFormatter({ t, locale, today });

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
