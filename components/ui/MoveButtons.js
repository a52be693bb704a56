import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { useTranslation } from '../../hooks/useTranslation';
import { Button } from './Button';
import { Columns } from './Columns';

/** Move up and Move down for the item at `index` of `count`. `onMove` receives -1 or 1. */
export function MoveButtons({ index, count, variant, onMove }) {
  const { t } = useTranslation();

  return (
    <Columns>
      <Button
        isRepeatable
        variant={variant}
        icon={ArrowUp}
        label={t('subjects.order.moveUp')}
        disabled={index <= 0}
        onPress={() => onMove(-1)}
      />
      <Button
        isRepeatable
        variant={variant}
        icon={ArrowDown}
        label={t('subjects.order.moveDown')}
        disabled={index === count - 1}
        onPress={() => onMove(1)}
      />
    </Columns>
  );
}
