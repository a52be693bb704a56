import { StyleSheet } from 'react-native';

import { usePlanInput } from '../../hooks/usePlanInput';
import { useTranslation } from '../../hooks/useTranslation';
import { isPlanOutOfDate } from '../../services/planner/hashPlanInput';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

/** Offers to regenerate once anything that affects planning differs from when the plan was made. */
export function OutOfDateNotice({ onRegenerate }) {
  const { t } = useTranslation();
  const input = usePlanInput();

  if (!isPlanOutOfDate(input)) return null;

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
