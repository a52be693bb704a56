import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { ExportActions } from '../export/ExportActions';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { PlanContent } from './PlanContent';

/** The Plan tab once a plan exists. */
export function PlanView({ onRegenerate, ...handlers }) {
  const { t } = useTranslation();

  return (
    <Screen
      isTab
      isScrollable={false}
      header={
        <TabHeader title={t('tabs.plan')}>
          <IconButton icon={icons.refreshCw} label={t('plan.regenerate')} onPress={onRegenerate} />
          <ExportActions />
        </TabHeader>
      }
    >
      <PlanContent onRegenerate={onRegenerate} {...handlers} />
    </Screen>
  );
}
