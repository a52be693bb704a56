import { DataSection } from '../../components/settings/DataSection';
import { PlanningSection } from '../../components/settings/PlanningSection';
import { ReminderSection } from '../../components/settings/ReminderSection';
import { ThemeSection } from '../../components/settings/ThemeSection';
import { AppText } from '../../components/ui/AppText';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { useTranslation } from '../../hooks/useTranslation';

export default function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen isTab header={<TabHeader title={t('tabs.settings')} />}>
      <ReminderSection />
      <PlanningSection />
      <ThemeSection />
      <DataSection />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('settings.disclaimer')}
      </AppText>
    </Screen>
  );
}
