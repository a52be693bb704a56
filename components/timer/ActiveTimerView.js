import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useSessionTopics } from '../../hooks/useSessionTopics';
import { sumProgressBySubject } from '../../services/progress/subjectProgress';
import { getSuggestedMinutes } from '../../services/timer/timerStop';
import { selectSeasonRecords } from '../../store/selectSeasonRecords';
import { SPACING } from '../../theme/tokens';
import { ProgressHeader } from '../progress/ProgressHeader';
import { SubjectProgressRow } from '../progress/SubjectProgressRow';
import { Screen } from '../ui/Screen';
import { HistoryFullNotice } from './history/HistoryFullNotice';
import { RealTimeSheet } from './RealTimeSheet';
import { RhythmButton } from './RhythmButton';
import { TimerPanel } from './TimerPanel';
import { TimerTopics } from './TimerTopics';
import { useTimedSession } from './useTimedSession';
import { useTimerStop } from './useTimerStop';

function TimedSubjectProgress({ subject }) {
  const seasonRecords = useAppStore(selectSeasonRecords);
  const [progress] = sumProgressBySubject({ ...seasonRecords, subjects: [subject] });

  return (
    <View style={styles.progress}>
      <ProgressHeader />
      <SubjectProgressRow progress={progress} isFirst isLast />
    </View>
  );
}

/** The Timer tab while `timer` runs or is paused. `onStopped` receives the summary of a stop. */
export function ActiveTimerView({ timer, subject, onStopped }) {
  const logs = useAppStore((state) => state.logs);
  const { session } = useTimedSession(timer);
  const { topics, latestNote } = useSessionTopics(session);
  const { requestStop, realTimeSheet } = useTimerStop({ subject, onStopped });

  return (
    <Screen isTab>
      <HistoryFullNotice hasLink />
      <RhythmButton style={styles.rhythmButton} />
      <TimerPanel timer={timer} subject={subject} onStop={requestStop} />
      <TimerTopics topics={topics} latestNote={latestNote} sessionNote={session?.note} />
      {topics.length === 0 && <TimedSubjectProgress subject={subject} />}
      <RealTimeSheet
        sheet={realTimeSheet}
        timer={timer}
        suggestedMinutes={getSuggestedMinutes({ subject, session, logs })}
        onConfirm={requestStop}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rhythmButton: { alignSelf: 'flex-end' },
  progress: { gap: SPACING.sm },
});
