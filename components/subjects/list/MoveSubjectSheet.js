import { createStylesHook } from '../../../hooks/createStylesHook';
import { useSubject } from '../../../hooks/useSubject';
import { useTranslation } from '../../../hooks/useTranslation';
import { AppText } from '../../ui/AppText';
import { BottomSheet } from '../../ui/BottomSheet';
import { CardList } from '../../ui/Card';
import { createSheetComponent } from '../../ui/createSheetComponent';
import { ListRow } from '../../ui/ListRow';
import { MoveButtons } from '../../ui/MoveButtons';
import { SubjectDot } from '../../ui/SubjectDot';
import { useActiveSubjects } from './useSubjectGroup';
import { useSubjectMove } from './useSubjectMove';

const PREVIEW_ROW_COUNT = 3;

/** Returns the subject at `index` and its nearest neighbours, each with its `position`. */
function listPreviewSubjects(subjects, index) {
  const startIndex = Math.max(0, Math.min(index - 1, subjects.length - PREVIEW_ROW_COUNT));
  return subjects
    .slice(startIndex, startIndex + PREVIEW_ROW_COUNT)
    .map((subject, offset) => ({ ...subject, position: startIndex + offset + 1 }));
}

function MoveSubjectSheetContent({ sheet }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const subjects = useActiveSubjects();
  const subject = useSubject(sheet.payload);
  const moveSubject = useSubjectMove();
  const index = subjects.indexOf(subject);

  const footer = (
    <MoveButtons
      index={index}
      count={subjects.length}
      onMove={(offset) => moveSubject(subject, index + offset)}
    />
  );

  return (
    <BottomSheet
      sheet={sheet}
      title={t('subjects.order.handle', { name: subject.name })}
      footer={footer}
    >
      <AppText color="textSecondary">{t('subjects.order.explanation')}</AppText>
      <CardList>
        {listPreviewSubjects(subjects, index).map(({ id, name, colour, position }) => (
          <ListRow
            key={id}
            title={name}
            leading={<SubjectDot colour={colour} />}
            trailing={
              <AppText variant="caption" color={id === subject.id ? 'accent' : 'textSecondary'}>
                {t('subjects.order.position', { position, total: subjects.length })}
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
