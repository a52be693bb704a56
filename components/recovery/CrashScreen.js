import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useAnnouncement } from '../../hooks/useScreenReader';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Shown in place of a screen that threw while rendering. `retry` renders the app again. */
export function CrashScreen({ retry }) {
  const { t } = useTranslation();
  useAnnouncement(t('crash.title'));

  return (
    <Screen footer={<Button label={t('common.tryAgain')} onPress={retry} />}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </Screen>
  );
}
