import { filterByPhrase } from '@picket/core';
import { useRef, useState } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';
import { space } from '../../theme';
import RadioRow from './RadioRow';
import Row from './Row';
import SearchField from './SearchField';
import Sheet from './Sheet';
import Words from './Words';

const SEARCHABLE_FROM = 12;

/**
 * A menu or a picker, which closes on a choice. Each option is a row's props with either its own
 * `onPress` or a `value` for `onChange`. A long list can be searched.
 */
export default function OptionSheet({ options, value, onChange, onClose, ...sheet }) {
  const [search, setSearch] = useState('');
  const afterDismissal = useRef(null);
  const shown = filterByPhrase(options, search, ({ label, detail = '' }) => `${label} ${detail}`);

  function close() {
    setSearch('');
    onClose();
  }

  function choose(act) {
    close();
    // iOS shows no dialog or share sheet until this one has gone.
    if (Platform.OS === 'ios') afterDismissal.current = act;
    else act();
  }

  function actOnChoice() {
    afterDismissal.current?.();
    afterDismissal.current = null;
  }

  function renderOption({ item: { value: optionValue, onPress, ...row } }) {
    if (onPress) return <Row trailing={null} {...row} onPress={() => choose(onPress)} />;
    return (
      <RadioRow chosen={optionValue === value} {...row} onPress={() => choose(() => onChange(optionValue))} />
    );
  }

  return (
    <Sheet scroll={false} onClose={close} onDismiss={actOnChoice} {...sheet}>
      {options.length >= SEARCHABLE_FROM && (
        <SearchField label="Search" value={search} onChange={setSearch} style={styles.search} />
      )}
      <FlatList
        data={shown}
        keyExtractor={(option) => String(option.value ?? option.label)}
        renderItem={renderOption}
        initialNumToRender={SEARCHABLE_FROM}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Words tone="muted" center style={styles.none}>
            Nothing matches
          </Words>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
  none: { padding: space.xl },
});
