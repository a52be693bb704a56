import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanInput } from '../../hooks/usePlanInput';
import { findBlockerCode } from '../../services/planner/planStatus';
import {
  listObsoleteSessions,
  listRetainedSessions,
} from '../../services/planner/retainedSessions';
import { BottomSheet } from '../ui/BottomSheet';
import { createSheetComponent } from '../ui/createSheetComponent';
import { Notice } from '../ui/Notice';
import { GenerateButton } from './GenerateButton';
import { ObsoleteSessionsOption } from './ObsoleteSessionsOption';
import { RequirementList } from './RequirementList';
import { StrategyPicker } from './StrategyPicker';
import { useStrategyChoice } from './useStrategyChoice';

/** Returns the plan `input`, less the obsolete sessions when `isRemovingObsolete` is true. */
function useRegenerationInput(isRemovingObsolete) {
  const storedInput = usePlanInput();

  const obsoleteSessions = listObsoleteSessions(storedInput);
  const removedSessionIds = isRemovingObsolete ? obsoleteSessions.map(({ id }) => id) : [];
  const sessions = storedInput.sessions.filter(({ id }) => !removedSessionIds.includes(id));
  return { input: { ...storedInput, sessions }, obsoleteSessions, removedSessionIds };
}

function ReplacementWarning({ input }) {
  const { t } = useTranslation();
  const retainedCount = listRetainedSessions(input).length;

  return (
    <Notice
      tone="warning"
      title={t('generation.regenerate.replaced', { count: input.sessions.length - retainedCount })}
      message={t('generation.regenerate.kept', { count: retainedCount })}
    />
  );
}

function RegenerateSheetContent({ sheet, onGenerate }) {
  const { t } = useTranslation();
  const [isRemovingObsolete, setIsRemovingObsolete] = useState(false);
  const { input, obsoleteSessions, removedSessionIds } = useRegenerationInput(isRemovingObsolete);
  const blockerCode = findBlockerCode(input);
  const choice = useStrategyChoice(blockerCode ? null : input);

  function confirmRegeneration() {
    sheet.close(() => onGenerate({ strategy: choice.selectedStrategy, removedSessionIds }));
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
          icon={RefreshCw}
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
          {obsoleteSessions.length > 0 && (
            <ObsoleteSessionsOption
              sessions={obsoleteSessions}
              isChecked={isRemovingObsolete}
              onChange={setIsRemovingObsolete}
            />
          )}
          <StrategyPicker {...choice} />
        </>
      )}
    </BottomSheet>
  );
}

/** Asks before a plan is replaced. `onGenerate` receives the options of `replacePlan`. */
export const RegenerateSheet = createSheetComponent(RegenerateSheetContent);
