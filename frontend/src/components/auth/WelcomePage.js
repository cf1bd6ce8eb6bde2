import { View } from 'react-native';
import { corner, space, themedStyles } from '../../theme';
import { IconDisc, Mark, Page, Stack, Words } from '../ui';

/** The frame of the screens before a membership. With no `icon` it shows Picket's mark and a large title. */
export default function WelcomePage({ icon, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Page scroll>
        <Stack gap="lg" justify="center" style={styles.content}>
          <Stack align="center" gap="sm" style={styles.head}>
            {icon ? <IconDisc icon={icon} size={64} /> : <Mark size={72} />}
            <Words role="heading" aria-level={1} variant={icon ? 'title' : 'hero'} center>
              {title}
            </Words>
            <Words tone="muted" center style={styles.message}>
              {message}
            </Words>
          </Stack>
          {children}
        </Stack>
      </Page>
      <View style={[styles.disc, styles.outerDisc]} />
      <View style={[styles.disc, styles.innerDisc]} />
    </View>
  );
}

const inCorner = (size) => ({ width: size, height: size, top: -size / 2, right: -size / 2 });

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1, paddingHorizontal: space.sm, paddingTop: space.lg },
  head: { marginBottom: space.sm },
  message: { alignSelf: 'stretch' },
  disc: {
    position: 'absolute',
    borderRadius: corner.round,
    backgroundColor: colors.fill,
    opacity: 0.06,
    pointerEvents: 'none',
  },
  outerDisc: inCorner(340),
  innerDisc: inCorner(200),
}));
