import { useTranslation } from '../../hooks/useTranslation';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

/** A `Button` that a `blockerCode` from `findBlockerCode` disables, with the reason beneath. */
export function GenerateButton({ blockerCode, ...buttonProps }) {
  const { t } = useTranslation();

  if (!blockerCode) return <Button {...buttonProps} />;

  const reason = t(`generation.blockers.${blockerCode}`);

  return (
    <>
      <Button disabled accessibilityHint={reason} {...buttonProps} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {reason}
      </AppText>
    </>
  );
}
