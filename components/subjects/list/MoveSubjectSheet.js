import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';

import { createStylesHook } from '../../../hooks/createStylesHook';
import { useAppStore } from '../../../hooks/useAppStore';
import { useSubject } from '../../../hooks/useSubject';
import { AppText } from '../../ui/AppText';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { createSheetComponent } from '../../ui/createSheetComponent';
import { ListRow } from '../../ui/ListRow';
import { SubjectDot } from '../../ui/SubjectDot';
import { useSubjectMove } from './useSubjectMove';

const PREVIEW_ROW_COUNT = 3;

/** Returns the subject at `sortIndex` and its nearest neighbours. */
function listPreviewSubjects(subjects, sortIndex) {
  const startIndex = Math.max(0, Math.min(sortIndex - 1, subjects.length - PREVIEW_ROW_COUNT));
  return subjects.slice(startIndex, startIndex + PREVIEW_ROW_COUNT);
}

function MoveSubjectSheetContent({ sheet }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const subjects = useAppStore((state) => state.subjects);
  const subject = useSubject(sheet.payload);
  const moveSubject = useSubjectMove();

  const footer = (
    <Columns>
      <Button
        icon={ArrowUp}
        label={t('subjects.order.moveUp')}
        disabled={subject.sortIndex === 0}
        onPress={() => moveSubject(subject, subject.sortIndex - 1)}
      />
      <Button
        icon={ArrowDown}
        label={t('subjects.order.moveDown')}
        disabled={subject.sortIndex === subjects.length - 1}
        onPress={() => moveSubject(subject, subject.sortIndex + 1)}
      />
    </Columns>
  );

  return (
    <BottomSheet
      sheet={sheet}
      title={t('subjects.order.handle', { name: subject.name })}
      footer={footer}
    >
      <AppText color="textSecondary">{t('subjects.order.explanation')}</AppText>
      <CardList>
        {listPreviewSubjects(subjects, subject.sortIndex).map(({ id, name, colour, sortIndex }) => (
          <ListRow
            key={id}
            title={name}
            leading={<SubjectDot colour={colour} />}
            trailing={
              <AppText variant="caption" color={id === subject.id ? 'accent' : 'textSecondary'}>
                {t('subjects.order.position', { position: sortIndex + 1, total: subjects.length })}
              </AppText>
            }
            style={id === subject.id && styles.movedRow}
          />
        ))}
      </CardList>
    </BottomSheet>
  );
}

/** Reorders without a drag; its buttons stay still as the subject moves. Open it with the id. */
export const MoveSubjectSheet = createSheetComponent(MoveSubjectSheetContent);

const useStyles = createStylesHook((colors) => ({
  movedRow: { backgroundColor: colors.accentMuted },
}));
