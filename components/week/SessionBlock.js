import { useTheme } from '../../hooks/useTheme';
import * as icons from '../../theme/icons';
import { mixColors } from '../../theme/mixColors';
import { useSessionDetails } from '../sessions/useSessionDetails';
import { SubjectBlock } from './Block';

const DONE_OPACITY = 0.25;

// Each status differs in shape as well as in colour.
function getAppearance({ status, subject }, isLocked, { colors, getSubjectColor }) {
  const subjectColor = getSubjectColor(subject.colour);
  const outline = { borderWidth: 1, backgroundColor: colors.surface };

  switch (status) {
    case 'done':
      return {
        icon: icons.check,
        style: { backgroundColor: mixColors(subjectColor, colors.surface, DONE_OPACITY) },
      };
    case 'missed':
      return {
        icon: icons.history,
        iconColor: 'danger',
        style: { ...outline, borderColor: subjectColor },
      };
    case 'skipped':
      return {
        textColor: 'textSecondary',
        textStyle: { textDecorationLine: 'line-through' },
        style: { ...outline, borderColor: colors.border },
      };
    default:
      return {
        icon: isLocked ? icons.lock : null,
        iconColor: 'onFill',
        textColor: 'onFill',
        style: { backgroundColor: subjectColor },
      };
  }
}

/** A session in the timetable. It opens its editor through `onEdit({ session })`. */
export function SessionBlock({ session, onEdit, ...layout }) {
  const theme = useTheme();
  const details = useSessionDetails(session);
  if (!details) return null;

  return (
    <SubjectBlock
      subject={details.subject}
      label={details.label}
      {...layout}
      onPress={() => onEdit({ session })}
      {...getAppearance(details, session.locked, theme)}
    />
  );
}
