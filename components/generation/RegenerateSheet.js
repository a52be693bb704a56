import { router } from 'expo-router';

import { useTranslation } from '../../hooks/useTranslation';
import { partitionSessions } from '../../services/planner/retainedSessions';
import * as icons from '../../theme/icons';
import { openExamEditor } from '../subjects/subjectRoutes';
import { BottomSheet } from '../ui/BottomSheet';
import { createSheetComponent } from '../ui/createSheetComponent';
import { Notice } from '../ui/Notice';
import { GenerateButton } from './GenerateButton';
import { GenerationOptions } from './GenerationOptions';
import { RequirementList } from './RequirementList';
import { StrategyPicker } from './StrategyPicker';
import { UntimedExamsCard } from './UntimedExamsCard';
import { useGenerationForm } from './useGenerationForm';

function ReplacementWarning({ input }) {
  const { t } = useTranslation();
  const { retainedSessions, replacedSessions } = partitionSessions(input);

  return (
    <Notice
      tone={replacedSessions.length > 0 ? 'warning' : 'neutral'}
      title={t('generation.regenerate.replaced', { count: replacedSessions.length })}
      message={t('generation.regenerate.kept', { count: retainedSessions.length })}
    />
  );
}

function RegenerateSheetContent({ sheet, onGenerate }) {
  const { t } = useTranslation();
  const form = useGenerationForm();
  const { input, blockerCode } = form;

  function confirmRegeneration() {
    sheet.replace(() => onGenerate(form.values));
  }

  function closeAndNavigate(route) {
    sheet.close(() => router.navigate(route));
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={t('generation.regenerate.title')}
      footer={
        <GenerateButton
          icon={icons.refreshCw}
          label={t('generation.regenerate.confirm')}
          blockerCode={blockerCode}
          onPress={confirmRegeneration}
        />
      }
    >
      {blockerCode ? (
        <RequirementList input={input} onNavigate={closeAndNavigate} />
      ) : (
        <>
          <ReplacementWarning input={input} />
          <GenerationOptions form={form} />
          <StrategyPicker form={form} />
          <UntimedExamsCard
            input={input}
            onEditExam={(exam) => sheet.close(() => openExamEditor(exam.subjectId, exam.id))}
          />
        </>
      )}
    </BottomSheet>
  );
}

/** Asks before a plan is replaced. `onGenerate` receives the options of `replacePlan`. */
export const RegenerateSheet = createSheetComponent(RegenerateSheetContent);
