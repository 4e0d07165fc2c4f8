import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { createFormats } from '../../../../core/locales/formats';
import type { Block, PdfOrder } from '../paper';
import {
  factBands,
  photoBands,
  signatureBand,
  sumBands,
  textBands,
} from './blocks';
import type { Band, Canvas } from './canvas';
import { chartBand } from './chart';
import { gridBands } from './grid';
import { BODY, CAPTION, COLOURS, STRONG } from './look';
import { drawFoot, letterhead, paginate } from './pages';

const MARGIN = 32;
const FOOT_HEIGHT = 14;
const GAP: Band = { height: 10 };

function bandsOf(canvas: Canvas, block: Block): Band[] {
  switch (block.type) {
    case 'heading':
      return [...textBands(canvas, block.text, STRONG), { height: 4 }].map(
        band => ({ ...band, shouldKeepWithNext: true }),
      );
    case 'text':
      return [
        ...textBands(canvas, block.text, block.isMuted ? CAPTION : BODY),
        GAP,
      ];
    case 'facts':
      return [...factBands(canvas, block.facts), { height: 6 }];
    case 'sum':
      return [...sumBands(canvas, block.facts), GAP];
    case 'table':
      return [...gridBands(canvas, block), GAP];
    case 'chart':
      return [chartBand(canvas, block.chart), GAP];
    case 'photos':
      return [...photoBands(canvas, block.photoIds), GAP];
    case 'signatures':
      return [signatureBand(canvas, block.signers), GAP];
    case 'pageBreak':
      return [{ height: 0, shouldStartPage: true }];
  }
}

export async function writePdf(order: PdfOrder): Promise<Uint8Array> {
  const pdf = new PDFDocument({
    size: 'A4',
    layout: order.isLandscape ? 'landscape' : 'portrait',
    margin: 0,
    lang: order.formatSettings.locale,
    info: { Title: order.title, Author: order.companyName },
  });
  const content = buffer(pdf);
  const canvas: Canvas = {
    pdf,
    x: MARGIN,
    width: pdf.page.width - 2 * MARGIN,
    formats: createFormats(order.formatSettings),
    photos: order.photos,
  };
  const bands = order.blocks.flatMap(block => bandsOf(canvas, block));
  const head = letterhead(canvas, order);
  const bottom = pdf.page.height - MARGIN - FOOT_HEIGHT;
  const pages = paginate(bands, bottom - MARGIN - head.height);

  for (const [at, page] of pages.entries()) {
    (at === 0 ? pdf : pdf.addPage()).lineWidth(0.5).fillColor(COLOURS.ink);
    let top = MARGIN;
    for (const band of [head, ...page]) {
      band.draw?.(top);
      top += band.height;
    }
    const number = `${order.pageWord} ${at + 1} / ${pages.length}`;
    drawFoot(canvas, bottom + 10, order.footer, number);
  }
  pdf.end();
  return content;
}
