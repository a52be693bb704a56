import { OutOfDateNotice } from '../generation/OutOfDateNotice';
import { PlanWarningNotice } from '../generation/PlanWarningNotice';
import { MissedNotice } from './MissedNotice';

export function PlanNotices({ onRegenerate }) {
  return (
    <>
      <OutOfDateNotice onRegenerate={onRegenerate} />
      <PlanWarningNotice />
      <MissedNotice />
    </>
  );
}
