import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { listPhaseSegments } from '../../services/timer/listPhaseSegments';
import { SPACING } from '../../theme/tokens';
import { MS_PER_MINUTE } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

// More segments than this would be too narrow to read.
const MAX_SEGMENT_COUNT = 15;

/** A `caption` beneath the session's study phases and breaks. Extra study has only the caption. */
export function PhaseStrip({ rhythm, reading: { session, phase, studiedMs }, color, caption }) {
  const styles = useStyles();
  const plannedMs = (session?.minutes ?? 0) * MS_PER_MINUTE;
  const segments = listPhaseSegments({ rhythm, phase, studiedMs, plannedMs });

  return (
    <View style={styles.container}>
      {segments.length > 1 && segments.length <= MAX_SEGMENT_COUNT && (
        <View style={styles.strip}>
          {segments.map(({ lengthMs, fraction }, index) => (
            <ProgressBar
              key={index}
              fraction={fraction}
              color={color}
              style={[styles.segment, { flexGrow: lengthMs / MS_PER_MINUTE }]}
            />
          ))}
        </View>
      )}
      <AppText variant="caption" color="textSecondary" isCentered>
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.sm },
  strip: { width: 220, flexDirection: 'row', gap: SPACING.xs },
  segment: { minWidth: 6, backgroundColor: colors.border },
}));
