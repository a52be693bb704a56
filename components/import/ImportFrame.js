import { useTranslation } from 'react-i18next';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/ScreenHeader';

/** The `Screen` of every step of an import. */
export function ImportFrame(screenProps) {
  const { t } = useTranslation();

  return <Screen header={<StackHeader title={t('import.title')} />} {...screenProps} />;
}
