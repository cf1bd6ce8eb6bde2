import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../theme';

// A search or a filter replaces every mounted card, so few are mounted until the list is scrolled.
const SCREENS_MOUNTED = { atTop: 2, scrolled: 7 };
const CARDS_ON_A_SCREEN = 8;

const idOf = (item) => item.id;

/** A FlatList with the padding and spacing of a page of cards. */
export default function CardList({ contentContainerStyle, ...list }) {
  const [isAtTop, setIsAtTop] = useState(true);
  return (
    <FlatList
      strictMode
      initialNumToRender={CARDS_ON_A_SCREEN}
      maxToRenderPerBatch={CARDS_ON_A_SCREEN}
      windowSize={isAtTop ? SCREENS_MOUNTED.atTop : SCREENS_MOUNTED.scrolled}
      onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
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
