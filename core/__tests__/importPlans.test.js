import fc from 'fast-check';
import { assetFields, nameField, registerColumns, writeCsv } from '../src/index.js';
import { afterWrites, organizationOf, planOf, UUID } from './support/registers.js';

const BEACON_HEADER = 'Name,Serial,UUID,Major,Minor';
const beacon = (beaconMinor) => ({ beaconUuid: UUID, beaconMajor: 1, beaconMinor });
const reasonsOf = ({ skipped }) => skipped.map(({ row, reason }) => `${row}: ${reason}`);
const exportOf = ({ assets, tags }) => writeCsv(registerColumns(tags.byId), assets.items);

describe('a plan', () => {
  test('adds, changes and leaves alone, and an empty cell erases nothing', () => {
    const organization = organizationOf([
      { name: 'Drill', serial: 'D-1', notes: 'Blunt', tags: ['Tools'], ...beacon(1) },
      { name: 'Saw', serial: '007', tags: ['Tools'] },
    ]);
    const plan = planOf(
      'Name,Serial,Tags,Notes\nHammer drill,D-1,Hire,\nSaw,7,TOOLS,\nLadder,,hire,',
      organization,
    );

    expect(plan.added).toMatchObject([{ row: 4, isNew: true, values: { name: 'Ladder' } }]);
    expect(plan.unchanged).toEqual([{ row: 3, name: 'Saw' }]);
    expect(plan.newTags).toEqual(['Hire']);
    expect(plan.changed).toEqual([
      {
        row: 2,
        name: 'Hammer drill',
        id: 'asset-0',
        isNew: false,
        values: { name: 'Hammer drill', tags: ['Hire'] },
        changes: [
          { label: 'Name', from: 'Drill', to: 'Hammer drill' },
          { label: 'Tags', from: 'Tools', to: 'Hire' },
        ],
      },
    ]);
  });

  test.each([
    ['a running number', [{ name: 'Drill', serial: '12' }], 'Ladder,12'],
    ['a serial number that two makers share', [{ name: 'Drill', serial: 'A1' }], 'Drill,A1\nLadder,A1'],
    ['a name, when the serial numbers differ', [{ name: 'Ladder', serial: 'L1' }], 'Ladder,L2'],
  ])('does not take one asset for another by %s', (_, assets, rows) => {
    expect(planOf(`Name,Serial\n${rows}`, organizationOf(assets)).writes).toMatchObject([
      { name: 'Ladder', isNew: true },
    ]);
  });

  test('keeps twins with no serial number apart, and skips one that is listed twice', () => {
    const plan = planOf('Name,Serial\nClamp,\nClamp,\nDrill,D-1\nDRILL,d-1');
    expect(new Set(plan.added.map(({ id }) => id)).size).toBe(3);
    expect(reasonsOf(plan)).toEqual(['5: Row 4 has the same name and serial number.']);
  });

  test('gives a row’s beacon to a namesake that has none, and never replaces one by name alone', () => {
    const organization = organizationOf([{ name: 'Pallet' }, { name: 'Pallet', ...beacon(1) }]);
    const plan = planOf(`${BEACON_HEADER}\nPallet\nPallet,,${UUID},1,2\nPallet,,${UUID},1,3`, organization);
    expect(plan).toMatchObject({
      unchanged: [{ row: 2 }],
      changed: [{ row: 3, id: 'asset-0' }],
      added: [{ row: 4 }],
    });
  });

  test('counts matches by name alone, and can add them as new assets', () => {
    const text = 'Name,Serial\nClamp,\nDrill,D-1';
    const organization = afterWrites(organizationOf(), planOf(text).writes);
    expect(planOf(text, organization)).toMatchObject({ writes: [], matchedByName: 1 });

    const { writes } = planOf(text, { ...organization, trustNames: false });
    expect(afterWrites(organization, writes).assets.items.map(({ name }) => name)).toEqual([
      'Clamp',
      'Drill',
      'Clamp',
    ]);
  });

  test('gives a beacon to one asset only, and frees one that is replaced', () => {
    const organization = organizationOf([
      { name: 'Drill', ...beacon(1) },
      { name: 'Pump', serial: 'P-1', ...beacon(2) },
    ]);
    const rows = [
      ['Saw,', 1],
      ['Level,', 3],
      ['Mixer,', 3],
      ['Pump,P-1', 4],
      ['Torch,', 2],
    ];
    const text = [BEACON_HEADER, ...rows.map(([asset, minor]) => `${asset},${UUID},1,${minor}`)].join('\n');
    const plan = planOf(text, organization);

    expect(plan.writes.map(({ name }) => name)).toEqual(['Level', 'Pump', 'Torch']);
    expect(reasonsOf(plan)).toEqual([
      '2: Its beacon is already linked to “Drill”.',
      '4: Row 3 has the same beacon.',
    ]);
  });

  test('does not bring back a row whose asset was renamed in the app', () => {
    const [{ id }] = planOf('Name\nLadder').writes;
    const plan = planOf('Name\nLadder', organizationOf([{ id, name: 'Tall ladder' }]));
    expect(plan.writes).toEqual([]);
    expect(reasonsOf(plan)).toEqual([
      '2: It was imported before, and has since been edited. It is now “Tall ladder”.',
    ]);
  });

  test('does not let a copied row of an export overwrite its original', () => {
    const plan = planOf(
      'Name,Picket ID\nNew drill,asset-0\nDrill,asset-0',
      organizationOf([{ name: 'Drill' }]),
    );
    expect(plan.writes).toEqual([]);
    expect(reasonsOf(plan)).toEqual([expect.stringMatching(/^2: Another row has the same Picket ID/)]);
  });

  test('keeps a serial number whose last digits a spreadsheet turned to zeros', () => {
    const organization = organizationOf([{ name: 'Modem', serial: '8944123456789012345' }]);
    const plan = planOf('Name,Serial,Picket ID\nRouter,8944123456789010000,asset-0', organization);
    expect(plan.writes.map(({ values }) => values)).toEqual([{ name: 'Router' }]);
  });

  test('is blocked when a wrong column would make too many tags', () => {
    const rows = Array.from({ length: 1001 }, (_, n) => `Tool ${n},T${n}`);
    expect(planOf(['Name,Tags', ...rows].join('\n')).problem).toMatch(/would create 1,001 tags/);
    expect(planOf(['Name,Tags', ...rows.slice(1)].join('\n')).problem).toBeNull();
  });
});

