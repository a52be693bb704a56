import StickyNote from 'lucide-react-native/icons/sticky-note';

import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../ui/Notice';

/** The note from an earlier session on the same topic. Renders nothing for null. */
export function LatestNote({ note, style }) {
  const { t } = useTranslation();
  if (!note) return null;

  return (
    <Notice
      tone="neutral"
      icon={StickyNote}
      message={t('topics.note.latest', { note })}
      style={style}
    />
  );
}
