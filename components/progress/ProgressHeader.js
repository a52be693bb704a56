import { router } from 'expo-router';

import { useTranslation } from '../../hooks/useTranslation';
import { SectionHeader } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';

/** The heading of the progress rows, with the link to the history. */
export function ProgressHeader() {
  const { t } = useTranslation();

  return (
    <SectionHeader title={t('progress.title')}>
      <TextButton label={t('history.title')} onPress={() => router.navigate('/history')} />
    </SectionHeader>
  );
}
