import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';

import { useTranslation } from '../../../hooks/useTranslation';
import { CardList } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { replaceWithNewSubject } from '../FileActions';
import { ImportFrame } from '../ImportFrame';
import { useTimetablePicker } from '../useTimetablePicker';

function SourceRow({ icon, ...rowProps }) {
  return <ListRow leading={<IconTile icon={icon} size={40} />} hasChevron {...rowProps} />;
}

export function ImportStart({ onEditText }) {
  const { t } = useTranslation();
  const pickTimetable = useTimetablePicker();

  return (
    <ImportFrame>
      <EmptyState
        icon={FileDown}
        title={t('import.start.title')}
        message={t('import.start.message')}
      />
      <CardList>
        <SourceRow
          icon={FileText}
          title={t('import.start.file')}
          subtitle={t('import.start.fileHint')}
          onPress={pickTimetable}
        />
        <SourceRow
          icon={ClipboardPaste}
          title={t('import.paste.title')}
          subtitle={t('import.start.pasteHint')}
          onPress={onEditText}
        />
        <SourceRow
          icon={Pencil}
          title={t('import.addByHand')}
          subtitle={t('import.start.byHandHint')}
          onPress={replaceWithNewSubject}
        />
      </CardList>
    </ImportFrame>
  );
}
