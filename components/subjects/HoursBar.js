import { useTheme } from '../../hooks/useTheme';
import { ProgressBar } from '../ui/ProgressBar';

/** Studied time, then the rest of the plan, in `colour`. The rest of a target is empty. */
export function HoursBar({ colour, studiedMinutes, plannedMinutes, targetMinutes }) {
  const { getSubjectColor } = useTheme();
  const totalMinutes = Math.max(studiedMinutes, plannedMinutes, targetMinutes ?? 1);

  return (
    <ProgressBar
      color={getSubjectColor(colour)}
      fraction={studiedMinutes / totalMinutes}
      secondaryFraction={Math.max(0, plannedMinutes - studiedMinutes) / totalMinutes}
    />
  );
}
