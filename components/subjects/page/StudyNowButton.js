import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';

import { useAppStore } from '../../../hooks/useAppStore';
import { useTranslation } from '../../../hooks/useTranslation';
import { findSessionToStudy } from '../../../services/sessions/findSessionToStudy';
import { toWallClock } from '../../../utils/times';
import { navigateToTab } from '../../navigation/navigateToTab';
import { Button } from '../../ui/Button';
import { playImpactHaptic } from '../../ui/haptics';

const MAX_SHOWN_NAME_LENGTH = 24;

const openTimer = () => navigateToTab('/timer');

/** Starts the timer on `subject`, and on its session if it has one today. */
export function StudyNowButton({ subject }) {
  const { t } = useTranslation();
  const hasTimer = useAppStore((state) => state.timer !== null);
  const sessions = useAppStore((state) => state.sessions);
  const startTimer = useAppStore((state) => state.startTimer);
  const { id: subjectId, name } = subject;

  if (hasTimer)
    return <Button icon={Timer} label={t('subjectPage.openTimer')} onPress={openTimer} />;

  function startStudying() {
    const session = findSessionToStudy(sessions, subjectId, toWallClock(new Date()));
    playImpactHaptic();
    startTimer({ subjectId, sessionId: session?.id });
    openTimer();
  }

  const labelKey =
    name.length > MAX_SHOWN_NAME_LENGTH ? 'subjectPage.studyShort' : 'subjectPage.study';
  return <Button icon={Play} label={t(labelKey, { name })} onPress={startStudying} />;
}
