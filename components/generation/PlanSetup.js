import { router } from 'expo-router';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { openExamEditor } from '../subjects/subjectRoutes';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { GenerateButton } from './GenerateButton';
import { GenerationOptions } from './GenerationOptions';
import { RequirementList } from './RequirementList';
import { StrategyPicker } from './StrategyPicker';
import { UntimedExamsCard } from './UntimedExamsCard';
import { useGenerationForm } from './useGenerationForm';

/** The Plan tab until a plan exists. `onGenerate` receives the options of `replacePlan`. */
export function PlanSetup({ onGenerate }) {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const form = useGenerationForm();
  const { input, blockerCode } = form;
  const missingCount = blockerCode === 'noExamsOrAvailability' ? 2 : 1;

  return (
    <Screen
      isTab
      header={<TabHeader title={t('tabs.plan')} />}
      footer={
        <GenerateButton
          icon={icons.sparkles}
          label={t('generation.generate')}
          blockerCode={blockerCode}
          onPress={() => onGenerate(form.values)}
        />
      }
    >
      {blockerCode && (
        <EmptyState
          // On a small screen the picture would push the second requirement out of view.
          icon={isCompactLayout ? null : icons.calendarDays}
          title={t('generation.empty.title')}
          message={t('generation.empty.message', { count: missingCount })}
        />
      )}
      <RequirementList input={input} onNavigate={router.navigate} />
      {!blockerCode && (
        <>
          <UntimedExamsCard
            input={input}
            onEditExam={(exam) => openExamEditor(exam.subjectId, exam.id)}
          />
          <GenerationOptions form={form} />
          <StrategyPicker form={form} />
        </>
      )}
    </Screen>
  );
}
