import { unique } from '@picket/core';
import { rawTimeZones } from '@vvo/tzdb';
import { useMemo, useState } from 'react';
import { cityOf, phoneTimeZone } from '../../utils/times';
import { OptionSheet, Row } from '../ui';

const UTC = { value: 'UTC', label: 'UTC', detail: 'Coordinated Universal Time' };

// Hermes cannot list its time zones, so the names come from a package.
const listZones = () => [
  UTC,
  ...rawTimeZones.map(({ name, alternativeName, countryName, mainCities }) => ({
    value: name,
    label: `${cityOf(name)}, ${countryName}`,
    detail: [alternativeName, ...mainCities.filter((city) => city && city !== cityOf(name))].join(' · '),
  })),
];

/** Every zone, led by the chosen one and this phone's own. */
function zoneOptions(chosen) {
  const zones = listZones();
  const leading = unique([chosen, phoneTimeZone()]);
  return [
    ...leading.map((value) => zones.find((zone) => zone.value === value) ?? { value, label: cityOf(value) }),
    ...zones.filter(({ value }) => !leading.includes(value)).sort((a, b) => (a.label < b.label ? -1 : 1)),
  ];
}

export default function TimeZoneRow({ value, onChange }) {
  const [choosing, setChoosing] = useState(false);
  const options = useMemo(() => zoneOptions(value), [value]);
  const [{ label, detail }] = options;
  return (
    <>
      <Row icon="globe" label={label} detail={detail} onPress={() => setChoosing(true)} />
      <OptionSheet
        visible={choosing}
        title="Time zone"
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
