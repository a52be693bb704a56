import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { AppText } from '../ui/AppText';
import { CalendarDay } from '../ui/CalendarDay';
import { Icon } from '../ui/Icon';

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 5;
const DOT_ROW_HEIGHT = 10;

function HiddenCount({ hiddenCount }) {
  const { t } = useTranslation();

  return (
    <AppText variant="label" allowFontScaling={false} style={styles.hiddenCount}>
      {t('plan.moreSubjects', { hiddenCount })}
    </AppText>
  );
}

/** Above MAX_DOT_COUNT, the number of the remaining subjects replaces the last dot. */
function SubjectDots({ colours }) {
  const { getSubjectColor } = useTheme();
  const shownColours =
    colours.length > MAX_DOT_COUNT ? colours.slice(0, MAX_DOT_COUNT - 1) : colours;
  const hiddenCount = colours.length - shownColours.length;

  return (
    <View style={[styles.dots, hiddenCount > 0 && styles.compactDots]}>
      {shownColours.map((colour, index) => (
        <View key={index} style={[styles.dot, { backgroundColor: getSubjectColor(colour) }]} />
      ))}
      {hiddenCount > 0 && <HiddenCount hiddenCount={hiddenCount} />}
    </View>
  );
}

/** A day of the month view: a dot for each subject, and a tint and a flag for an exam. */
export function PlanDay({ date, marking = {}, onPress }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const { getSubjectColor, getSubjectTint } = useTheme();
  const { selected = false, sessionCount = 0, subjectColours = [], examSubjects = [] } = marking;
  const examColour = examSubjects[0]?.colour;

  const labelParts = [
    formatLongDate(date.dateString),
    sessionCount > 0 && t('common.sessionCount', { count: sessionCount }),
    ...examSubjects.map(({ name }) => t('plan.subjectExam', { name })),
  ];

  return (
    <CalendarDay
      date={date.dateString}
      label={labelParts.filter(Boolean).join(', ')}
      isSelected={selected}
      isEmphasized={Boolean(examColour)}
      onPress={() => onPress(date)}
      style={examColour && { backgroundColor: getSubjectTint(examColour) }}
    >
      <SubjectDots colours={subjectColours} />
      {examColour && (
        <Icon icon={icons.flag} color={getSubjectColor(examColour)} size={11} style={styles.flag} />
      )}
    </CalendarDay>
  );
}

const styles = StyleSheet.create({
  dots: { height: DOT_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 2 },
  compactDots: { gap: 1 },
  hiddenCount: { fontSize: 9, lineHeight: DOT_ROW_HEIGHT, letterSpacing: -0.5 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE },
  flag: { position: 'absolute', top: 1, right: 1 },
});
