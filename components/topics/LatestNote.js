import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { Notice } from '../ui/Notice';

/** The note from an earlier session on the same topic. Renders nothing for null. */
export function LatestNote({ note, style }) {
  const { t } = useTranslation();
  if (!note) return null;

  return (
    <Notice
      tone="neutral"
      icon={icons.stickyNote}
      message={t('topics.note.latest', { note })}
      style={style}
    />
  );
}
