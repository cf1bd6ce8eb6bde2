import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../theme';

const idOf = (item) => item.id;

/** A FlatList with the padding and spacing of a page of cards. */
export default function CardList({ contentContainerStyle, ...list }) {
  return (
    <FlatList
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.cards, contentContainerStyle]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  cards: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
});
