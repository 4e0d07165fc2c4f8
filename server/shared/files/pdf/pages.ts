import type { PdfOrder } from '../paper';
import { rule, type Band, type Canvas } from './canvas';
import { BODY, CAPTION, COLOURS, lineHeightOf, type TextStyle } from './look';
import { wrap, write } from './text';

/** Company and project on the left, title and period on the right. */
export function letterhead(canvas: Canvas, order: PdfOrder): Band {
  const { pdf } = canvas;
  const large = { size: 13, isBold: true };
  const small = { ...BODY, colour: COLOURS.muted };
  const linesOf = (text: string, style: TextStyle): string[] =>
    wrap(pdf, text, canvas.width / 2 - 8, style);
  const company = linesOf(order.companyName, large);
  const title = linesOf(order.title, large);
  const project = linesOf(order.projectName, small);
  const subtitle = linesOf(order.subtitle, small);
  const upper = Math.max(company.length, title.length) * lineHeightOf(large);
  const lower = Math.max(project.length, subtitle.length) * lineHeightOf(small);
  return {
    height: upper + lower + 18,
    draw(top) {
      write(pdf, company, canvas, top, large);
      write(pdf, project, canvas, top + upper, small);
      write(pdf, title, canvas, top, {
        ...large,
        colour: COLOURS.accent,
        align: 'right',
      });
      write(pdf, subtitle, canvas, top + upper, { ...small, align: 'right' });
      rule(pdf, canvas, top + upper + lower + 6, COLOURS.accent);
    },
  };
}

export function drawFoot(
  canvas: Canvas,
  top: number,
  note: string,
  pageNumber: string,
): void {
  write(canvas.pdf, [note], canvas, top, CAPTION);
  write(canvas.pdf, [pageNumber], canvas, top, { ...CAPTION, align: 'right' });
}

/** The height of a band with those that must share its page, unless no page could hold them. */
function heightKeptFrom(bands: Band[], start: number, room: number): number {
  const own = bands[start]?.height ?? 0;
  let height = own;
  for (let at = start; bands[at]?.shouldKeepWithNext && height <= room; at++) {
    height += bands[at + 1]?.height ?? 0;
  }
  return height > room ? own : height;
}

export function paginate(bands: Band[], room: number): Band[][] {
  let page: Band[] = [];
  const pages = [page];
  let used = 0;
  const place = (band: Band): void => {
    page.push(band);
    used += band.height;
  };
  bands.forEach((band, at) => {
    if (band.shouldStartPage && used > 0) {
      used = Infinity;
    }
    const needed = bands[at - 1]?.shouldKeepWithNext
      ? band.height
      : heightKeptFrom(bands, at, room);
    if (band.draw && used > 0 && used + needed > room) {
      page = [];
      pages.push(page);
      used = 0;
      if (band.head) {
        place(band.head);
      }
    }
    if (band.draw || used > 0) {
      place(band);
    }
  });
  return pages;
}
