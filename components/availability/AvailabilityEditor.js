import { useRef } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useScrollToOffset } from '../../hooks/useScrollToOffset';
import { useTranslation } from '../../hooks/useTranslation';
import { PRESETS } from '../../services/availability/presets';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { DiscardSheet } from '../ui/form/DiscardSheet';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';
import { ExceptionSections } from './dates/ExceptionSections';
import { OverrideSection } from './dates/OverrideSection';
import { PlanSettingsCard } from './PlanSettingsCard';
import { WeekField } from './week/WeekField';
import { WeekHeader } from './week/WeekHeader';

function SaveButton() {
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const { isDirty } = useFormState();
  const { discardSheet, commitAndLeave } = useDiscardGuard(isDirty);
  const saveAvailability = useAppStore((state) => state.saveAvailability);
  const showToast = useAppStore((state) => state.showToast);

  function saveDraft() {
    saveAvailability(getValues());
    if (isDirty) showToast(t('availability.saved'));
  }

  return (
    <>
      <Button label={t('availability.save')} onPress={() => commitAndLeave(saveDraft)} />
      <DiscardSheet sheet={discardSheet} />
    </>
  );
}

/** The Availability screen, for the draft in `AvailabilityFormProvider`. */
export function AvailabilityEditor() {
  const { t } = useTranslation();
  const { scrollViewRef, scrollToOffset } = useScrollToOffset();
  const dateSectionsOffsetRef = useRef(0);

  function trackDateSectionsOffset(event) {
    dateSectionsOffsetRef.current = event.nativeEvent.layout.y;
  }

  return (
    <Screen
      hasFooterBar
      scrollViewProps={{ ref: scrollViewRef }}
      header={<WeekHeader title={t('availability.title')} />}
      footer={<SaveButton />}
    >
      <WeekField presets={PRESETS} />
      <SectionHeader title={t('availability.settings.title')}>
        <TextButton
          icon={icons.arrowDown}
          label={t('availability.settings.skipToDates')}
          onPress={() => scrollToOffset(dateSectionsOffsetRef.current)}
        />
      </SectionHeader>
      <PlanSettingsCard />
      <View onLayout={trackDateSectionsOffset} style={styles.dateSections}>
        <ExceptionSections />
        <OverrideSection />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dateSections: { gap: SPACING.md },
});
