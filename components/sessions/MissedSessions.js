import { router } from 'expo-router';
import { useState } from 'react';

import { usePlanInput } from '../../hooks/usePlanInput';
import { useTranslation } from '../../hooks/useTranslation';
import { findBlockerCode } from '../../services/planner/planStatus';
import * as icons from '../../theme/icons';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/ScreenHeader';
import { MissedSessionList } from './MissedSessionList';
import { ReplanAction } from './ReplanAction';
import { useMissedSessions } from './useMissedSessions';

/**
 * The missed sessions beneath `notice`, or their empty state. `onReplan` receives the summary
 * sheet's report.
 */
export function MissedSessions({ notice, onReplan }) {
  const { t } = useTranslation();
  const missedSessions = useMissedSessions();
  const input = usePlanInput();
  const [listedIds] = useState(() => new Set(missedSessions.map(({ id }) => id)));
  const canReplan = findBlockerCode(input) === null;
  const replanAction = <ReplanAction missedSessions={missedSessions} onReplan={onReplan} />;
  const header = <StackHeader title={t('missed.title')} />;

  if (missedSessions.length === 0) {
    const isReplanOffered =
      canReplan &&
      input.sessions.some(({ id, status }) => status === 'skipped' && listedIds.has(id));
    return (
      <Screen
        header={header}
        footer={
          <>
            {isReplanOffered && replanAction}
            <Button
              variant={isReplanOffered ? 'secondary' : 'primary'}
              label={t('missed.emptyAction')}
              onPress={router.back}
            />
          </>
        }
      >
        <EmptyState
          icon={icons.checkCheck}
          tone="success"
          title={t('missed.emptyTitle')}
          message={t('missed.emptyMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      hasFooterBar={canReplan}
      footer={canReplan && replanAction}
    >
      <MissedSessionList missedSessions={missedSessions} notice={notice} />
    </Screen>
  );
}
