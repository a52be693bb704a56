import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';

export default function TimerScreen() {
  const { t } = useTranslation();

  return <Screen isTab header={<TabHeader title={t('tabs.timer')} />} />;
}
