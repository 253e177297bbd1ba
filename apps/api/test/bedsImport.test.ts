import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { startWorld } from './world';

const world = await startWorld();
const HEADINGS = 'Name,Mobile,Room,Joining Date,Rent,Deposit,Balance';

async function givenPg(numbers = ['G05', '204-A']) {
  const { owner, pg, rooms } = await world.givenLivePg({ rooms: numbers.map((number) => ({ number })) });
  const path = `/owner/pgs/${pg.id}`;
  return {
    owner,
    rooms,
    send: (content: string | Uint8Array, query = '') =>
      owner.upload(`${path}/residents/import${query}`, {
        name: 'sheet',
        base64: Buffer.from(content).toString('base64'),
      }),
    free: async () => (await owner.must.get(`${path}/grid`)).free,
    stays: async () => (await owner.must.get('/bookings')).items as { id: string; guestName: string }[],
  };
}

const preview = async (content: string | Uint8Array) =>
  (await (await givenPg()).send(content, '?dryRun=true')).body;

const error = (row: number, text: string) => ({ row, message: expect.stringContaining(text) as string });

const RAVI = {
  name: 'Ravi Kumar',
  phone: '+919876543210',
  room: 'G05',
  checkIn: '2026-03-05',
  monthlyRent: 7500,
};

test.each([
  ['commas', `${HEADINGS}\nRavi Kumar,9876543210,G05,05-03-2026,"₹7,500",,`],
  [
    'semicolons under a title',
    'Lakeview PG, March\r\n\r\nTENANT;Contact;Room No;DOJ;rent\r\n;;;;\r\nRavi Kumar;98765 43210;g05;5/3/26;Rs. 7500/-\r\nTotal;;;;7500',
  ],
  [
    'tabs after a BOM',
    '\ufeffResident\tPhone\tRoom\tMove-in\tRent\n Ravi Kumar \t+91 9876543210\tG-05\t5 Mar 2026\t7,500',
  ],
  ['Devanagari digits', `${HEADINGS}\nRavi Kumar,९८७६५४३२१०,G०५,०५-०३-२०२६,७५००,,`],
  [
    'UTF-16',
    Buffer.from(
      '\ufeffName\tPhone\tRoom\tCheck-in\tRent\nRavi Kumar\t09876543210\tG05\t2026-03-05\t7500',
      'utf16le',
    ),
  ],
])('a preview reads %s and stores nothing', async (_name, content) => {
  const pg = await givenPg();
  expect((await pg.send(content, '?dryRun=true')).body).toMatchObject({
    added: 1,
    errors: [],
    preview: [RAVI],
  });
  expect(await pg.free()).toBe(4);
});

test.each([
  ['Windows-1252', 'José D’Souza', 'win1252'],
  ['UTF-16', 'रवि कुमार', 'utf16'],
  ['UTF-8 with no byte order mark', 'रवि D’Souza', 'utf8'],
])('a name saved in %s keeps its letters', async (_name, name, encoding) => {
  const sheet = iconv.encode(`${HEADINGS}\r\n${name},,G05,1/1/27,,,\r\n`, encoding);
  expect((await (await givenPg()).send(sheet, '?dryRun=true')).body).toMatchObject({ preview: [{ name }] });
});

test('cells that a spreadsheet has formatted as numbers keep their meaning', async () => {
  const sheet = `${HEADINGS}\nRavi Kumar,"9,87,65,43,210",G05,46086,"7,500.00",,(500)`;
  expect((await (await givenPg()).send(sheet, '?dryRun=true')).body).toMatchObject({
    preview: [{ ...RAVI, openingBalance: -500 }],
  });
});

test('room 101.0 is room 101, not 1010', async () => {
  const pg = await givenPg(['101', '1010']);
  const { body } = await pg.send(`${HEADINGS}\nRavi Kumar,,101.0,1/1/27,,,`, '?dryRun=true');
  expect(body).toMatchObject({ preview: [{ room: '101' }] });
});

test('a workbook is read with its real dates and numbers, and other columns are dropped', async () => {
  const pg = await givenPg();
  const workbook = await writeWorkbook(
    [
      [null],
      [null, 'Residents'],
      [null, 'Name', 'Mobile', 'Room', 'DOJ', 'Rent', 'Balance', 'Aadhaar'],
      [null, 'Ravi Kumar', 9876543210, 'G05', new Date('2026-03-05'), 7500, 500, '1111 2222 3333'],
    ],
    { dateFormat: 'dd/mm/yyyy' },
  ).toBuffer();

  const { body } = await pg.send(workbook);

  expect(body).toMatchObject({ added: 1, ignoredColumns: ['Aadhaar'], preview: [{ ...RAVI, row: 4 }] });
  expect(await pg.stays()).toMatchObject([{ outstanding: 500, nextDueDate: '2027-03-05' }]);
});

