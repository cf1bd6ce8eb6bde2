import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon, Touchable, Words } from '../components/ui';
import { useWindowInsets } from '../context/WindowInsetsContext';
import { corner, space, themedStyles } from '../theme';
import { routes } from './routes';

const FULL_SCREENS = new Set(routes.filter((route) => route.fullScreen).map((route) => route.name));

function Tab({ title, icon, tabBarBadge: badge, tabBarAccessibilityLabel, active, onPress }) {
  const styles = useStyles();
  const tone = active ? 'brand' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={tabBarAccessibilityLabel ?? title}
      aria-selected={active}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.halo, active && styles.activeHalo]}>
        <Icon name={active ? icon : `${icon}-outline`} size={22} tone={tone} />
        {badge ? (
          <View style={styles.count}>
            <Words variant="tiny" tone="onFill" maxFontSizeMultiplier={1.1}>
              {badge}
            </Words>
          </View>
        ) : null}
      </View>
      <Words variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </Words>
    </Touchable>
  );
}

export default function BottomBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  const insets = useWindowInsets();
  const current = state.routes[state.index];
  if (FULL_SCREENS.has(getFocusedRouteNameFromRoute(current))) return null;

  function open(route) {
    // The tab's stack hears this, and returns to its first screen on a second press.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== current) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      {state.routes.map((route) => (
        <Tab
          key={route.key}
          {...descriptors[route.key].options}
          active={route === current}
          onPress={() => open(route)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  halo: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
  activeHalo: { backgroundColor: colors.tones.brand.tint },
  count: {
    position: 'absolute',
    top: -5,
    left: 29,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.alarm,
  },
}));
