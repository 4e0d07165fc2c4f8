import Papa from 'papaparse';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import readXlsxFile from 'read-excel-file/node';
import { reportApi } from '../../core/contracts/reports';
import { daysAgo, today } from './company';

/** A report of the 31 days up to today, unless `fields` say otherwise. */
export const request = ({ projectId }, template, fields = {}) => ({
  template,
  projectId,
  from: daysAgo(30),
  to: today(),
  ...fields,
});

export async function readPdf(bytes) {
  const images = Buffer.from(bytes)
    .toString('latin1')
    .match(/\/Subtype \/Image/g);
  const pdf = await getDocument(new Uint8Array(bytes)).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    pages.push(
      items.map(item => item.str + (item.hasEOL ? '\n' : '')).join(''),
    );
  }
  await pdf.destroy();
  return { pages, text: pages.join('\n'), imageCount: images?.length ?? 0 };
}

async function download(client, asked) {
  const response = await client.send(reportApi.file, asked);
  if (!response.ok) {
    throw new Error(await response.text());
  }
  const [, name] = response.headers.get('content-disposition').split("''");
  return {
    name: decodeURIComponent(name),
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

const byHead = ([head, ...rows]) =>
  rows.map(row =>
    Object.fromEntries(head.map((label, at) => [label, row[at]])),
  );

/** The table's rows by their column heads, and the facts that follow it. */
export async function csvOf(client, asked) {
  const { name, bytes } = await download(client, { ...asked, format: 'csv' });
  const { data } = Papa.parse(bytes.toString(), { delimiter: ',' });
  const end = data.findIndex(row => row.every(field => field === ''));
  return {
    name,
    head: data[0],
    rows: byHead(data.slice(0, end)),
    facts: Object.fromEntries(data.slice(end).filter(([label]) => label)),
  };
}

export async function xlsxOf(client, asked) {
  const { bytes } = await download(client, { ...asked, format: 'xlsx' });
  const [table, summary] = await readXlsxFile(bytes);
  return {
    bytes,
    rows: byHead(table.data),
    facts: Object.fromEntries(summary.data),
  };
}

export async function pdfOf(client, asked) {
  const { name, bytes } = await download(client, { ...asked, format: 'pdf' });
  return { name, ...(await readPdf(bytes)) };
}
