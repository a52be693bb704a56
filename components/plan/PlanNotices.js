import { useSheet } from '../../hooks/useSheet';
import { OutOfDateNotice } from '../generation/OutOfDateNotice';
import { PlanSummarySheet } from '../generation/PlanSummarySheet';
import { PlanWarningNotice } from '../generation/PlanWarningNotice';
import { useWarningSummary } from '../generation/useWarningSummary';
import { ExamDayCard } from './ExamDayCard';
import { MissedNotice } from './MissedNotice';

/** What every view shows first. Missed sessions precede the warnings that they may cause. */
export function PlanNotices({ onRegenerate }) {
  const summarySheet = useSheet();
  const { missedShortfallCount, warningMessage } = useWarningSummary();

  return (
    <>
      <ExamDayCard />
      <OutOfDateNotice onRegenerate={onRegenerate} />
      <MissedNotice shortfallCount={missedShortfallCount} />
      <PlanWarningNotice message={warningMessage} onReview={summarySheet.open} />
      <PlanSummarySheet sheet={summarySheet} />
    </>
  );
}
