import { OutOfDateNotice } from '../generation/OutOfDateNotice';
import { PlanWarningNotice } from '../generation/PlanWarningNotice';
import { ExamDayCard } from './ExamDayCard';
import { MissedNotice } from './MissedNotice';

/** What every view shows first. Missed sessions precede the warnings that they may cause. */
export function PlanNotices({ onRegenerate }) {
  return (
    <>
      <ExamDayCard />
      <OutOfDateNotice onRegenerate={onRegenerate} />
      <MissedNotice />
      <PlanWarningNotice />
    </>
  );
}
