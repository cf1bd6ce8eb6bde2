import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { space, themedStyles, TOUCH_TARGET } from '../../theme';
import { describeAlertHours, describeBoundary } from '../../utils/siteWords';
import FactLine from '../map/FactLine';
import { ActionButton, Icon, Panel, Stack, Touchable, Words } from '../ui';
import LastReport from './LastReport';
import OutlineTile from './OutlineTile';
import SiteCounts from './SiteCounts';

const SHORTCUTS = [
  { screen: 'Assets', label: 'Assets', icon: 'cube-outline' },
  { screen: 'Map', label: 'Map', icon: 'map-outline' },
  { screen: 'RollCall', label: 'Roll call', icon: 'checkmark-done' },
];

function SiteCard({ site, counts }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const open = (screen) => navigation.navigate(screen, { siteId: site.id });
  return (
    <Panel style={styles.card}>
      <Touchable flat onPress={() => open('SiteEdit')} style={styles.summary}>
        <Stack row>
          <OutlineTile boundary={site} size={60} />
          <View style={styles.titles}>
            <Words variant="heading" numberOfLines={2}>
              {site.name}
            </Words>
            <Words variant="small" tone="muted">
              {describeBoundary(site)}
            </Words>
          </View>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Stack>
        <SiteCounts counts={counts} />
        <Stack gap="xs">
          <LastReport at={site.lastReportAt} />
          {site.alertHours && <FactLine icon="time-outline">{describeAlertHours(site.alertHours)}</FactLine>}
          {!site.alertOnLeave && (
            <FactLine icon="notifications-off-outline" tone="warn">
              Leave alerts are off
            </FactLine>
          )}
        </Stack>
      </Touchable>
      <View style={styles.shortcuts}>
        {SHORTCUTS.map(({ screen, label, icon }) => (
          <ActionButton
            key={screen}
            kind="plain"
            size="small"
            icon={icon}
            label={label}
            aria-label={`${label}: ${site.name}`}
            onPress={() => open(screen)}
            style={styles.shortcut}
          />
        ))}
      </View>
    </Panel>
  );
}

export default memo(
  SiteCard,
  (before, after) => before.site === after.site && shallow(before.counts, after.counts),
);

const useStyles = themedStyles((colors) => ({
  card: { padding: 0 },
  summary: { gap: space.md, padding: space.lg, paddingBottom: space.md },
  titles: { flex: 1 },
  shortcuts: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.hairline },
  shortcut: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, paddingHorizontal: space.xs },
}));
