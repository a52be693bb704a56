import { memo } from 'react';

import { OutOfDateNotice } from '../generation/OutOfDateNotice';
import { MissedNotice } from './MissedNotice';

export const PlanNotices = memo(function PlanNotices({ onRegenerate }) {
  return (
    <>
      <OutOfDateNotice onRegenerate={onRegenerate} />
      <MissedNotice />
    </>
  );
});
