import { countOf, formatNumber } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useExport } from '../../hooks/registers/useExports';
import { space } from '../../theme';
import { SKIPPED_COLUMNS } from '../../utils/exportColumns';
import { ActionButton, Banner, CardList, FactStrip, IconDisc, Page, Stack, Words } from '../ui';
import PlanRow from './PlanRow';

export default function ResultStep({ file, plan, refused }) {
  const navigation = useNavigation();
  const refusedIds = new Set(refused.map(({ id }) => id));
  const [added, changed] = [plan.added, plan.changed].map((rows) =>
    rows.filter(({ id }) => !refusedIds.has(id)),
  );
  const skipped = [...plan.skipped, ...refused].sort((a, b) => a.row - b.row);
  const unlinked = added.filter(({ values }) => !values.beaconUuid).length;
  const exportSkipped = useExport(() => ({
    title: 'Skipped rows',
    columns: SKIPPED_COLUMNS,
    records: skipped,
  }));

  const summary = (
    <Stack gap="lg">
      <Stack gap="sm" align="center" style={styles.hero}>
        <IconDisc icon="checkmark" tone="good" size={80} />
        <Words role="heading" aria-level={2} variant="title" center>
          {`${countOf(added.length + changed.length, 'asset')} imported`}
        </Words>
        {unlinked > 0 && (
          <Words tone="muted" center>
            {`${countOf(unlinked, 'has', 'have')} no beacon yet. Picket watches an asset once its beacon is linked.`}
          </Words>
        )}
      </Stack>
      <FactStrip
        facts={[
          { label: 'Added', value: formatNumber(added.length) },
          { label: 'Changed', value: formatNumber(changed.length) },
          { label: 'Skipped', value: formatNumber(skipped.length) },
        ]}
      />
      {skipped.length > 0 && (
        <Banner
          tone="warn"
          message="Mend these rows in your file and import it again."
          action={{
            label: 'Export',
            icon: 'share-outline',
            busy: exportSkipped.busy,
            onPress: exportSkipped.run,
          }}
        />
      )}
    </Stack>
  );
  const footer = (
    <Stack row gap="sm">
      <ActionButton
        label="Done"
        kind={unlinked > 0 ? 'tinted' : 'primary'}
        onPress={navigation.goBack}
        style={styles.grown}
      />
      {unlinked > 0 && (
        <ActionButton
          label="Link beacons"
          icon="bluetooth"
          onPress={() => navigation.replace('LinkBeacons')}
          style={styles.grown}
        />
      )}
    </Stack>
  );

  return (
    <Page title="Import assets" subtitle={file.name} onBack={navigation.goBack} footer={footer}>
      <CardList
        data={skipped}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) => <PlanRow entry={item} />}
        ListHeaderComponent={summary}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: space.lg },
  grown: { flexGrow: 1 },
});
