import type { Fact, Table, TableChart } from '../../../core/contracts/table';
import type { FormatSettings } from '../../../core/locales/formats';

export type Block =
  | { type: 'heading'; text: string }
  | { type: 'text'; text: string; isMuted?: boolean }
  /** Labels over values, several to a row. */
  | { type: 'facts'; facts: Fact[] }
  /** A sum worked line by line, at the right. The last line is its result. */
  | { type: 'sum'; facts: Fact[] }
  | ({ type: 'table' } & Table)
  | { type: 'chart'; chart: TableChart }
  | { type: 'photos'; photoIds: string[] }
  | { type: 'signatures'; signers: { label: string; caption?: string }[] }
  | { type: 'pageBreak' };

/** What a PDF says. Its head stands on every page. */
export interface Paper {
  title: string;
  companyName: string;
  projectName: string;
  /** Under the title: a period, or a number and a date. */
  subtitle: string;
  timeZone: string;
  isLandscape?: boolean;
  blocks: Block[];
}

/** A paper with all else that drawing it takes, as plain data. */
export interface PdfOrder extends Paper {
  formatSettings: FormatSettings;
  footer: string;
  pageWord: string;
  photos: Map<string, Uint8Array>;
}

export interface Sheet extends Table {
  name: string;
}

export interface XlsxOrder {
  currency: string;
  sheet: Sheet;
  summary: { name: string; facts: Fact[] };
}

export type PressOrder = { pdf: PdfOrder } | { xlsx: XlsxOrder };