test.each([
  ['Rent/Month', 'monthlyRent'],
  ['Room Rent (Rs)', 'monthlyRent'],
  ['Security', 'deposit'],
  ['Security Amt', 'deposit'],
  ['Amount Due', 'openingBalance'],
  ['Pending', 'openingBalance'],
  ['Rent Pending', 'openingBalance'],
  ['Arrears', 'openingBalance'],
])('a column headed %s is the %s', async (heading, field) => {
  expect(
    await preview(`Name,Room,DOJ,${heading},Due Date,Deposit Due\nAmit,G05,5/1/27,6500,,`),
  ).toMatchObject({
    ignoredColumns: ['Due Date', 'Deposit Due'],
    preview: [{ [field]: 6500 }],
  });
});

describe('an amount with an unquoted comma', () => {
  test.each([
    ['8,000', 'Rent “8,000”'],
    ['7,500', 'Rent “7,500”'],
    ['7,500,', 'Rent “7,500”'],
    ['Rs. 12,500/-', 'Rent “Rs. 12,500/-”'],
    ['८,५००', 'Rent “८,५००”'],
    ['1,00,000', 'Rent “1,00,000”'],
    ['100,000', 'Rent “100,000”'],
    ['125,500,,', 'Rent “125,500”'],
    ['8000,16,000', 'Deposit “16,000”'],
    ['8000,,-1,500', 'Balance “-1,500”'],
  ])('%s is an error, however long the row', async (amounts, named) => {
    expect(await preview(`${HEADINGS}\nAmit,,G05,5/1/27,${amounts}`)).toMatchObject({
      errors: [error(2, `${named} is split at its comma`)],
    });
  });

  test('in an ignored column does not become the rent beside it', async () => {
    expect(await preview('Name,Room,DOJ,Food,Rent,Notes\nAmit,G05,5/1/27,2,500,8000')).toMatchObject({
      errors: [error(2, 'Food “2,500” is split')],
    });
  });

  test.each([
    [`${HEADINGS}\nAmit,,G05,5/1/27,8000,500,250`, 500],
    [`${HEADINGS}\nAmit,,G05,5/1/27,8000,0,250`, 0],
    [`${HEADINGS}\nAmit,,G05,5/1/27,8000,50.00,250`, 50],
    [`${HEADINGS}\nAmit,,G05,5/1/27,8000,50,250`.replaceAll(',', ';'), 50],
  ])('is not seen in two small amounts (%#)', async (sheet, deposit) => {
    expect(await preview(sheet)).toMatchObject({ errors: [], preview: [{ deposit, openingBalance: 250 }] });
  });
});

