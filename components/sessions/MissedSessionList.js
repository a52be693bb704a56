import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useTranslation } from '../../hooks/useTranslation';
import { buildAgendaItems, listRecordDates } from '../../services/sessions/agenda';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { playSuccessHaptic } from '../ui/haptics';
import { AgendaList } from './AgendaList';
import { MissedSessionRow } from './MissedSessionRow';

/** Lists `missedSessions`, most recent day first, to be marked singly or together. */
export function MissedSessionList({ missedSessions, notice }) {
  const { t } = useTranslation();
  const markMissedSessions = useAppStore((state) => state.markMissedSessions);

  const dates = listRecordDates(missedSessions).reverse();
  const items = buildAgendaItems({ dates, sessions: missedSessions });

  function markSessions(sessions, status) {
    if (status === 'done') playSuccessHaptic();
    markMissedSessions(
      sessions.map(({ id }) => id),
      status,
    );
  }

  const renderRow = ({ record, isFirst, isLast }) => (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <MissedSessionRow session={record} onMark={markSessions} />
    </CardSegment>
  );

  const header = (
    <View style={styles.header}>
      <AppText color="textSecondary">{t('missed.intro')}</AppText>
      {notice}
      <Columns gap={SPACING.sm}>
        <Button
          variant="secondary"
          label={t('missed.skipAll')}
          onPress={() => markSessions(missedSessions, 'skipped')}
        />
        <Button
          variant="secondary"
          label={t('missed.markAllDone')}
          onPress={() => markSessions(missedSessions, 'done')}
        />
      </Columns>
    </View>
  );

  return <AgendaList items={items} header={header} renderRow={renderRow} />;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
