import { View } from 'react-native';
import { space } from '../../theme';

function spacedBy(height) {
  const Separator = () => <View style={{ height }} />;
  return {
    ItemSeparatorComponent: Separator,
    ListHeaderComponentStyle: { paddingBottom: height },
    ListFooterComponentStyle: { paddingTop: height },
  };
}

/**
 * The props that space a FlatList's rows. A `gap` style will not do: when the edge of the list's window falls
 * into a gap, the list finds no row there and mounts them all.
 */
export const listSpacing = { sm: spacedBy(space.sm), md: spacedBy(space.md) };
