import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { TextButton } from '../ui/TextButton';

/** Offers reminders until the learner has answered once or has switched them on in Settings. */
export function ReminderOfferCard() {
  const { t } = useTranslation();
  const isAnswered = useAppStore(
    ({ appSettings }) => appSettings.remindersOffered || appSettings.remindersOn,
  );
  const acceptReminderOffer = useAppStore((state) => state.acceptReminderOffer);
  const dismissReminderOffer = useAppStore((state) => state.dismissReminderOffer);
  if (isAnswered) return null;

  return (
    <Card style={styles.card}>
      <ListRow
        title={t('plan.reminderOffer.title')}
        subtitle={t('plan.reminderOffer.message')}
        leading={<IconTile icon={icons.bell} size={40} />}
      />
      <View style={styles.actions}>
        <TextButton
          label={t('plan.reminderOffer.decline')}
          color="textSecondary"
          onPress={dismissReminderOffer}
        />
        <TextButton label={t('plan.reminderOffer.accept')} onPress={acceptReminderOffer} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
