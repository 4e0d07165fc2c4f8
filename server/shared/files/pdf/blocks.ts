import type { Fact } from '../../../../core/contracts/table';
import { chunksOf } from '../../../../core/domain/chunks';
import { showValue } from '../../../../core/domain/table';
import { rule, shade, type Band, type Canvas } from './canvas';
import { widthOf } from './lines';
import {
  BODY,
  CAPTION,
  COLOURS,
  lineHeightOf,
  STRONG,
  type TextStyle,
} from './look';
import { wrap, write, type Box } from './text';

const GUTTER = 12;
const FACT_WIDTH = 125;
const SUM_WIDTH = 320;
const PHOTO_SIDE = 84;
const PHOTO_GAP = 6;
const SIGNING_HEIGHT = 40;
const SIGNING_WIDTH = 180;

export const textBands = (
  canvas: Canvas,
  text: string,
  style: TextStyle,
): Band[] =>
  wrap(canvas.pdf, text, canvas.width, style).map(line => ({
    height: lineHeightOf(style),
    draw: top => write(canvas.pdf, [line], canvas, top, style),
  }));

/** Texts one under another, in a box. */
function stack({ pdf }: Canvas, box: Box, texts: [string, TextStyle][]): Band {
  let height = 0;
  const parts = texts.map(([text, style]) => {
    const lines = wrap(pdf, text, box.width, style);
    const offset = height;
    height += lines.length * lineHeightOf(style);
    return { lines, style, offset };
  });
  return {
    height,
    draw: top =>
      parts.forEach(({ lines, style, offset }) =>
        write(pdf, lines, box, top + offset, style),
      ),
  };
}

const sideBySide = (bands: Band[], spaceBelow: number = 0): Band => ({
  height: Math.max(...bands.map(band => band.height)) + spaceBelow,
  draw: top => bands.forEach(band => band.draw?.(top)),
});

/** A long value takes more of its row, and a longer one runs on like any text. */
export function factBands(canvas: Canvas, facts: Fact[]): Band[] {
  const places = Math.floor(canvas.width / FACT_WIDTH);
  const step = (canvas.width + GUTTER) / places;
  const bands: Band[] = [];
  let row: Band[] = [];
  let used = 0;
  const endRow = (): void => {
    bands.push(...(row.length > 0 ? [sideBySide(row, 6)] : []));
    row = [];
    used = 0;
  };
  for (const { label, value, kind } of facts) {
    const text = showValue(canvas.formats, value, kind) || '–';
    const span = Math.ceil((widthOf(canvas.pdf, text, STRONG) + GUTTER) / step);
    const isParagraph = span > places || text.includes('\n');
    if (isParagraph || used + span > places) {
      endRow();
    }
    if (isParagraph) {
      bands.push(
        {
          ...stack(canvas, canvas, [[label, CAPTION]]),
          shouldKeepWithNext: true,
        },
        ...textBands(canvas, text, BODY),
        { height: 6 },
      );
    } else {
      const box = { x: canvas.x + used * step, width: span * step - GUTTER };
      row.push(
        stack(canvas, box, [
          [label, CAPTION],
          [text, STRONG],
        ]),
      );
      used += span;
    }
  }
  endRow();
  return bands;
}

export function sumBands(canvas: Canvas, facts: Fact[]): Band[] {
  const { pdf, formats } = canvas;
  const outer = { x: canvas.x + canvas.width - SUM_WIDTH, width: SUM_WIDTH };
  const inner = { x: outer.x + 4, width: outer.width - 8 };
  return facts.map(({ label, value, kind }, at) => {
    const isResult = at === facts.length - 1;
    const style = isResult ? STRONG : BODY;
    const figure = showValue(formats, value, kind);
    const room = inner.width - widthOf(pdf, figure, style) - GUTTER;
    const texts = sideBySide([
      stack(canvas, { ...inner, width: room }, [[label, style]]),
      stack(canvas, inner, [[figure, { ...style, align: 'right' }]]),
    ]);
    const height = texts.height + 8;
    return {
      height,
      shouldKeepWithNext: !isResult,
      draw(top) {
        if (isResult) {
          shade(pdf, outer, top, height, COLOURS.tint);
        }
        texts.draw?.(top + 4);
        rule(pdf, outer, top + height);
      },
    };
  });
}

export function photoBands(canvas: Canvas, photoIds: string[]): Band[] {
  const step = PHOTO_SIDE + PHOTO_GAP;
  const photos = photoIds.flatMap(id => canvas.photos.get(id) ?? []);
  return chunksOf(photos, Math.floor(canvas.width / step)).map(row => ({
    height: step,
    draw: top =>
      row.forEach((photo, at) =>
        canvas.pdf.image(Buffer.from(photo), canvas.x + at * step, top, {
          fit: [PHOTO_SIDE, PHOTO_SIDE],
        }),
      ),
  }));
}

export function signatureBand(
  canvas: Canvas,
  signers: { label: string; caption?: string }[],
): Band {
  const gap = 2 * GUTTER;
  const step = Math.min((canvas.width + gap) / signers.length, SIGNING_WIDTH);
  return sideBySide(
    signers.map(({ label, caption = '' }, at) => {
      const box = { x: canvas.x + at * step, width: step - gap };
      const texts = stack(canvas, box, [
        [label, BODY],
        [caption, CAPTION],
      ]);
      return {
        height: SIGNING_HEIGHT + texts.height,
        draw(top) {
          rule(canvas.pdf, box, top + SIGNING_HEIGHT - 3, COLOURS.muted);
          texts.draw?.(top + SIGNING_HEIGHT);
        },
      };
    }),
  );
}
