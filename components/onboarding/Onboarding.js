import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';

import { useAnnouncement } from '../../hooks/useScreenReader';
import { useTranslation } from '../../hooks/useTranslation';
import { MAX_CONTENT_WIDTH } from '../../theme/tokens';
import { RestoreSheet } from '../backup/RestoreSheet';
import { useBackupPicker } from '../backup/useBackupPicker';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { OnboardingHeader } from './OnboardingHeader';
import { OnboardingPage } from './OnboardingPage';
import { PageIndicator } from './PageIndicator';
import { PlanIllustration } from './PlanIllustration';
import { PrivacyIllustration } from './PrivacyIllustration';
import { TimerIllustration } from './TimerIllustration';
import { usePager } from './usePager';

const PAGES = [
  { textKey: 'onboarding.pages.plan', illustration: <PlanIllustration /> },
  { textKey: 'onboarding.pages.timer', illustration: <TimerIllustration /> },
  { textKey: 'onboarding.pages.privacy', illustration: <PrivacyIllustration /> },
];

export function Onboarding({ onComplete }) {
  const { t } = useTranslation();
  const pageWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const { pageIndex, showPage, scrollViewProps } = usePager(pageWidth);
  const { restoreSheet, pickBackup } = useBackupPicker();
  const isLastPage = pageIndex === PAGES.length - 1;

  // The focus stays on Next while the page changes.
  const { textKey } = PAGES[pageIndex];
  useAnnouncement(`${t(`${textKey}.title`)}. ${t(`${textKey}.message`)}`);

  return (
    <Screen
      isScrollable={false}
      header={<OnboardingHeader onSkip={onComplete} />}
      footer={
        <>
          <View style={styles.indicatorRow}>
            <PageIndicator pageIndex={pageIndex} pageCount={PAGES.length} />
            {isLastPage && <TextButton label={t('backup.restore.action')} onPress={pickBackup} />}
          </View>
          <Button
            label={t(isLastPage ? 'onboarding.finish' : 'onboarding.next')}
            onPress={isLastPage ? onComplete : () => showPage(pageIndex + 1)}
          />
        </>
      }
    >
      <ScrollView {...scrollViewProps}>
        {PAGES.map((page, index) => (
          <OnboardingPage
            key={page.textKey}
            {...page}
            width={pageWidth}
            isCurrent={index === pageIndex}
          />
        ))}
      </ScrollView>
      <RestoreSheet sheet={restoreSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // As tall as the last page's text button, so that the pages keep their height.
  indicatorRow: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
