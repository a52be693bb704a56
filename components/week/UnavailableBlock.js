import { createStylesHook } from '../../hooks/createStylesHook';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { describeRange } from '../../services/availability/availabilityText';
import * as icons from '../../theme/icons';
import { Icon } from '../ui/Icon';
import { Block } from './Block';

function UnavailableBlock({ icon, label, onPress }) {
  const styles = useStyles();

  return (
    <Block label={label} onPress={onPress} style={styles.block}>
      <Icon icon={icon} color="textSecondary" size={14} />
    </Block>
  );
}

export function BusyBlock({ date, range, onOpenDayMenu }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const label = t('week.busy', {
    date: formatter.formatDate(date),
    timeRange: describeRange(range, formatter),
  });

  return (
    <UnavailableBlock
      icon={icons.calendarClock}
      label={label}
      onPress={() => onOpenDayMenu(date)}
    />
  );
}

export function DayOffBlock({ date, onOpenDayMenu }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const label = t('week.dayOff', { date: formatDate(date) });

  return <UnavailableBlock icon={icons.coffee} label={label} onPress={() => onOpenDayMenu(date)} />;
}

const useStyles = createStylesHook((colors) => ({
  block: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
}));
