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
import { useTranslation } from '../hooks/useTranslation';
import { isHistoryFull } from '../services/completion/logChanges';
import { selectStudyEntries } from '../store/selectSeasonRecords';
import * as icons from '../theme/icons';

export default function HistoryScreen() {
  const { t } = useTranslation();
  const hasSubjects = useAppStore((state) => state.subjects.length > 0);
  const isFull = useAppStore((state) => isHistoryFull(state.logs));
  const entries = useAppStore(selectStudyEntries);
  const logSheet = useSheet();
  const sessionSheet = useSheet();
  const hasEntries = entries.length > 0;

  function openEntry({ log, session }) {
    if (log) logSheet.open(log);
    else sessionSheet.open({ session });
  }

  return (
    <Screen
      isScrollable={!hasEntries}
      hasFooterBar={hasEntries}
      header={<StackHeader title={t('history.title')} />}
      footer={
        <>
          <HistoryFullNotice />
          <Button
            label={t('history.add')}
            icon={icons.plus}
            disabled={!hasSubjects || isFull}
            onPress={logSheet.open}
          />
        </>
      }
    >
      {hasEntries ? (
        <HistoryList entries={entries} onOpenEntry={openEntry} />
      ) : (
        <EmptyState
          icon={icons.history}
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      )}
      <LogSheet sheet={logSheet} />
      <SessionSheet sheet={sessionSheet} />
    </Screen>
  );
}
