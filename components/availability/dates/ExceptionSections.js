import { useController } from 'react-hook-form';

import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../hooks/useTranslation';
import { BusyTimeSection } from './BusyTimeSection';
import { DaysOffSection } from './DaysOffSection';

/** Edits `exceptions` in the enclosing form. Each section reports the whole new list. */
export function ExceptionSections() {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { value: exceptions, onChange } = useController({ name: 'exceptions' }).field;

  function applyRemoval(remainingExceptions) {
    onChange(remainingExceptions);
    screenReader.announce(t('availability.dateRanges.removed'));
  }

  return (
    <>
      <DaysOffSection exceptions={exceptions} onChange={onChange} onRemove={applyRemoval} />
      <BusyTimeSection exceptions={exceptions} onChange={onChange} onRemove={applyRemoval} />
    </>
  );
}
