import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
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
        icon={icons.arrowUp}
        label={t('subjects.order.moveUp')}
        disabled={index <= 0}
        onPress={() => onMove(-1)}
      />
      <Button
        isRepeatable
        variant={variant}
        icon={icons.arrowDown}
        label={t('subjects.order.moveDown')}
        disabled={index === count - 1}
        onPress={() => onMove(1)}
      />
    </Columns>
  );
}