describe('a workbook', () => {
  /** Swaps the numbers 111, 222 and so on for cells that the writer cannot make. */
  function withCells(workbook: Uint8Array, cells: Record<number, string>) {
    const parts = unzipSync(workbook);
    const path = 'xl/worksheets/sheet1.xml';
    const xml = strFromU8(parts[path]!).replace(
      /<c (r="\w+")[^>]*><v>(\d+)<\/v>/g,
      (cell, place: string, number: string) => (cells[+number] ? `<c ${place} ${cells[+number]}` : cell),
    );
    return zipSync({ ...parts, [path]: strToU8(xml) });
  }

  test('names the row and cause of a failed formula, unless its column is ignored', async () => {
    const workbook = await writeWorkbook([
      ['Name', 'Room', 'DOJ', 'Rent', 'Balance', 'Notes'],
      ['Amit', 'G05', '5/1/27', 111],
      ['Bina', 'G05', '5/1/27', 8000, 222],
      [333, 'G05', '5/1/27'],
      ['Chetan', 'G05', '5/1/27', 444],
      ['Dev', 'G05', '5/1/27', 8000, 0, 111],
    ]).toBuffer();
    const cells = {
      111: 't="e"><f>A1*2</f><v>#VALUE!</v>',
      222: 't="e"><v>#N/A</v>',
      333: 't="e"><v>#REF!</v>',
      444: '><f>4000*2</f><v/>',
    };

    expect((await preview(withCells(workbook, cells))).errors).toEqual([
      error(2, 'Rent shows the formula error “#VALUE!”'),
      error(3, 'Balance shows the formula error “#N/A”'),
      error(4, 'Name shows the formula error “#REF!”'),
      error(5, 'Rent shows the formula error “#UNCALCULATED!”'),
    ]);
  });

  test('gives a merged room or date to each resident beside it, and passes over its empty beds', async () => {
    const residents = [
      ['Room', 'Name', 'DOJ'],
      [{ value: 'G05', rowSpan: 2 }, 'Amit', { value: '5/1/27', rowSpan: 2 }],
      [null, 'Bina', null],
      [{ value: '204-A', rowSpan: 3 }, null, null],
      [null, 'Chetan', '6/1/27'],
      [null, null, null],
    ];
    const workbook = await writeWorkbook([
      { sheet: 'Notes', data: [['Lakeview PG']] },
      { sheet: 'Boys & men', data: residents },
    ]).toBuffer();

    expect(await preview(workbook)).toMatchObject({
      errors: [],
      preview: [
        { name: 'Amit', room: 'G05', checkIn: '2027-01-05' },
        { name: 'Bina', room: 'G05', checkIn: '2027-01-05' },
        { name: 'Chetan', room: '204-A', checkIn: '2027-01-06' },
      ],
    });
  });

  test('guesses neither whose a merged amount is nor a room that is only left empty', async () => {
    const workbook = await writeWorkbook([
      ['Name', 'Room', 'DOJ', 'Deposit'],
      ['Amit', 'G05', '5/1/27', { value: 16_000, rowSpan: 2 }],
      ['Bina', 'G05', '5/1/27', null],
      ['Chetan', null, '5/1/27', null],
    ]).toBuffer();

    expect((await preview(workbook)).errors).toEqual([
      error(3, 'Deposit is merged with row 2'),
      error(4, 'Room is missing'),
    ]);
  });
});

test('every error names its row, and a file with any changes nothing', async () => {
  const pg = await givenPg();
  const rows = [
    'Good One,,G05,1/1/27,,,',
    'Cut Short,9.19100E+11,G05,1/1/27,,,',
    'Month First,,G05,03/25/2026,,,',
    'Remark,,G05,1/1/27,will pay,,',
    'No Such Room,,999,1/1/27,,,',
    'Good Two,,G05,1/1/27,,,',
    'Third In Room,,G05,1/1/27,,,',
    'Good One,,G05,1/1/27,,,',
    'Unquoted,,204-A,1/1/27,8,000,,',
    'Nil,,204-A,1/1/27,,,',
    'No Date,,204-A,,,,',
  ];

  const { body } = await pg.send([HEADINGS, ...rows].join('\n'));

  expect(body).toMatchObject({
    added: 0,
    errors: [
      error(3, 'cut it short'),
      error(4, 'day first'),
      error(5, 'will pay'),
      error(6, 'no room'),
      error(8, 'none is left'),
      error(9, 'row 2'),
      error(10, 'Rent “8,000” is split at its comma'),
      error(11, 'Name “Nil” reads as empty'),
      error(12, 'Joining Date is missing'),
    ],
  });
  expect(await pg.free()).toBe(4);
});

test('importing again adds only newcomers, also after a move or a departure', async () => {
  const pg = await givenPg();
  const sheet = `${HEADINGS}\nAmit,,G05,1/1/27,,,\nBina,9876543210,G05,2/1/27,,,`;
  await pg.send(sheet);
  const [bina, amit] = await pg.stays();
  await pg.owner.must.post(`/bookings/${amit?.id}/move`, { roomId: pg.rooms[1]?.id });
  await pg.owner.must.post(`/bookings/${bina?.id}/complete`, { reason: 'Left', confirm: true });

  expect((await pg.send(`${sheet}\nAmit,,204-A,9/2/27,,,`)).body).toMatchObject({ added: 1, skipped: 2 });
  expect(await pg.free()).toBe(2);
});

test.each([
  // Joined, Balance, first rent due, Outstanding, due today. It is 1 March and the rent is ₹8,000.
  ['1/2/27', '', '2027-03-01', 0, 8000],
  ['1/2/27', '500', '2027-03-01', 500, 8000],
  ['28/2/27', '8000', '2027-03-28', 8000, 0],
  ['1/3/27', '', '2027-03-01', 0, 8000],
  ['1/3/27', '8000', '2027-03-01', 0, 8000],
  ['1/3/27', '3000', '2027-03-01', 0, 3000],
  ['1/3/27', '-8000', '2027-03-01', 0, 0],
  ['5/3/27', '8000', '2027-03-05', 0, 0],
])(
  'joined %s with balance “%s”, rent is first due on %s',
  async (joined, balance, firstDueOn, outstanding, dueNow) => {
    const pg = await givenPg();

    const { body } = await pg.send(`${HEADINGS}\nAmit,,G05,${joined},8000,,${balance}`);

    expect(body).toMatchObject({ preview: [{ firstDueOn }] });
    expect(await pg.stays()).toMatchObject([{ nextDueDate: firstDueOn, outstanding, dueNow }]);
  },
);

