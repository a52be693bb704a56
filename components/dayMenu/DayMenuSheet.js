import { router } from 'expo-router';

import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { getDayMenuTitle } from '../../services/dayChanges/dayChangeText';
import * as icons from '../../theme/icons';
import { BottomSheet } from '../ui/BottomSheet';
import { CardList } from '../ui/Card';
import { createSheetComponent } from '../ui/createSheetComponent';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { useExceptionItems } from './useExceptionItems';
import { useStartNowItems } from './useStartNowItems';

/** Without `onSelect` the row only explains. */
function MenuRow({ item: { icon, title, subtitle, onSelect }, closeSheet }) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      titleColor={onSelect ? 'text' : 'textSecondary'}
      leading={<IconTile icon={icon} tone={onSelect ? 'accent' : 'neutral'} size={40} />}
      hasChevron={Boolean(onSelect)}
      onPress={onSelect && (() => closeSheet(onSelect))}
    />
  );
}

function DayMenuSheetContent({ sheet, onAddSession, ...exceptionHandlers }) {
  const date = sheet.payload;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const startNowItems = useStartNowItems(date);
  const exceptionItems = useExceptionItems(date, exceptionHandlers);
  const addSessionItem = {
    icon: icons.plus,
    title: t('plan.addSession'),
    subtitle: t('dayMenu.addSessionHint'),
    onSelect: () => onAddSession(date),
  };
  const availabilityItem = {
    icon: icons.calendarRange,
    title: t('dayMenu.availability'),
    onSelect: () => router.navigate('/availability'),
  };

  return (
    <BottomSheet sheet={sheet} title={getDayMenuTitle(date, today, { t, formatter })}>
      <CardList>
        {startNowItems.map((item) => (
          <MenuRow key={item.title} item={item} closeSheet={sheet.close} />
        ))}
        {[...exceptionItems, addSessionItem].map((item, index) => (
          <MenuRow key={index} item={item} closeSheet={sheet.replace} />
        ))}
      </CardList>
      <CardList>
        <MenuRow item={availabilityItem} closeSheet={sheet.close} />
      </CardList>
    </BottomSheet>
  );
}

/** The list of a `DayMenu`. `onChange` receives the new exceptions and a sentence on them. */
export const DayMenuSheet = createSheetComponent(DayMenuSheetContent);
