import { useFocusEffect } from 'expo-router';
import { useState } from 'react';

import { ActiveTimerView } from '../../components/timer/ActiveTimerView';
import { IdleTimerView } from '../../components/timer/IdleTimerView';
import { NoSubjectsView } from '../../components/timer/NoSubjectsView';
import { useAppStore } from '../../hooks/useAppStore';
import { useSubject } from '../../hooks/useSubject';

export default function TimerScreen() {
  const hasSubjects = useAppStore((state) => state.subjects.length > 0);
  const timer = useAppStore((state) => state.timer);
  const timedSubject = useSubject(timer?.subjectId);
  const [stopSummary, setStopSummary] = useState(null);
  const clearStopSummary = () => setStopSummary(null);

  // Returned as the cleanup, so the summary is cleared when the learner leaves the tab.
  useFocusEffect(() => clearStopSummary);

  if (!hasSubjects) return <NoSubjectsView />;
  if (timer && timedSubject) {
    return <ActiveTimerView timer={timer} subject={timedSubject} onStopped={setStopSummary} />;
  }
  return <IdleTimerView stopSummary={stopSummary} onDismissSummary={clearStopSummary} />;
}
