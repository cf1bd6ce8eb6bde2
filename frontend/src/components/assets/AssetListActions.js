import { countOf } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useHasRole } from '../../context/SessionContext';
import { useExportAssets } from '../../hooks/registers/useExports';
import { OptionSheet, RoundButton, Stack } from '../ui';

export default function AssetListActions({ view, onSelect }) {
  const { navigate } = useNavigation();
  const canManage = useHasRole('manager');
  const exporting = useExportAssets();
  const [open, setOpen] = useState(false);

  const forManagers = [
    {
      icon: 'checkbox',
      label: 'Select assets',
      detail: 'Tag or delete many at once',
      onPress: onSelect,
    },
    {
      icon: 'document-text',
      label: 'Import from CSV',
      detail: 'Bring in a list that you already keep',
      onPress: () => navigate('ImportAssets'),
    },
    {
      icon: 'bluetooth',
      label: 'Link beacons',
      detail: 'Step through assets that have none',
      onPress: () => navigate('LinkBeacons'),
    },
  ];
  const forEveryone = [
    {
      icon: 'checkmark-done',
      label: 'Roll call',
      detail: 'Walk a site and tick off what is there',
      onPress: () => navigate('RollCall', { siteId: view.filters.siteId ?? undefined }),
    },
    {
      icon: 'share-outline',
      label: 'Export as CSV',
      detail: `The ${countOf(view.shown.length, 'asset')} in this list`,
      onPress: () => exporting.run(view.shown),
    },
  ];

  return (
    <Stack row gap="sm">
      <RoundButton kind="tinted" icon="ellipsis-horizontal" label="More" onPress={() => setOpen(true)} />
      {canManage && (
        <RoundButton kind="primary" icon="add" label="Add asset" onPress={() => navigate('AssetEdit')} />
      )}
      <OptionSheet
        title="More"
        visible={open}
        options={canManage ? [...forManagers, ...forEveryone] : forEveryone}
        onClose={() => setOpen(false)}
      />
    </Stack>
  );
}
