import { useTranslation } from '../../hooks/useTranslation';
import { listOmissionTexts } from '../../services/storage/listOmissionTexts';
import { Notice } from '../ui/Notice';

/** Says what opening damaged data leaves out, and where records without a subject go. */
export function DamageNotices({ damage }) {
  const { t } = useTranslation();
  const omissionTexts = listOmissionTexts(damage, t);

  return (
    <>
      {omissionTexts.length > 0 ? (
        <Notice
          tone="warning"
          title={t('recovery.omittedTitle')}
          message={omissionTexts.join('\n')}
        />
      ) : (
        <Notice tone="success" message={t('recovery.nothingOmitted')} />
      )}
      {damage.placeholderCount > 0 && (
        <Notice message={t('recovery.placeholders', { count: damage.placeholderCount })} />
      )}
    </>
  );
}
