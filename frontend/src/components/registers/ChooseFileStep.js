import { formatNumber, LIMITS, REGISTER_FIELDS, registerColumns } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { useExport } from '../../hooks/registers/useExports';
import { ActionButton, Banner, Page, Row, Section, Stack, Words } from '../ui';
import ExampleSheet from './ExampleSheet';

const TEMPLATE_FIELDS = Object.keys(REGISTER_FIELDS).filter((field) => field !== 'id');
const template = () => ({
  title: 'Picket template',
  columns: registerColumns(new Map(), TEMPLATE_FIELDS),
  records: [],
});

export default function ChooseFileStep({ picker: { refusal, reading, choose } }) {
  const navigation = useNavigation();
  const exportTemplate = useExport(template);
  const footer = (
    <>
      {refusal && <Banner tone="bad" title={`Couldn't import ${refusal.name}`} message={refusal.message} />}
      <ActionButton label="Choose a CSV file" icon="document-attach" busy={reading} onPress={choose} />
    </>
  );

  return (
    <Page scroll title="Import assets" onBack={navigation.goBack} footer={footer}>
      <Stack gap="xs">
        <Words role="heading" aria-level={2} variant="title">
          Bring in the list you have
        </Words>
        <Words tone="muted">
          Save your register as CSV, one asset a row. Only the name is needed, and you see every change before
          it is made.
        </Words>
      </Stack>
      <ExampleSheet />
      <Section
        note={`Up to ${formatNumber(LIMITS.importRows)} rows and ${LIMITS.importBytes / 1e6} MB a file.`}
      >
        <Row
          icon="bluetooth"
          label="No beacons in it?"
          detail="Link them afterwards, by holding each to the phone."
        />
        <Row icon="sync" label="Safe to repeat" detail="The same file never adds an asset twice." />
        <Row
          icon="download"
          label="Get a template"
          detail="An empty file with every column."
          onPress={() => exportTemplate.run()}
        />
      </Section>
    </Page>
  );
}
