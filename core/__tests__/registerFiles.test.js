import fc from 'fast-check';
import {
  assignColumn,
  checkRegisterFile,
  columnsProblem,
  matchColumns,
  readRegister,
  RegisterError,
} from '../src/index.js';
import { entriesOf, registerOf, UUID } from './support/registers.js';

const TABLE = [
  ['Name', 'Serial number', 'Tags', 'Beacon UUID', 'Major', 'Minor'],
  ['Säge, groß', 'SN-1', 'Tools', UUID, '0', '65535'],
  ['Drill 1/2"', '00123', 'Tools, IT', UUID, '1200', '40000'],
  ['Ladder', '', '', '', '', ''],
];
const VALUES = [
  {
    name: 'Säge, groß',
    serial: 'SN-1',
    tags: ['Tools'],
    beaconUuid: UUID,
    beaconMajor: 0,
    beaconMinor: 65535,
  },
  {
    name: 'Drill 1/2"',
    serial: '00123',
    tags: ['Tools', 'IT'],
    beaconUuid: UUID,
    beaconMajor: 1200,
    beaconMinor: 40000,
  },
  { name: 'Ladder' },
];

function csv(separator = ',', table = TABLE) {
  const needsQuotes = (cell) => cell.includes(separator.trim() || separator) || cell.includes('"');
  const write = (cell) => (needsQuotes(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
  return `${table.map((cells) => cells.map(write).join(separator)).join('\n')}\n`;
}

const valuesOf = (...args) => entriesOf(...args).map(({ values }) => values);
const reasonsOf = (text) => entriesOf(text).flatMap(({ row, reason }) => (reason ? `${row}: ${reason}` : []));
const fieldsOf = (header) =>
  matchColumns(registerOf(`${header}\n${header.replace(/[^,]+/g, 'x')}`)).map(({ field }) => field);

describe('a file as spreadsheets and people save it', () => {
  test.each([
    ['clean', csv()],
    ['with semicolons', csv(';')],
    ['with tabs', csv('\t')],
    ['with a space after each separator', csv(', ')],
    ['with a byte-order mark', `\ufeff${csv()}`],
    ['with CRLF', csv().replaceAll('\n', '\r\n')],
    ['with mixed line ends', csv().replace('\n', '\r').replace('\n', '\r\n')],
    ['under a title', `Equipment, all sites\n\n${csv(';')}`],
    ['under a title that is also a column name', `Equipment,,,,,\nName:,Ann,,,,\n${csv()}`],
    ['under a line that names the separator', `sep=;\n${csv(';')}`],
    ['with empty rows', `${csv().replaceAll('\n', '\n,,,,,\n \n')}\n\n`],
    [
      'with headers in another case and spelling',
      csv(',', [['ITEM_NAME ', 's/n', 'category', 'uuid', 'MAJOR', 'minor'], ...TABLE.slice(1)]),
    ],
    [
      'with its columns reversed',
      csv(
        ',',
        TABLE.map((cells) => [...cells].reverse()),
      ),
    ],
    ['with bare capital UUIDs', csv().replaceAll(UUID, UUID.replaceAll('-', '').toUpperCase())],
    ['with split accents and no-break spaces', csv().normalize('NFD').replace(', g', ',\u00a0g')],
    [
      'with formatted numbers',
      csv(';').replace('65535', '65 535').replace('1200', '1.200E+03').replace('40000', '40000.0'),
    ],
    ['with failed formulas', csv().replace('Ladder,,,,,', 'Ladder,#REF!,#NV,#N/A,#N/A,#VALUE!')],
    ['with text kept by a formula', csv().replace('00123', '="00123"')],
    ['with invisible marks', csv().replaceAll('Tools', 'Tools\u200b').replace('Major', '\u200eMajor')],
    ['with numbers marked as hexadecimal', csv().replace('65535', '0xFFFF').replace('1200', '0X04b0')],
    ['with words for nothing', csv().replace('Ladder,,,,,', 'Ladder,N/A,-,none,-,-')],
  ])('reads the same %s', (_, text) => expect(valuesOf(text)).toEqual(VALUES));

  test('needs no header when its rows hold beacons', () => {
    expect(valuesOf('Säge, groß;00112233-4455-6677-8899-AABBCCDDEEFF;0;65535')).toEqual([
      { name: 'Säge, groß', beaconUuid: UUID, beaconMajor: 0, beaconMinor: 65535 },
    ]);
  });

  test('reads hexadecimal where the header says so, though every digit is decimal', () => {
    const text = `Name,UUID,Major (HEX),minor_hex\nSaw,${UUID},2711,0010\nAxe,,,\nBar,${UUID},1,1.00E+02`;
    expect(valuesOf(text)).toEqual([
      { name: 'Saw', beaconUuid: UUID, beaconMajor: 10_001, beaconMinor: 16 },
      { name: 'Axe' },
      undefined,
    ]);
    expect(reasonsOf(text)).toEqual([expect.stringMatching(/^4: Minor is “0x1.00E\+02”/)]);
  });

  test.each(['no serial', 'No S/N', 'Not available', 'n.a.', '0', 'xxx', 'ohne'])(
    'does not take %j for a serial number',
    (words) => {
      expect(valuesOf(`Name,Serial\nClamp,${words}\nVice,NO 12`)).toEqual([
        { name: 'Clamp' },
        { name: 'Vice', serial: 'NO 12' },
      ]);
    },
  );

  test('does not take the labels of a title block for its header', () => {
    expect(valuesOf('Name:,Ann,Department:,Plant\n\nItem,Make,Cost\nDrill,Acme,3')).toEqual([
      { name: 'Drill' },
    ]);
  });

  test('keeps the commas in a single column of names', () => {
    expect(valuesOf('Our tools\nName\nSäge, groß\nDrill')).toEqual([
      { name: 'Säge, groß' },
      { name: 'Drill' },
    ]);
    expect(valuesOf('Name\nSaw, big\nSaw, small\nDrill, red')).toEqual([
      { name: 'Saw, big' },
      { name: 'Saw, small' },
      { name: 'Drill, red' },
    ]);
  });

  test('with unknown headers, does not take a later row for its header', () => {
    const { rows, titleRows } = registerOf('Nazwa;Rodzaj\nWiertarka;Sprzęt\nPiła;Tool');
    expect([titleRows, rows[0].cells]).toEqual([[], ['Nazwa', 'Rodzaj']]);
  });
});

describe('columns', () => {
  test.each([
    ['Asset ID,Asset Name,Serial #,Model,Description', [null, 'name', 'serial', null, 'notes']],
    ['Asset No.,Description,Cost', ['serial', 'name', null]],
    ['ID,Bezeichnung,Seriennummer,Kategorie', [null, 'name', 'serial', 'tags']],
    ['UUID,Title (required)', [null, 'name']],
  ])('%s are matched by their usual names', (header, fields) => expect(fieldsOf(header)).toEqual(fields));

  test.each([
    ['Item,Description\n1,Drill\n2,Saw\nTotal,', { name: 'Drill' }],
    ['Item,Description\nDrill,Blunt', { name: 'Drill', notes: 'Blunt' }],
    ['Name,Model\n101,Van', { name: '101' }],
    ['Tag,Name\nT-01,Drill\nT-02,Saw\nT-03,Axe', { name: 'Drill', serial: 'T-01' }],
    ['Tag,Name\nCrew 1,Drill\nCrew 2,Saw\nCrew 3,Axe', { name: 'Drill', tags: ['Crew 1'] }],
  ])('with two meanings are told by their cells in %j', (text, values) => {
    expect(valuesOf(text)[0]).toEqual(values);
  });

  test('can be corrected, and several can feed the tags and the notes', () => {
    const corrections = [
      [1, 'name'],
      [3, 'tags'],
      [5, 'notes'],
    ];
    const correct = (columns) => corrections.reduce((all, change) => assignColumn(all, ...change), columns);
    expect(valuesOf('Name,Called,Tags,Crew,Notes,Make\nX1,Drill,Tools,Roofers,Blunt,Acme', correct)).toEqual([
      { name: 'Drill', tags: ['Tools', 'Roofers'], notes: 'Blunt\nMake: Acme' },
    ]);
  });

  test.each([
    ['Drill,Blunt', /check that the first row is not an asset/],
    ['Serial,Tags', /holds each asset's name/],
    ['Name,Beacon UUID,Major', /column for Minor/],
  ])('%s are not enough', (header, problem) => {
    expect(columnsProblem(matchColumns(registerOf(`${header}\nx,x`)))).toMatch(problem);
  });
});

describe('a bad row is skipped alone, by its number in the spreadsheet', () => {
  test.each([
    [',S1,,,,', 'It has no name.'],
    [`${'x'.repeat(81)},,,,,`, `Name is “${'x'.repeat(40)}…”. At most 80 characters.`],
    [`Saw,,${'t'.repeat(41)},,,`, `A tag is “${'t'.repeat(40)}…”. At most 40 characters.`],
    ['Saw,,,0011,1,2', 'Beacon UUID is “0011”. A UUID has 32 characters from 0–9 and A–F.'],
    [`Saw,,,${UUID},65536,2`, 'Major is “65536”. Major must be a whole number from 0 to 65,535.'],
    [`Saw,,,${UUID},1,40.000`, 'Minor is “40.000”. Minor must be a whole number from 0 to 65,535.'],
    [`Saw,,,${UUID},1,6.55E+04`, 'Minor is “6.55E+04”. Minor must be a whole number from 0 to 65,535.'],
    [`Saw,,,${UUID},1,`, 'Minor is empty. A beacon needs a UUID, a major and a minor.'],
    [
      'Saw,1.23457E+14,,,,',
      'A spreadsheet rounded its serial number to “1.23457E+14”. Format that column as text.',
    ],
    [
      `Saw, big,,,${UUID},1,2`,
      'It has more cells than the first row. Put quotation marks around text that holds a separator.',
    ],
    [TABLE[0].join(), 'It repeats the column names.'],
    ['Total,,,,1200,', 'It is a row of totals.'],
  ])('%s', (row, reason) => {
    const text = `Title\n\n${csv()}"Two\nlines"\n${row}\nLast`;
    expect(reasonsOf(text)).toEqual([`8: ${reason}`]);
    expect(valuesOf(text).filter(Boolean)).toEqual([...VALUES, { name: 'Two lines' }, { name: 'Last' }]);
  });
});

describe('a file is refused with its cause', () => {
  test.each([
    ['in a Windows code page', Buffer.from(csv(), 'latin1'), /not UTF-8.*CSV UTF-8/],
    ['in UTF-16', Buffer.from(`\ufeff${csv()}`, 'utf16le'), /not UTF-8/],
    ['when empty', Buffer.from('\n \n'), /is empty/],
    ['with only a header', Buffer.from('Name,Tags\n'), /no assets/],
    [
      'with a quote that would swallow rows',
      Buffer.from('Name,Tags\nA,x\n"B,x\nC,x'),
      /^Row 3 has a quotation mark/,
    ],
    ['with 20,001 rows', Buffer.from(`Name\n${'Saw\n'.repeat(20_001)}`), /more than 20,000 rows/],
    [
      'with 201 columns',
      Buffer.from(`Name${',x'.repeat(200)}\nSaw${',x'.repeat(200)}`),
      /more than 200 columns/,
    ],
  ])('%s', (_, bytes, cause) => expect(() => readRegister(bytes)).toThrow(cause));

  test('by its size or kind, unread', () => {
    expect(() => checkRegisterFile({ name: 'a.csv', size: 10_000_001 })).toThrow(/over 10 MB/);
    expect(() => checkRegisterFile({ name: 'a.XLSX', size: 1 })).toThrow(/workbook/);
    expect(() => checkRegisterFile({ name: 'a.CSV', size: 10_000_000 })).not.toThrow();
  });

  test('but not at exactly 20,000 rows', () => {
    expect(registerOf(`Title\nName,Tags\n${'Saw,x\n\n'.repeat(20_000)}`).rows).toHaveLength(20_001);
  });
});

test('any text gives a refusal, or else values or a reason for every row', () => {
  const piece = fc.constantFrom(
    'Name',
    'Tags',
    'Major',
    UUID,
    'a',
    '1',
    ',',
    ';',
    '\t',
    '"',
    ' ',
    '\n',
    '\r',
    "'",
    '=',
  );
  const readsSoundly = (pieces) => {
    try {
      return entriesOf(pieces.join('')).every(
        ({ values, reason }) => Boolean(values?.name) !== Boolean(reason),
      );
    } catch (error) {
      return error instanceof RegisterError;
    }
  };
  fc.assert(fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), readsSoundly), {
    seed: 7,
    numRuns: 300,
  });
});
