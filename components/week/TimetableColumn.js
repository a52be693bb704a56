import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useToday } from '../../hooks/useNow';
import { SPACING } from '../../theme/tokens';
import { MINUTES_PER_HOUR } from '../../utils/times';
import { BLOCK_RADIUS } from './Block';
import { ExamBlock } from './ExamBlock';
import { NowLine } from './NowLine';
import { OpenBlock } from './OpenBlock';
import { SessionBlock } from './SessionBlock';
import { getBlockFrame, getMinuteOffset } from './timetableGeometry';
import { BusyBlock, DayOffBlock } from './UnavailableBlock';

const UNTIMED_EXAM_HEIGHT = 44;

function PositionedBlock({ block, date, scale, onAddSession, onEditSession, onOpenDayMenu }) {
  const { type, record, laneCount } = block;
  const frame = getBlockFrame(block, scale);
  const size = { height: frame.height, laneCount };

  return (
    <View style={frame}>
      {type === 'session' && <SessionBlock session={record} {...size} onEdit={onEditSession} />}
      {type === 'exam' && <ExamBlock exam={record} {...size} />}
      {type === 'busy' && <BusyBlock date={date} range={record} onOpenDayMenu={onOpenDayMenu} />}
      {type === 'open' && (
        <OpenBlock date={date} range={record} scale={scale} onAddSession={onAddSession} />
      )}
    </View>
  );
}

/** One `day` of `buildWeekTimetable`: its exams without a time, then its blocks by start. */
export function TimetableColumn({ day, scale, ...handlers }) {
  const styles = useStyles();
  const today = useToday();
  const { date, isDayOff, freeRanges, blocks, untimedExams } = day;

  return (
    // Screen readers finish a native parent before the next, so they read day by day.
    <View collapsable={false} style={styles.column}>
      {untimedExams.map((exam) => (
        <View key={exam.id} style={styles.untimedExam}>
          <ExamBlock exam={exam} height={UNTIMED_EXAM_HEIGHT} laneCount={1} />
        </View>
      ))}
      <View style={{ height: getMinuteOffset(scale.endHour * MINUTES_PER_HOUR, scale) }}>
        {freeRanges.map((range) => (
          <View key={range.startMinute} style={getBlockFrame({ range }, scale)}>
            <View style={styles.freeRange} />
          </View>
        ))}
        {isDayOff && (
          <View style={[StyleSheet.absoluteFill, styles.dayOff]}>
            <DayOffBlock date={date} onOpenDayMenu={handlers.onOpenDayMenu} />
          </View>
        )}
        {blocks.map((block) => (
          <PositionedBlock key={block.key} block={block} date={date} scale={scale} {...handlers} />
        ))}
        {date === today && <NowLine scale={scale} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { flex: 1, justifyContent: 'flex-end' },
  untimedExam: { height: UNTIMED_EXAM_HEIGHT, paddingHorizontal: 1, marginBottom: SPACING.xs },
  freeRange: { flex: 1, borderRadius: BLOCK_RADIUS, backgroundColor: colors.surfaceMuted },
  dayOff: { paddingHorizontal: 1 },
}));
