import { View } from 'react-native';
import { space } from '../../theme';

/** Spaces its children by a theme step, down the page or with `row` across it. `grow` fills the parent. */
export default function Stack({
  row,
  wrap,
  grow,
  gap = 'md',
  align = row ? 'center' : 'stretch',
  justify,
  style,
  ...rest
}) {
  const layout = {
    flexDirection: row ? 'row' : 'column',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}
