import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { REMINDER_LEAD_MINUTES } from '../../services/reminders/listReminders';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { RadioMark } from '../ui/SelectionMarks';
import { Touchable } from '../ui/Touchable';

function ModeOption({ reminderMode, text, label = text }) {
  const styles = useStyles();
  const isSelected = useAppStore((state) => state.appSettings.reminderMode === reminderMode);
  const updateAppSettings = useAppStore((state) => state.updateAppSettings);

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => updateAppSettings({ reminderMode })}
      style={styles.option}
    >
      <RadioMark isChecked={isSelected} />
      <AppText style={styles.optionText}>{text}</AppText>
    </Touchable>
  );
}

/** The two reminder modes. Picking a time also selects the daily mode, which uses it. */
export function ReminderModes() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const { TimePicker } = useServices();
  const reminderTime = useAppStore((state) => state.appSettings.reminderTime);
  const updateAppSettings = useAppStore((state) => state.updateAppSettings);
  const timeSheet = useSheet();
  const timeText = formatTime(reminderTime);

  return (
    <View role="radiogroup" aria-label={t('reminders.title')}>
      <View style={[styles.row, styles.dividedRow]}>
        <ModeOption
          reminderMode="daily"
          text={t('reminders.dailyMode')}
          label={`${t('reminders.dailyMode')} ${timeText}`}
        />
        <Touchable
          label={`${t('reminders.time')}, ${timeText}`}
          onPress={timeSheet.open}
          style={styles.timeButton}
        >
          <Badge label={timeText} tone="accent" style={styles.timeBadge} />
        </Touchable>
      </View>
      <View style={styles.row}>
        <ModeOption
          reminderMode="beforeSession"
          text={t('reminders.beforeSessionMode', { minutes: REMINDER_LEAD_MINUTES })}
        />
      </View>
      <TimePicker
        sheet={timeSheet}
        title={t('reminders.time')}
        value={reminderTime}
        onSelect={(time) => updateAppSettings({ reminderMode: 'daily', reminderTime: time })}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  dividedRow: { borderBottomWidth: 1, borderColor: colors.border },
  // The mark is centred beneath the icon tile of the row above.
  option: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.card + SPACING.xs,
    paddingRight: SPACING.xs,
  },
  optionText: { flex: 1 },
  timeButton: { justifyContent: 'center', paddingHorizontal: SPACING.card },
  timeBadge: { paddingHorizontal: 10, paddingVertical: 6 },
}));
