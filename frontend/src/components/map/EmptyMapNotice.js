import { seesNothing } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { ASK_FOR_A_TAG } from '../../constants/roles';
import { useSites } from '../../context/OrgDataContext';
import { useHasRole, useMember } from '../../context/SessionContext';
import { space, themedStyles } from '../../theme';
import { Banner } from '../ui';

/** Says why the map has no pins, and what to do about it. */
export default function EmptyMapNotice({ filtering: { isFiltered, clear } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasSites = useSites(({ items }) => items.length > 0);
  const member = useMember();
  const canDraw = useHasRole('manager');

  function notice() {
    if (isFiltered)
      return { icon: 'funnel', title: 'Nothing matches', action: { label: 'Show all', onPress: clear } };
    if (canDraw && !hasSites) {
      const action = { label: 'Add site', onPress: () => navigation.navigate('SiteEdit') };
      return { icon: 'shapes', title: 'No sites yet', message: 'Draw your first one.', action };
    }
    return {
      icon: 'radio',
      title: 'No pins yet',
      message: seesNothing(member) ? ASK_FOR_A_TAG : 'An asset shows here once a phone has heard its beacon.',
    };
  }

  return <Banner {...notice()} style={styles.notice} />;
}

const useStyles = themedStyles((colors) => ({
  notice: { marginHorizontal: space.lg, marginTop: space.sm, boxShadow: colors.floatingShadow },
}));
