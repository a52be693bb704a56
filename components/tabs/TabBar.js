import { Platform, View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { CONTENT_COLUMN, RADIUS, SPACING } from '../../theme/tokens';
import { TimerBar } from '../timer/TimerBar';
import { TimerMonitor } from '../timer/TimerMonitor';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TABS_BY_ROUTE = {
  index: { labelKey: 'tabs.plan', icon: icons.calendarDays },
  subjects: { labelKey: 'tabs.subjects', icon: icons.libraryBig },
  timer: { labelKey: 'tabs.timer', icon: icons.timer },
  settings: { labelKey: 'tabs.settings', icon: icons.settings },
};

// iOS has no trait for `tab` or `tablist`. VoiceOver announces the buttons of a tab bar as tabs.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const TAB_LIST_PROPS =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

// Four labels must share the width. On iOS a long press shows the label in full size.
const MAX_FONT_SCALE = 1.3;

function TabButton({ routeName, isSelected, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { labelKey, icon } = TABS_BY_ROUTE[routeName];
  const label = t(labelKey);
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Touchable
      role={TAB_ROLE}
      label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(routeName)}
      style={styles.tab}
    >
      <Icon
        icon={icon}
        color={color}
        size={22}
        style={[styles.indicator, isSelected && styles.selectedIndicator]}
      />
      <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The `tabBar` of the tab navigator, whose props it takes. */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const isTimerTabSelected = state.routes[state.index].name === 'timer';

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <TimerMonitor />
      {!isTimerTabSelected && <TimerBar onPress={() => navigation.navigate('timer')} />}
      <View testID="tab-bar" {...TAB_LIST_PROPS} style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeName={route.name}
            isSelected={index === state.index}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  // Android drops the corner radius of a view that gains a background later, so it always has one.
  indicator: {
    width: 58,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.accentMuted },
}));
