import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { reportApi } from '../../core/contracts/reports';

export async function readPdf(bytes) {
  const images = Buffer.from(bytes)
    .toString('latin1')
    .match(/\/Subtype \/Image/g);
  const { text: pages } = await extractText(new Uint8Array(bytes));
  return { pages, text: pages.join('\n'), imageCount: images?.length ?? 0 };
}

export async function download(client, request) {
  const response = await client.send(reportApi.file, request);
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
export async function csvOf(client, request) {
  const { name, bytes } = await download(client, { ...request, format: 'csv' });
  const { data } = Papa.parse(bytes.toString(), { delimiter: ',' });
  const end = data.findIndex(row => row.every(field => field === ''));
  return {
    name,
    head: data[0],
    rows: byHead(data.slice(0, end)),
    facts: Object.fromEntries(data.slice(end).filter(([label]) => label)),
  };
}

export async function xlsxOf(client, request) {
  const { bytes } = await download(client, { ...request, format: 'xlsx' });
  const [table, summary] = await readXlsxFile(bytes);
  return {
    bytes,
    rows: byHead(table.data),
    facts: Object.fromEntries(summary.data),
  };
}

export async function pdfOf(client, request) {
  const { name, bytes } = await download(client, { ...request, format: 'pdf' });
  return { name, ...(await readPdf(bytes)) };
}