describe('a second import', () => {
  const sheetOf = (...rows: string[]) => [HEADINGS, ...rows].join('\n');
  const RAVI_ROW = 'Ravi Kumar,9876543210,G05,5/1/27';

  test.each([
    ['phone', RAVI_ROW, { name: 'Ravi Kumar', phone: '9876500000' }],
    ['name', RAVI_ROW, { name: 'Ravindra Sharma', phone: '9876543210' }],
    ['name and phone', 'Ravi,9876543210,G05,1/3/27', { name: 'Ravindra Sharma', phone: '9876500000' }],
    ['name, with no phone', 'Ravi,,G05,5/1/27', { name: 'Ravindra Sharma' }],
  ])('knows a resident after a move and a corrected %s', async (_name, row, details) => {
    const pg = await givenPg();
    await pg.send(sheetOf(row));
    const [stay] = await pg.stays();
    await pg.owner.must.put(`/bookings/${stay?.id}/resident`, details);
    await pg.owner.must.post(`/bookings/${stay?.id}/move`, { roomId: pg.rooms[1]?.id });

    expect((await pg.send(sheetOf(row))).body).toMatchObject({ added: 0, skipped: 1, errors: [] });
  });

  test.each([
    ['a fuller name and another room', [RAVI_ROW], ['Ravi Kumar Sharma,9876543210,204-A,5/1/27'], 0],
    ['an initial', [RAVI_ROW], ['Kumar R.,9876543210,204-A,5/1/27'], 0],
    ['a respelt name', ['Preeti,,G05,5/1/27'], ['Priti,,G05,5/1/27'], 0],
    ['a corrected phone', [RAVI_ROW], ['Ravi Kumar,9876500000,G05,5/1/27'], 0],
    [
      'a new phone and room in the same list',
      [RAVI_ROW, 'Amit,,G05,2/1/27'],
      ['Ravi Kumar,9876500000,204-A,5/1/27', 'Amit,,G05,2/1/27'],
      0,
    ],
    [
      'quite another name in the same list',
      [RAVI_ROW, 'Amit,,G05,2/1/27'],
      ['Bunty,9876543210,204-A,5/1/27', 'Amit,,G05,2/1/27'],
      0,
    ],
    ['a sibling on the same phone', [RAVI_ROW], ['Rajesh Kumar,9876543210,G05,5/1/27'], 1],
    ['a sibling listed first', [RAVI_ROW], ['Ravi Kumari,9876543210,G05,5/1/27', RAVI_ROW], 1],
    ['a namesake in another room', ['Rahul,,G05,5/1/27'], ['Rahul,,204-A,5/1/27'], 1],
    ['a namesake with another phone', [RAVI_ROW], ['Ravi Kumar,9876500000,204-A,5/1/27'], 1],
  ])('with %s', async (_name, first, second, added) => {
    const pg = await givenPg();
    await pg.send(sheetOf(...first));

    expect((await pg.send(sheetOf(...second))).body).toMatchObject({ added, errors: [] });
    expect((await pg.send(sheetOf(...second))).body).toMatchObject({ added: 0, errors: [] });
    expect(await pg.free()).toBe(4 - first.length - added);
  });
});

test.each([
  ['an empty file', '', 422],
  ['no joining dates', 'Name,Room\nAmit,G05', 422],
  ['two rent columns', 'Name,Room,DOJ,Rent,Monthly Rent\nAmit,G05,1/1/27,1,2', 422],
  ['an open quotation mark', `${HEADINGS}\n"Amit,,G05,1/1/27,,,`, 422],
  ['a photo', new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0]), 422],
  ['a zip that is no workbook', zipSync({ 'a.txt': new Uint8Array(9) }), 422],
  ['5,001 rows', HEADINGS + '\nAmit,,G05,1/1/27,,,'.repeat(5001), 413],
  [
    'a workbook that unpacks too large',
    zipSync({ 'a.xml': new Uint8Array(26 * 1024 * 1024) }, { level: 1 }),
    413,
  ],
])('refuses %s', async (_name, content, status) => {
  expect((await (await givenPg()).send(content)).status).toBe(status);
});
