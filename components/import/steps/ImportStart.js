import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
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
        icon={icons.fileDown}
        title={t('import.start.title')}
        message={t('import.start.message')}
      />
      <CardList>
        <SourceRow
          icon={icons.fileText}
          title={t('import.start.file')}
          subtitle={t('import.start.fileHint')}
          onPress={pickTimetable}
        />
        <SourceRow
          icon={icons.clipboardPaste}
          title={t('import.paste.title')}
          subtitle={t('import.start.pasteHint')}
          onPress={onEditText}
        />
        <SourceRow
          icon={icons.pencil}
          title={t('import.addByHand')}
          subtitle={t('import.start.byHandHint')}
          onPress={replaceWithNewSubject}
        />
      </CardList>
    </ImportFrame>
  );
}
