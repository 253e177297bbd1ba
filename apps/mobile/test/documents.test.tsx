import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printPage } from '@/services/documents';
import { press, renderApp, world } from './support';

const mockFiles = new Map<string, string | undefined>();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    create = () => mockFiles.set(this.uri, '');
    write = (text: string) => mockFiles.set(this.uri, text);
    move = async ({ uri }: { uri: string }) => {
      mockFiles.set(uri, mockFiles.get(this.uri));
      this.uri = uri;
    };
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => {}),
  printToFileAsync: async ({ html }: { html: string }) => {
    mockFiles.set('file:///cache/Print/1.pdf', html);
    return { uri: 'file:///cache/Print/1.pdf' };
  },
}));

async function sharedFile(name: string) {
  const uri = `file:///cache/${name}`;
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(uri, expect.anything()));
  return mockFiles.get(uri);
}

async function givenPayment() {
  const place = await world.givenLivePg();
  const { seeker, booking } = await world.givenConfirmedStay(place);
  const path = `/bookings/${booking.id}`;
  const payment = await place.owner.must.post(`${path}/payments`, {
    amount: 600,
    paidOn: '2027-03-01',
    method: 'cash',
    period: '2027-03',
  });
  return { ...place, seeker, receiptPath: `${path}/receipts/${payment.id}` };
}

test('a receipt is shared as a PDF named by its number, and printed', async () => {
  const { seeker, receiptPath } = await givenPayment();
  await renderApp({ as: seeker, path: receiptPath });

  await press('Share');
  expect(await sharedFile('receipt-1.pdf')).toContain('Six Hundred Rupees Only');

  await press('Print');
  expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining('Receipt no. 1') });
});

test('closing the print dialog is no failure, and a broken printer is', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printPage('')).resolves.toBeUndefined();

  jest.mocked(printAsync).mockRejectedValueOnce(new Error('No printer'));
  await expect(printPage('')).rejects.toThrow('No printer');
});

test('the ledger goes to the share sheet with one byte order mark', async () => {
  await renderApp({ as: (await givenPayment()).owner, path: '/owner/dues' });
  await screen.findByText('Nobody owes you anything');

  await press('Export ledger as CSV');

  expect(await sharedFile('ledger-2027-03-01.csv')).toMatch(/^\uFEFFPG,Resident,[^]*Asha Rao/);
});

test('the import template goes to the share sheet', async () => {
  const { owner, pg } = await world.givenLivePg();
  await renderApp({ as: owner, path: `/owner/pgs/${pg.id}/import` });

  await press('Download a template');

  expect(await sharedFile('residents.csv')).toBe('Name,Mobile,Room,Joining Date,Rent,Deposit,Balance\r\n');
});
