import { memo } from 'react';

import { PlanSetup } from '../../components/generation/PlanSetup';
import { PlanSummarySheet } from '../../components/generation/PlanSummarySheet';
import { RegenerateSheet } from '../../components/generation/RegenerateSheet';
import { PlanView } from '../../components/plan/PlanView';
import { useAppStore } from '../../hooks/useAppStore';
import { useSheet } from '../../hooks/useSheet';
import { hasPlan } from '../../services/planner/planStatus';

// Opening or closing a sheet re-renders this screen, and must not re-render the plan beneath.
const MemoizedPlanView = memo(PlanView);

export default function PlanScreen() {
  const isPlanned = useAppStore(hasPlan);
  const replacePlan = useAppStore((state) => state.replacePlan);
  const regenerateSheet = useSheet();
  const summarySheet = useSheet();

  function generateAndSummarize(options) {
    summarySheet.open({ plan: replacePlan(options), isRegeneration: isPlanned });
  }

  return (
    <>
      {isPlanned ? (
        <MemoizedPlanView onRegenerate={regenerateSheet.open} />
      ) : (
        <PlanSetup onGenerate={generateAndSummarize} />
      )}
      {regenerateSheet.isMounted && (
        <RegenerateSheet sheet={regenerateSheet} onGenerate={generateAndSummarize} />
      )}
      {summarySheet.isMounted && (
        <PlanSummarySheet sheet={summarySheet} onChangeStrategy={regenerateSheet.open} />
      )}
    </>
  );
}
