import { OutOfDateNotice } from '../generation/OutOfDateNotice';
import { MissedNotice } from './MissedNotice';

export function PlanNotices({ onRegenerate }) {
  return (
    <>
      <OutOfDateNotice onRegenerate={onRegenerate} />
      <MissedNotice />
    </>
  );
}
