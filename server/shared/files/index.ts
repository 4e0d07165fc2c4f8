import type { FileAnswer } from '../../../core/contracts/fields';
import {
  createFormats,
  type Formats,
  type FormatSettings,
} from '../../../core/locales/formats';
import type { CompanyContext } from '../context';
import { sideProcess } from '../sideProcesses';
import type { Block, Paper, PressOrder, XlsxOrder } from './paper';
import type { print } from './pressProcess';
import { writeCsv, type CsvOrder } from './writeCsv';

export type { Block, Paper } from './paper';

/** Its content is written only as it is read, so a handler's transaction has ended by then. */
export interface WrittenFile extends FileAnswer {
  content: AsyncIterable<Uint8Array | string>;
}

const LONGEST_NAME_BYTES = 240;
const MOST_LINES_OF_A_SHORT_FILE = 1000;

// Two presses, so that a wage slip never waits for a long statement.
const shortPress = sideProcess<typeof print>('pressProcess', import.meta.url);
const longPress = sideProcess<typeof print>('pressProcess', import.meta.url);

/** Keeps any script, and drops only what a file system would refuse. */
function fileNameOf(name: string, extension: string): string {
  const plain = name.replace(/[\\/:*?"<>|\p{Cc}\s]+/gu, ' ');
  const { read } = new TextEncoder().encodeInto(
    plain,
    new Uint8Array(LONGEST_NAME_BYTES),
  );
  return `${plain.slice(0, read).trim()}.${extension}`;
}

const settingsFor = (
  { t, currency }: CompanyContext,
  timeZone: string,
): FormatSettings => ({ locale: t('files.locale'), currency, timeZone });

export const formatsFor = (
  context: CompanyContext,
  timeZone: string,
): Formats => createFormats(settingsFor(context, timeZone));

async function* printed(order: PressOrder): AsyncGenerator<Uint8Array> {
  const parts = 'pdf' in order ? order.pdf.blocks : [order.xlsx.sheet];
  const length = parts.reduce(
    (sum, part) => sum + ('lines' in part ? part.lines.length : 1),
    0,
  );
  const press = length > MOST_LINES_OF_A_SHORT_FILE ? longPress : shortPress;
  yield await press(order);
}

function photoIdsOf(block: Block): string[] {
  if (block.type === 'table') {
    return block.lines.flatMap(line => line.photoIds ?? []);
  }
  return block.type === 'photos' ? block.photoIds : [];
}

/** The caller answers for the reader's right to see the paper's photos. */
export async function pdfFile(
  context: CompanyContext,
  name: string,
  paper: Paper,
): Promise<WrittenFile> {
  const { t, now, services } = context;
  const photos = new Map<string, Uint8Array>();
  for (const id of paper.blocks.flatMap(photoIdsOf)) {
    photos.set(
      id,
      await services.ports.photoStorage.read(context, id, 'thumbnail'),
    );
  }
  const time = formatsFor(context, paper.timeZone).dayAndTime(now);
  return {
    fileName: fileNameOf(name, 'pdf'),
    mediaType: 'application/pdf',
    content: printed({
      pdf: {
        ...paper,
        photos,
        formatSettings: settingsFor(context, paper.timeZone),
        footer: t('files.madeAt', { time }),
        pageWord: t('files.page'),
      },
    }),
  };
}

export const xlsxFile = (name: string, xlsx: XlsxOrder): WrittenFile => ({
  fileName: fileNameOf(name, 'xlsx'),
  mediaType:
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  content: printed({ xlsx }),
});

export const csvFile = (name: string, order: CsvOrder): WrittenFile => ({
  fileName: fileNameOf(name, 'csv'),
  mediaType: 'text/csv; charset=utf-8',
  content: writeCsv(order),
});
