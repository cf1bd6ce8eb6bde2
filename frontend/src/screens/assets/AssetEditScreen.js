import { LIMITS } from '@picket/core';
import { Controller } from 'react-hook-form';
import AssetGate from '../../components/assets/AssetGate';
import BeaconFields from '../../components/assets/BeaconFields';
import TagPicker from '../../components/tags/TagPicker';
import { FormField, Page, SaveBar, Section, Stack } from '../../components/ui';
import { useAssetForm } from '../../hooks/assets/useAssetForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

function renderTags({ field, fieldState }) {
  const note =
    field.value.length > 0
      ? 'Staff with any of these tags see it and get its alerts.'
      : 'With no tag, only admins and managers see it.';
  return (
    <Section bare title="Tags" note={note}>
      <TagPicker value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
    </Section>
  );
}

function AssetForm({ asset, onClose }) {
  const form = useAssetForm(asset, () => onClose());
  useLeaveGuard(form.unsaved);

  return (
    <Page scroll title={asset ? 'Edit asset' : 'New asset'} onBack={onClose} footer={<SaveBar form={form} />}>
      <Stack gap="lg">
        <FormField form={form} name="name" label="Name" />
        <FormField
          form={form}
          name="serial"
          label="Serial number"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Stack>
      <Controller control={form.control} name="tagIds" render={renderTags} />
      <BeaconFields form={form} asset={asset} />
      <FormField
        multiline
        form={form}
        name="notes"
        label="Notes"
        placeholder={`Optional, up to ${LIMITS.notesLength} characters`}
      />
    </Page>
  );
}

export default function AssetEditScreen({ navigation, route }) {
  const assetId = route.params?.assetId;
  if (!assetId) return <AssetForm onClose={navigation.goBack} />;
  return (
    <AssetGate keep assetId={assetId} title="Edit asset">
      {(asset) => <AssetForm asset={asset} onClose={navigation.goBack} />}
    </AssetGate>
  );
}
