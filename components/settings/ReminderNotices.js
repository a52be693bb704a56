import { useAnnouncement } from '../../hooks/useScreenReader';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { Notice } from '../ui/Notice';

export function PermissionNotice() {
  const { t } = useTranslation();
  const { system } = useServices();
  useAnnouncement(t('reminders.blocked'));

  return (
    <Notice
      tone="warning"
      icon={icons.bellOff}
      message={t('reminders.blocked')}
      actionLabel={t('reminders.openSettings')}
      onPress={system.openAppSettings}
    />
  );
}

export function ExactAlarmNotice() {
  const { t } = useTranslation();
  const { notifier } = useServices();
  useAnnouncement(t('reminders.exactAlarm.title'));

  return (
    <Notice
      tone="warning"
      icon={icons.alarmClock}
      title={t('reminders.exactAlarm.title')}
      message={t('reminders.exactAlarm.message')}
      actionLabel={t('reminders.exactAlarm.action')}
      onPress={notifier.openExactAlarmSettings}
    />
  );
}
