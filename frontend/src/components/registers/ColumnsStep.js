import { assetRowsOf, columnsProblem, countOf, readEntries, REGISTER_FIELDS } from '@picket/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAssets, useTags } from '../../context/OrgDataContext';
import { useStepBack } from '../../hooks/useStepBack';
import { ActionButton, Banner, OfflineBanner, OptionSheet, Page, Section, SwitchRow } from '../ui';
import ColumnRow from './ColumnRow';

const FIELD_HINTS = {
  tags: 'Takes several columns. Missing tags are created',
  notes: 'Takes several columns',
  id: 'From a file that Picket exported',
};
const FIELD_OPTIONS = [
  { value: null, label: 'Leave out' },
  ...Object.entries(REGISTER_FIELDS).map(([value, { label }]) => ({
    value,
    label,
    detail: FIELD_HINTS[value],
  })),
];

function titleNote({ rows, titleRows }) {
  if (titleRows.length === 0) return null;
  return `The table starts at row ${rows[0].row}. What stands above it is left out.`;
}

export default function ColumnsStep({ picker, onPreview }) {
  const { name, register, columns } = picker.file;
  const assets = useAssets();
  const tags = useTags();
  const [asked, setAsked] = useState({ column: null, open: false });
  const [planning, setPlanning] = useState(false);
  useStepBack(picker.close);

  // A long register holds the thread for seconds on a phone, so the button shows that it is busy first.
  const preview = useEffectEvent(() =>
    onPreview({ entries: readEntries(register, columns), assets, tags, trustNames: true }),
  );
  useEffect(() => {
    if (!planning) return undefined;
    const frame = requestAnimationFrame(() => preview());
    return () => cancelAnimationFrame(frame);
  }, [planning]);

  // A plan is only as good as the list that it is compared with.
  const offline = assets.offline || tags.offline;
  const problem = columnsProblem(columns);
  const footer = (
    <>
      {offline && <OfflineBanner detail="connect to go on" />}
      {problem && <Banner tone="warn" message={problem} />}
      <ActionButton
        label="Preview"
        disabled={offline || Boolean(problem)}
        busy={planning || assets.syncing || tags.syncing}
        onPress={() => setPlanning(true)}
      />
    </>
  );

  return (
    <Page
      scroll
      title="Check the columns"
      subtitle={`${countOf(assetRowsOf(register).length, 'row')} in ${name}`}
      onBack={picker.close}
      footer={footer}
    >
      <Section title="What each column becomes">
        {columns.map((column) => (
          <ColumnRow key={column.index} column={column} onPress={() => setAsked({ column, open: true })} />
        ))}
      </Section>
      <Section note={titleNote(register)}>
        <SwitchRow
          label={`Row ${register.rows[0].row} names the columns`}
          detail="Turn this off if that row is an asset."
          value={register.hasHeader}
          onChange={picker.setHasHeader}
        />
      </Section>
      <OptionSheet
        visible={asked.open}
        title={`Import “${asked.column?.header}” as`}
        options={FIELD_OPTIONS}
        value={asked.column?.field}
        onChange={(field) => picker.assign(asked.column.index, field)}
        onClose={() => setAsked({ ...asked, open: false })}
      />
    </Page>
  );
}
