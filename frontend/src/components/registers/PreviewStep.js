import { countOf, nameSome } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStepBack } from '../../hooks/useStepBack';
import { ActionButton, Banner, CardList, CountTabs, Page, Section, Stack, SwitchRow, Words } from '../ui';
import PlanRow from './PlanRow';

const OUTCOMES = {
  added: { label: 'To add', tone: 'good', none: 'No asset will be added.' },
  changed: { label: 'To change', tone: 'brand', none: 'No asset will be changed.' },
  skipped: { label: 'Skipped', tone: 'warn', none: 'No row is skipped.' },
};

export default function PreviewStep({ file, plan, trustNames, onTrustNames, onBack, onImport }) {
  const navigation = useNavigation();
  const { writes, unchanged, newTags, matchedByName, problem } = plan;
  const tabs = Object.entries(OUTCOMES).map(([value, look]) => ({
    ...look,
    value,
    count: plan[value].length,
  }));
  const [outcome, setOutcome] = useState(tabs.find(({ count }) => count > 0)?.value ?? 'added');
  useStepBack(onBack);

  const summary = (
    <Stack>
      <CountTabs label="Rows to show" tabs={tabs} value={outcome} onChange={setOutcome} />
      {unchanged.length > 0 && (
        <Banner tone="good" title={`${countOf(unchanged.length, 'row is', 'rows are')} already in Picket`} />
      )}
      {(matchedByName > 0 || !trustNames) && (
        <Section>
          <SwitchRow
            label="Same name, same asset"
            detail={
              trustNames
                ? `${countOf(matchedByName, 'row matches', 'rows match')} by name alone. Turn this off to add new assets instead.`
                : 'A row that matches by name alone is added as a new asset.'
            }
            value={trustNames}
            onChange={onTrustNames}
          />
        </Section>
      )}
      {newTags.length > 0 && (
        <Banner icon="pricetags" title={countOf(newTags.length, 'new tag')} message={nameSome(newTags, 8)} />
      )}
    </Stack>
  );
  const footer =
    writes.length === 0 ? (
      <ActionButton label="Close" kind="tinted" onPress={navigation.popToTop} />
    ) : (
      <>
        {problem && <Banner tone="warn" message={problem} />}
        <ActionButton
          label={`Import ${countOf(writes.length, 'asset')}`}
          disabled={Boolean(problem)}
          onPress={onImport}
        />
      </>
    );

  return (
    <Page
      title={writes.length > 0 ? 'Preview' : 'Nothing to import'}
      subtitle={file.name}
      onBack={onBack}
      footer={footer}
    >
      <CardList
        data={plan[outcome]}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) => <PlanRow entry={item} />}
        ListHeaderComponent={summary}
        ListEmptyComponent={
          <Stack grow justify="center">
            <Words tone="muted" center>
              {OUTCOMES[outcome].none}
            </Words>
          </Stack>
        }
      />
    </Page>
  );
}
