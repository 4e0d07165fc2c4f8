import { writePdf } from '../../server/shared/files/pdf/writePdf';
import { readPdf } from '../support/reports';

const print = text =>
  writePdf({
    title: '',
    subtitle: '',
    companyName: '',
    projectName: '',
    footer: '',
    pageWord: '',
    photos: new Map(),
    formatSettings: { locale: 'en', currency: 'INR', timeZone: 'UTC' },
    blocks: [{ type: 'text', text }],
  });

const streamsOf = bytes =>
  Buffer.from(bytes)
    .toString('latin1')
    .match(/stream\n.*?endstream/gs);

test('fonts are shared, yet no document depends on those printed before it', async () => {
  const hindi = 'निर्माण क्षेत्र ₹12,345.60';
  const first = await print(hindi);
  // Accented letters are built from plain ones, which are thus first met with no text of their own.
  await print('é ñ Å ﬁ कार्य');
  expect((await readPdf(await print('e n A fine'))).text).toContain(
    'e n A fine',
  );
  expect(streamsOf(await print(hindi))).toEqual(streamsOf(first));
  expect(streamsOf(first).length).toBeGreaterThan(2);
});
