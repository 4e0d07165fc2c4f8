import { scaleLinear } from 'd3-scale';
import type { TableChart } from '../../../../core/contracts/table';
import { showBriefly } from '../../../../core/domain/table';
import { rule, shade, type Band, type Canvas } from './canvas';
import { widthOf } from './lines';
import { BODY, CAPTION, COLOURS, type TextStyle } from './look';
import { clip, write } from './text';

const TITLE_HEIGHT = 22;
const PLOT_HEIGHT = 100;
const LABELS_HEIGHT = 16;
const AXIS_WIDTH = 48;
const NARROWEST_LABEL = 48;
const WIDEST_BAR = 28;

const colourOf = (index: number): string =>
  COLOURS.series[index % COLOURS.series.length] ?? COLOURS.accent;

function drawTitle(canvas: Canvas, chart: TableChart, top: number): void {
  const { pdf } = canvas;
  write(pdf, [chart.label], canvas, top, { ...BODY, isBold: true });
  let x = canvas.x + canvas.width;
  for (const [index, { label }] of [...chart.series.entries()].reverse()) {
    const width = widthOf(pdf, label, CAPTION);
    write(pdf, [label], { x: x - width, width }, top + 1, CAPTION);
    shade(pdf, { x: x - width - 10, width: 6 }, top + 3, 6, colourOf(index));
    x -= width + 22;
  }
}

function drawPlot(canvas: Canvas, chart: TableChart, top: number): void {
  const { pdf, formats } = canvas;
  const plot = { x: canvas.x + AXIS_WIDTH, width: canvas.width - AXIS_WIDTH };
  const values = chart.series.flatMap(series => series.values.map(Number));
  const y = scaleLinear(
    [Math.min(0, ...values), Math.max(0, ...values)],
    [top + PLOT_HEIGHT, top],
  ).nice(4);
  const step = plot.width / chart.categories.length;
  const middleOf = (at: number): number => plot.x + (at + 0.5) * step;

  const isCount = values.every(Number.isInteger);
  for (const tick of y
    .ticks(4)
    .filter(at => !isCount || Number.isInteger(at))) {
    const text = showBriefly(formats, String(tick), chart.valueKind);
    const box = { x: canvas.x, width: AXIS_WIDTH - 6 };
    write(pdf, [text], box, y(tick) - 5, { ...CAPTION, align: 'right' });
    rule(pdf, plot, y(tick), tick === 0 ? COLOURS.muted : COLOURS.line);
  }

  const every = Math.ceil(NARROWEST_LABEL / step);
  const centred: TextStyle = { ...CAPTION, align: 'center' };
  chart.categories.forEach((category, at) => {
    if (at % every === 0) {
      const text = showBriefly(formats, category, chart.categoryKind);
      const lines = [clip(pdf, text, step * every, centred)];
      const box = { x: middleOf(at), width: 0 };
      write(pdf, lines, box, top + PLOT_HEIGHT + 3, centred);
    }
  });

  const count = chart.series.length;
  const width = Math.min(WIDEST_BAR, (step * 0.7) / count);
  chart.series.forEach((series, index) => {
    const offset = (index - count / 2) * width;
    series.values.map(Number).forEach((value, at) => {
      if (value !== 0) {
        const box = { x: middleOf(at) + offset, width };
        shade(pdf, box, y(0), y(value) - y(0), colourOf(index));
      }
    });
  });
}

export const chartBand = (canvas: Canvas, chart: TableChart): Band => ({
  height: TITLE_HEIGHT + PLOT_HEIGHT + LABELS_HEIGHT,
  draw(top) {
    drawTitle(canvas, chart, top);
    drawPlot(canvas, chart, top + TITLE_HEIGHT);
  },
});
