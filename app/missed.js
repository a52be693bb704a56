import { router } from 'expo-router';

import { PlanSummarySheet } from '../components/generation/PlanSummarySheet';
import { PlanWarningNotice } from '../components/generation/PlanWarningNotice';
import { useWarningMessages } from '../components/generation/useWarningMessages';
import { MissedSessions } from '../components/sessions/MissedSessions';
import { useSheet } from '../hooks/useSheet';

export default function MissedSessionsScreen() {
  const summarySheet = useSheet();
  const { missedShortfallMessage } = useWarningMessages();

  return (
    <>
      <MissedSessions
        notice={<PlanWarningNotice message={missedShortfallMessage} onReview={summarySheet.open} />}
        onReplan={summarySheet.open}
      />
      <PlanSummarySheet sheet={summarySheet} onSeePlan={router.back} />
    </>
  );
}
