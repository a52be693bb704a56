import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanSummarySheet } from '../components/generation/PlanSummarySheet';
import { MissedSessionList } from '../components/sessions/MissedSessionList';
import { ReplanAction } from '../components/sessions/ReplanAction';
import { useMissedSessions } from '../components/sessions/useMissedSessions';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/ScreenHeader';
import { usePlanInput } from '../hooks/usePlanInput';
import { useSheet } from '../hooks/useSheet';
import { findBlockerCode } from '../services/planner/planStatus';

function MissedSessions({ onReplan }) {
  const { t } = useTranslation();
  const missedSessions = useMissedSessions();
  const input = usePlanInput();
  const [listedIds] = useState(() => new Set(missedSessions.map(({ id }) => id)));
  const canReplan = findBlockerCode(input) === null;
  const replanAction = <ReplanAction missedSessions={missedSessions} onReplan={onReplan} />;
  const header = <StackHeader title={t('missed.title')} />;

  if (missedSessions.length === 0) {
    const isReplanOffered =
      canReplan &&
      input.sessions.some(({ id, status }) => status === 'skipped' && listedIds.has(id));
    return (
      <Screen
        header={header}
        footer={
          <>
            {isReplanOffered && replanAction}
            <Button
              variant={isReplanOffered ? 'secondary' : 'primary'}
              label={t('missed.emptyAction')}
              onPress={router.back}
            />
          </>
        }
      >
        <EmptyState
          icon={CheckCheck}
          tone="success"
          title={t('missed.emptyTitle')}
          message={t('missed.emptyMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      hasFooterBar={canReplan}
      footer={canReplan && replanAction}
    >
      <MissedSessionList missedSessions={missedSessions} />
    </Screen>
  );
}

export default function MissedSessionsScreen() {
  const summarySheet = useSheet();

  return (
    <>
      <MissedSessions onReplan={summarySheet.open} />
      <PlanSummarySheet sheet={summarySheet} onSeePlan={router.back} />
    </>
  );
}
