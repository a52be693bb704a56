import { DayMenu } from '../../components/dayMenu/DayMenu';
import { PlanSetup } from '../../components/generation/PlanSetup';
import { PlanSummarySheet } from '../../components/generation/PlanSummarySheet';
import { RegenerateSheet } from '../../components/generation/RegenerateSheet';
import { PlanView } from '../../components/plan/PlanView';
import { SessionSheet } from '../../components/sessions/SessionSheet';
import { useSessionEditor } from '../../components/sessions/useSessionEditor';
import { SheetGroup } from '../../components/ui/SheetGroup';
import { useAppStore } from '../../hooks/useAppStore';
import { useSheet } from '../../hooks/useSheet';
import { hasPlan } from '../../services/planner/planStatus';

export default function PlanScreen() {
  const isPlanned = useAppStore(hasPlan);
  const replacePlan = useAppStore((state) => state.replacePlan);
  const regenerateSheet = useSheet();
  const summarySheet = useSheet();
  const dayMenuSheet = useSheet();
  const busyTimeSheet = useSheet();
  const daysOffSheet = useSheet();
  const { sessionSheet, addSession } = useSessionEditor();

  function generateAndSummarize(options) {
    const report = replacePlan(options);
    if (report) summarySheet.open(report);
  }

  // Inside the condition, React Compiler would key it on the sheets, which change when they open.
  const planView = (
    <PlanView
      onRegenerate={regenerateSheet.open}
      onAddSession={addSession}
      onEditSession={sessionSheet.open}
      onOpenDayMenu={dayMenuSheet.open}
    />
  );

  return (
    <>
      {isPlanned ? planView : <PlanSetup onGenerate={generateAndSummarize} />}
      <SheetGroup
        sheets={[
          sessionSheet,
          dayMenuSheet,
          busyTimeSheet,
          daysOffSheet,
          regenerateSheet,
          summarySheet,
        ]}
      >
        <SessionSheet sheet={sessionSheet} />
        <DayMenu
          sheet={dayMenuSheet}
          busyTimeSheet={busyTimeSheet}
          daysOffSheet={daysOffSheet}
          onAddSession={addSession}
          onReplan={summarySheet.open}
        />
        <RegenerateSheet sheet={regenerateSheet} onGenerate={generateAndSummarize} />
        <PlanSummarySheet sheet={summarySheet} />
      </SheetGroup>
    </>
  );
}
