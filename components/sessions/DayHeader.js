import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { getDayMenuTitle } from '../../services/dayChanges/dayChangeText';
import { describeDayTotals } from '../../services/sessions/sessionText';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { SectionHeader } from '../ui/SectionHeader';

/** A day's name and its `summarizeSessions` totals, with a button for each handler that is given. */
export function DayHeader({ date, summary, onOpenDayMenu, onAddSession, style }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();

  return (
    <View style={[styles.row, style]}>
      <SectionHeader
        title={formatter.formatRelativeDate(date)}
        detail={describeDayTotals(summary, { isPast: date < today, t, formatter })}
        style={styles.text}
      />
      {onOpenDayMenu && (
        <IconButton
          icon={icons.ellipsis}
          variant="plain"
          label={getDayMenuTitle(date, today, { t, formatter })}
          onPress={() => onOpenDayMenu(date)}
          style={!onAddSession && styles.lastButton}
        />
      )}
      {onAddSession && (
        <IconButton
          icon={icons.plus}
          variant="tinted"
          label={t('plan.addSession')}
          onPress={() => onAddSession(date)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  // Aligns the icon with the card's edge, and keeps the row as tall as its text.
  lastButton: { marginRight: -SPACING.sm, marginVertical: -SPACING.sm },
});
