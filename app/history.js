import Plus from 'lucide-react-native/icons/plus';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useTranslation } from 'react-i18next';

import { SessionSheet } from '../components/sessions/SessionSheet';
import { HistoryFullNotice } from '../components/timer/history/HistoryFullNotice';
import { HistoryList } from '../components/timer/history/HistoryList';
import { LogSheet } from '../components/timer/history/LogSheet';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/ScreenHeader';
import { useAppStore } from '../hooks/useAppStore';
import { useSheet } from '../hooks/useSheet';
import { isHistoryFull } from '../services/completion/logChanges';
import { listHistoryRows } from '../services/history/listHistoryRows';

export default function HistoryScreen() {
  const { t } = useTranslation();
  const hasSubjects = useAppStore((state) => state.subjects.length > 0);
  const sessions = useAppStore((state) => state.sessions);
  const logs = useAppStore((state) => state.logs);
  const logSheet = useSheet();
  const sessionSheet = useSheet();
  const rows = listHistoryRows({ sessions, logs });
  const hasRows = rows.length > 0;

  function openEntry({ log, session }) {
    if (log) logSheet.open(log);
    else sessionSheet.open({ session });
  }

  return (
    <Screen
      isScrollable={!hasRows}
      hasFooterBar={hasRows}
      header={<StackHeader title={t('history.title')} />}
      footer={
        <>
          <HistoryFullNotice />
          <Button
            label={t('history.add')}
            icon={Plus}
            disabled={!hasSubjects || isHistoryFull(logs)}
            onPress={logSheet.open}
          />
        </>
      }
    >
      {hasRows ? (
        <HistoryList rows={rows} onOpenEntry={openEntry} />
      ) : (
        <EmptyState
          icon={RotateCcwClock}
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      )}
      <LogSheet sheet={logSheet} />
      <SessionSheet sheet={sessionSheet} />
    </Screen>
  );
}
