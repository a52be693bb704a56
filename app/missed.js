import { router } from 'expo-router';

import { PlanSummarySheet } from '../components/generation/PlanSummarySheet';
import { MissedSessions } from '../components/sessions/MissedSessions';
import { useSheet } from '../hooks/useSheet';

export default function MissedSessionsScreen() {
  const summarySheet = useSheet();

  return (
    <>
      <MissedSessions onReplan={summarySheet.open} />
      <PlanSummarySheet sheet={summarySheet} onSeePlan={router.back} />
    </>
  );
}
