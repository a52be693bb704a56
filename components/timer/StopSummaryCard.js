import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useScreenReader';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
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
        leading={
          <IconTile
            icon={tone === 'neutral' ? icons.timerOff : icons.check}
            tone={tone}
            size={40}
          />
        }
        controls={
          <IconButton
            icon={icons.x}
            variant="plain"
            label={t('common.dismiss')}
            onPress={onDismiss}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // ListRow brings most of the card's padding.
  card: { padding: 2, paddingRight: SPACING.xs },
});
