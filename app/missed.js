import { router } from 'expo-router';

import { PlanSummarySheet } from '../components/generation/PlanSummarySheet';
import { PlanWarningNotice } from '../components/generation/PlanWarningNotice';
import { useWarningSummary } from '../components/generation/useWarningSummary';
import { MissedSessions } from '../components/sessions/MissedSessions';
import { useSheet } from '../hooks/useSheet';

export default function MissedSessionsScreen() {
  const summarySheet = useSheet();
  const { missedShortfallMessage } = useWarningSummary();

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
