import Check from 'lucide-react-native/icons/check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useScreenReader';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** Says what the latest stop saved. `summary` comes from `describeStopResult`. */
export function StopSummaryCard({ summary: { title, message, tone }, onDismiss }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  useAnnouncement(`${title}. ${message}`);

  return (
    <Card style={[styles.card, { borderColor: tones[tone].foreground }]}>
      <ListRow
        title={title}
        subtitle={message}
        leading={<IconTile icon={tone === 'neutral' ? TimerOff : Check} tone={tone} size={40} />}
        controls={
          <IconButton icon={X} variant="plain" label={t('common.dismiss')} onPress={onDismiss} />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // ListRow brings most of the card's padding.
  card: { padding: 2, paddingRight: SPACING.xs },
});
