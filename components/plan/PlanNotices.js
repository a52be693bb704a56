import { useSheet } from '../../hooks/useSheet';
import { OutOfDateNotice } from '../generation/OutOfDateNotice';
import { PlanSummarySheet } from '../generation/PlanSummarySheet';
import { PlanWarningNotice } from '../generation/PlanWarningNotice';
import { useWarningMessages } from '../generation/useWarningMessages';
import { ExamDayCard } from './ExamDayCard';
import { MissedNotice } from './MissedNotice';

/** What every view shows first. Missed sessions precede the warnings that they may cause. */
export function PlanNotices({ onRegenerate }) {
  const summarySheet = useSheet();
  const { missedShortfallMessage, warningMessage } = useWarningMessages();

  return (
    <>
      <ExamDayCard />
      <OutOfDateNotice onRegenerate={onRegenerate} />
      <MissedNotice shortfallMessage={missedShortfallMessage} />
      <PlanWarningNotice message={warningMessage} onReview={summarySheet.open} />
      <PlanSummarySheet sheet={summarySheet} />
    </>
  );
}
