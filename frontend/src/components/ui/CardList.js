import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { listSpacing } from './listSpacing';

// A search or a filter replaces every mounted card, so few are mounted until the list is scrolled.
const SCREENS_MOUNTED = { atTop: 2, scrolled: 7 };
const CARDS_ON_A_SCREEN = 8;

const idOf = (item) => item.id;

/** A FlatList with the padding and spacing of a page of cards. */
export default function CardList({ gap = 'md', contentContainerStyle, ...list }) {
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
      {...listSpacing[gap]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  cards: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
});
