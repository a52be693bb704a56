import { StyleSheet, View } from 'react-native';

import { HourLines, NowLine } from './GridLines';
import { TimetableColumn } from './TimetableColumn';
import { HOUR_LABEL_WIDTH, UNTIMED_EXAM_HEIGHT } from './timetableGeometry';

/** The `days` of `buildWeekTimetable` over the lines of the hours. Each column takes `handlers`. */
export function TimetableGrid({ days, scale, isCurrentWeek, ...handlers }) {
  const untimedHeight =
    UNTIMED_EXAM_HEIGHT * Math.max(...days.map((day) => day.untimedExams.length));
  const minHeight = untimedHeight + (scale.endHour - scale.startHour) * scale.minHourHeight;

  return (
    <View style={[styles.grid, { minHeight }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, { top: untimedHeight }]}>
        <HourLines scale={scale} />
        {isCurrentWeek && <NowLine scale={scale} />}
      </View>
      {days.map((day, columnIndex) => (
        <TimetableColumn
          key={columnIndex}
          day={day}
          scale={scale}
          untimedHeight={untimedHeight}
          {...handlers}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexDirection: 'row', paddingLeft: HOUR_LABEL_WIDTH },
});
