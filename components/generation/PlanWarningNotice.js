import { useAppStore } from '../../hooks/useAppStore';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../ui/Notice';

/** Shows a `message` of `useWarningSummary`. `onReview` receives the summary sheet's report. */
export function PlanWarningNotice({ message, onReview }) {
  const { t } = useTranslation();
  const reviewPlan = useAppStore((state) => state.reviewPlan);
  if (!message) return null;

  return (
    <Notice
      tone="warning"
      message={message}
      actionLabel={t('generation.warnings.review')}
      onPress={() => onReview(reviewPlan())}
    />
  );
}
