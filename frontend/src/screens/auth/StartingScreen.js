import { ActivityIndicator } from 'react-native';
import { Mark, Page, Stack } from '../../components/ui';
import { useColors } from '../../theme';

export default function StartingScreen() {
  const colors = useColors();
  return (
    <Page>
      <Stack grow gap="xl" align="center" justify="center">
        <Mark size={88} />
        <ActivityIndicator aria-label="Opening Picket" color={colors.fill} />
      </Stack>
    </Page>
  );
}
