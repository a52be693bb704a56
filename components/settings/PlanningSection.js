import { router } from 'expo-router';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { getWeeklyMinutes } from '../../services/availability/getWeeklyMinutes';
import * as icons from '../../theme/icons';
import { AppText } from '../ui/AppText';
import { CardList } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SettingsSection } from './SettingsSection';

export function PlanningSection() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const weeklyMinutes = useAppStore((state) => getWeeklyMinutes(state.availabilitySlots));
  const summary =
    weeklyMinutes > 0
      ? t('availability.weeklyTotal', { duration: formatDuration(weeklyMinutes) })
      : t('settings.noAvailability');

  return (
    <SettingsSection title={t('settings.planning')}>
      <CardList>
        <ListRow
          title={t('settings.availability')}
          label={`${t('settings.availability')}, ${summary}`}
          leading={<IconTile icon={icons.calendarClock} />}
          status={
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          }
          hasChevron
          onPress={() => router.navigate('/availability')}
        />
      </CardList>
    </SettingsSection>
  );
}
