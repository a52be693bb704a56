import { useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { CardList } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { SwitchRow } from '../ui/SwitchRow';
import { ReminderModes } from './ReminderModes';
import { ExactAlarmNotice, PermissionNotice } from './ReminderNotices';
import { SettingsSection } from './SettingsSection';

export function ReminderSection() {
  const { t } = useTranslation();
  const remindersOn = useAppStore((state) => state.appSettings.remindersOn);
  const reminderMode = useAppStore((state) => state.appSettings.reminderMode);
  const reminderFailure = useAppStore((state) => state.reminderFailure);
  const canScheduleExactly = useAppStore((state) => state.canScheduleExactly);
  const enableReminders = useAppStore((state) => state.enableReminders);
  const updateAppSettings = useAppStore((state) => state.updateAppSettings);
  const [isRequestingPermission, setIsRequestingPermission] = useState(false);

  async function toggleReminders(isChecked) {
    if (!isChecked) {
      updateAppSettings({ remindersOn: false });
      return;
    }
    setIsRequestingPermission(true);
    await enableReminders();
    setIsRequestingPermission(false);
  }

  return (
    <SettingsSection title={t('reminders.title')}>
      <CardList>
        <SwitchRow
          title={t('reminders.name')}
          leading={<IconTile icon={icons.bell} />}
          isChecked={remindersOn || isRequestingPermission}
          onChange={toggleReminders}
        />
        {remindersOn && <ReminderModes />}
      </CardList>
      {reminderFailure && <PermissionNotice />}
      {remindersOn && reminderMode === 'beforeSession' && !canScheduleExactly && (
        <ExactAlarmNotice />
      )}
    </SettingsSection>
  );
}
