import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import {
  buildAgendaItems,
  listEarlierDates,
  listUpcomingDates,
} from '../../services/sessions/agenda';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { AgendaList } from '../sessions/AgendaList';
import { TextButton } from '../ui/TextButton';
import { AgendaRow } from './AgendaRow';
import { ReminderOfferCard } from './ReminderOfferCard';
import { SeasonFinishedCard } from './SeasonFinishedCard';
import { UpNextCard } from './UpNextCard';

/** Sessions and exams by date: from today onward, or the earlier days, most recent first. */
export function PlanList({ notices, onAddSession, onEditSession, onOpenDayMenu }) {
  const { t } = useTranslation();
  const today = useToday();
  const sessions = useAppStore((state) => state.sessions);
  const exams = useAppStore((state) => state.exams);
  const exceptions = useAppStore((state) => state.availabilityExceptions);
  const [isShowingEarlier, setIsShowingEarlier] = useState(false);

  const records = [...sessions, ...exams];
  const hasEarlierDays = records.some((record) => record.date < today);
  const dates = isShowingEarlier
    ? listEarlierDates(records, today)
    : listUpcomingDates(records, today, exceptions);
  const items = buildAgendaItems({ dates, sessions, exams, exceptions });

  const renderRow = (item) => <AgendaRow item={item} onEditSession={onEditSession} />;

  const header = (
    <View style={styles.header}>
      {notices}
      {!isShowingEarlier && <SeasonFinishedCard />}
      {!isShowingEarlier && <UpNextCard />}
      {!isShowingEarlier && <ReminderOfferCard />}
      <View style={styles.actions}>
        {(hasEarlierDays || isShowingEarlier) && (
          <TextButton
            icon={isShowingEarlier ? icons.arrowLeft : icons.history}
            label={t(isShowingEarlier ? 'plan.backToToday' : 'plan.earlierDays')}
            onPress={() => setIsShowingEarlier(!isShowingEarlier)}
          />
        )}
        <TextButton
          icon={icons.plus}
          label={t('plan.addSession')}
          onPress={() => onAddSession(today)}
          style={styles.addButton}
        />
      </View>
    </View>
  );

  return (
    <AgendaList items={items} header={header} renderRow={renderRow} onOpenDayMenu={onOpenDayMenu} />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  addButton: { marginLeft: 'auto' },
});
