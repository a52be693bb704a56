import { StyleSheet } from 'react-native';

import { usePlanInput } from '../../hooks/usePlanInput';
import { useTranslation } from '../../hooks/useTranslation';
import { areExamsFinished } from '../../services/exams/examSchedule';
import { isPlanOutOfDate } from '../../services/planner/hashPlanInput';
import { toWallClock } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

/**
 * Offers to regenerate once anything that affects planning differs from when the plan was made,
 * until the last exam has ended.
 */
export function OutOfDateNotice({ onRegenerate }) {
  const { t } = useTranslation();
  const input = usePlanInput();

  if (!isPlanOutOfDate(input) || areExamsFinished(input.exams, toWallClock(input.now))) return null;

  const leadingText = `${t('generation.outOfDate.message')} – `;
  const actionText = t('generation.outOfDate.action');

  return (
    <Notice
      tone="warning"
      label={leadingText + actionText}
      message={
        <>
          {leadingText}
          <AppText variant="noteStrong" color="warning" style={styles.action}>
            {actionText}
          </AppText>
        </>
      }
      onPress={onRegenerate}
    />
  );
}

const styles = StyleSheet.create({
  action: { textDecorationLine: 'underline' },
});