test('an import that is cut short anywhere and run again ends as one whole run, and a third run writes nothing', () => {
  const row = fc.tuple(
    fc.constantFrom('Drill', 'drill', 'Saw', 'Clamp'),
    fc.constantFrom('', '', 'A-1', 'A-2', '12'),
    fc.constantFrom(',,', ',,', `${UUID},1,1`, `${UUID},1,2`, `${UUID},1,3`),
    fc.constantFrom('', 'Tools', 'IT'),
  );
  const contentsOf = ({ assets }) =>
    assets.items
      .map(({ name, serial, beaconMinor, tagIds }) => [name, serial, beaconMinor, tagIds].join())
      .sort();

  function resumesSoundly(rows, cut) {
    const text = [`${BEACON_HEADER},Tags`, ...rows].join('\n');
    const before = organizationOf([{ name: 'Pump', ...beacon(3) }]);
    const { writes } = planOf(text, before);
    const partial = afterWrites(before, writes.slice(0, cut));
    const resumed = afterWrites(partial, planOf(text, partial).writes);

    expect(contentsOf(resumed)).toEqual(contentsOf(afterWrites(before, writes)));
    expect(planOf(text, resumed).writes).toEqual([]);
  }
  fc.assert(fc.property(fc.array(row, { minLength: 1 }), fc.nat(10), resumesSoundly), {
    seed: 11,
    numRuns: 300,
  });
});

describe('an export', () => {
  test('keeps text from running as a formula or losing digits, and numbers as numbers', () => {
    const cells = [
      '=SUM(A1)',
      '+1',
      '-x',
      '@a',
      '=1\n2',
      '00123',
      '123456789012345',
      '12E3',
      'Drill',
      '42',
      -87.6,
      null,
    ];
    expect(writeCsv([['Cell', (cell) => cell]], cells).split('\r\n')).toEqual([
      '\ufeff"Cell"',
      ...[`"'=SUM(A1)"`, `"'+1"`, `"'-x"`, `"'@a"`, `"'=1\n2"`, `"'00123"`, `"'123456789012345"`, `"'12E3"`],
      ...['"Drill"', '"42"', '-87.6', '', ''],
    ]);
  });

  test('of any assets imports back unchanged', () => {
    const piece = fc.constantFrom(
      '=',
      "'",
      '"',
      ',',
      ';',
      '|',
      '\n',
      '\t',
      ' ',
      '\u00a0',
      '-',
      '0',
      'a',
      'e\u0308',
      '畴',
      '🔧',
      'Total',
      'N/A',
      'Name',
      '1E+5',
    );
    const text = (field) =>
      fc
        .array(piece, { maxLength: 5 })
        .map((pieces) => field.safeParse(pieces.join('')).data)
        .filter((value) => value !== undefined);
    const asset = fc.record({
      name: text(assetFields.name),
      serial: text(assetFields.serial),
      notes: text(assetFields.notes),
      tags: fc.array(text(nameField()), { maxLength: 3 }),
    });

    function survives(assets) {
      const organization = organizationOf(
        assets.map((each, n) => ({ ...each, ...(n % 2 && beacon(n - 1)) })),
      );
      const { writes, skipped, unchanged } = planOf(exportOf(organization), organization);
      expect({ writes, skipped, unchanged: unchanged.length }).toEqual({
        writes: [],
        skipped: [],
        unchanged: assets.length,
      });
    }
    fc.assert(fc.property(fc.array(asset, { minLength: 1, maxLength: 4 }), survives), {
      seed: 3,
      numRuns: 300,
    });
  });
});
