import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { getRangeMinutes } from '../../utils/timeRanges';
import { BLOCK_SHAPE } from './Block';
import { ExamBlock } from './ExamBlock';
import { OpenBlock } from './OpenBlock';
import { SessionBlock } from './SessionBlock';
import {
  UNTIMED_EXAM_HEIGHT,
  getBlockFrame,
  getInsets,
  getMinHeight,
  getTouchRange,
} from './timetableGeometry';
import { BusyBlock, DayOffBlock } from './UnavailableBlock';

function PositionedBlock({ block, day, scale, onAddSession, onEditSession, onOpenDayMenu }) {
  const { type, record, range, laneCount } = block;
  const { date, blocks } = day;
  const hasSubject = type === 'session' || type === 'exam';
  const touchRange = hasSubject ? getTouchRange(block, blocks, scale) : range;
  const layout = {
    height: getMinHeight(getRangeMinutes(range), scale),
    laneCount,
    insets: getInsets(range, touchRange),
  };

  return (
    <View style={getBlockFrame({ ...block, range: touchRange }, scale)}>
      {type === 'session' && <SessionBlock session={record} {...layout} onEdit={onEditSession} />}
      {type === 'exam' && <ExamBlock exam={record} {...layout} />}
      {type === 'busy' && <BusyBlock date={date} range={record} onOpenDayMenu={onOpenDayMenu} />}
      {type === 'open' && <OpenBlock date={date} range={record} onAddSession={onAddSession} />}
    </View>
  );
}

/** One `day` of `buildWeekTimetable`: its exams without a time, then its blocks by start. */
export function TimetableColumn({ day, scale, untimedHeight, ...handlers }) {
  const styles = useStyles();
  const { date, isDayOff, freeRanges, blocks, untimedExams } = day;

  return (
    // Screen readers finish a native parent before the next, so they read day by day.
    <View collapsable={false} style={styles.fill}>
      <View style={{ height: untimedHeight }}>
        {untimedExams.map((exam) => (
          <View key={exam.id} style={styles.untimedExam}>
            <ExamBlock exam={exam} height={UNTIMED_EXAM_HEIGHT} laneCount={1} />
          </View>
        ))}
      </View>
      <View style={styles.fill}>
        {freeRanges.map((range) => (
          <View key={range.startMinute} style={getBlockFrame({ range }, scale)}>
            <View style={styles.freeRange} />
          </View>
        ))}
        {isDayOff && (
          <View style={StyleSheet.absoluteFill}>
            <DayOffBlock date={date} onOpenDayMenu={handlers.onOpenDayMenu} />
          </View>
        )}
        {blocks.map((block) => (
          <PositionedBlock key={block.key} block={block} day={day} scale={scale} {...handlers} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  untimedExam: { height: UNTIMED_EXAM_HEIGHT },
  // Translucent, so that the lines of the hours show through.
  freeRange: {
    ...BLOCK_SHAPE,
    flex: 1,
    backgroundColor: colors.borderStrong,
    opacity: 0.16,
  },
}));
