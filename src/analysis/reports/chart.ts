import {displayOf} from 'analysis/display';
import {clip} from 'analysis/spans';
import type {Point} from 'analysis/series';
import {thin, type Summary} from 'analysis/thin';
import {timeTicks} from 'analysis/timeTicks';
import {scaleLinear} from 'd3-scale';
import {report as text} from 'strings/report';
import {formatNumber} from 'tools/format';
import type {Steps} from 'tools/steps';
import type {Period} from 'types';
import type {Facts} from './facts';
import {INK, PAGE, TONES, type Sheet} from './sheet';

const LEFT = PAGE.left + 26;
const rightEdge = () => PAGE.right - 38;
const MOST_TICKS = 8;
const HEADROOM = 0.05;
const SHADES = {
  range: TONES.good.wash,
  alarm: '#F3B9B3',
  excursion: '#FAE0AC',
  gap: '#DCDCE2',
};
const SMALL = {size: 7.5, color: INK.quiet};

function drawLegend(sheet: Sheet, y: number) {
  const {doc} = sheet;
  let x = LEFT;
  for (const key of ['range', 'limit', 'alarm', 'excursion', 'gap'] as const) {
    if (key === 'limit') {
      drawLimit(sheet, y + 5, x, x + 12);
    } else {
      sheet.fill(SHADES[key], x, y + 1, 12, 8);
    }
    sheet.write(text.chart[key], x + 16, y, SMALL);
    x += 32 + doc.getTextWidth(text.chart[key]);
  }
}

function drawLimit(sheet: Sheet, y: number, from: number, to: number) {
  sheet.doc.setLineDashPattern([3, 2], 0);
  sheet.rule(y, from, to, TONES.alarm.ink);
  sheet.doc.setLineDashPattern([], 0);
}

/** The readings over the period with its limits, excursions and gaps. */
export function* drawChart(
  sheet: Sheet,
  facts: Facts,
  summary: Summary,
  height: number,
): Steps<void> {
  const {doc} = sheet;
  const {judgement, unit, zone, limits} = facts;
  const {period, min, max, profiles, excursions, gaps} = judgement;
  sheet.write(text.chart.title(unit), PAGE.left, sheet.y, {
    size: 10,
    bold: true,
  });
  const top = sheet.y + 22;
  const bottom = sheet.y + height - 34;
  sheet.y += height;
  if (!min || !max) {
    sheet.fill(INK.shade, PAGE.left, top, PAGE.width, bottom - top);
    sheet.write(
      text.chart.empty,
      PAGE.left + PAGE.width / 2,
      (top + bottom) / 2 - 7,
      {size: 11, color: INK.quiet, align: 'center'},
    );
    return;
  }

  const {toShown} = displayOf('°C', unit);
  const lowest = toShown(Math.min(min.value, ...limits));
  const highest = toShown(Math.max(max.value, ...limits));
  const room = (highest - lowest) * HEADROOM || 1;
  const scale = scaleLinear(
    [lowest - room, highest + room],
    [bottom, top],
  ).nice(MOST_TICKS);
  const yOf = (celsius: number) => scale(toShown(celsius));
  const xOf = scaleLinear([period.start, period.end], [LEFT, rightEdge()]);
  const across = (span: Period) => {
    const {start, end} = clip(span, period);
    return [xOf(start), xOf(end)];
  };

  for (const {profile, ...term} of profiles) {
    const [from, to] = across(term);
    const upper = profile.maxC === null ? top : yOf(profile.maxC);
    const lower = profile.minC === null ? bottom : yOf(profile.minC);
    sheet.fill(SHADES.range, from, upper, to - from, lower - upper);
  }
  // Spans that meet on paper are one bar, so that thousands of them stay cheap.
  const shade = (spans: Period[], color: string) => {
    const bars: number[][] = [];
    for (const [from, to] of spans.map(across)) {
      const last = bars[bars.length - 1];
      if (last && from <= last[1]) {
        last[1] = Math.max(last[1], to);
      } else {
        bars.push([from, Math.max(to, from + 0.8)]);
      }
    }
    doc.setFillColor(color);
    bars.forEach(([from, to]) =>
      doc.rect(from, top, to - from, bottom - top, 'F'),
    );
  };
  shade(
    excursions.filter(({alarm}) => !alarm),
    SHADES.excursion,
  );
  shade(
    excursions.filter(({alarm}) => alarm),
    SHADES.alarm,
  );
  shade(gaps, SHADES.gap);
  yield 0.3;

  for (const value of scale.ticks(MOST_TICKS)) {
    sheet.rule(scale(value), LEFT, rightEdge());
    sheet.write(formatNumber(value, 6, 0), LEFT - 5, scale(value) - 4.5, {
      ...SMALL,
      align: 'right',
    });
  }
  for (const {time, label} of timeTicks(period, zone, MOST_TICKS)) {
    doc.line(xOf(time), bottom, xOf(time), bottom + 3);
    sheet.write(label, xOf(time), bottom + 5, {...SMALL, align: 'center'});
  }
  doc.rect(LEFT, top, rightEdge() - LEFT, bottom - top);
  for (const {profile, ...term} of profiles) {
    const [from, to] = across(term);
    profile.rules.forEach(rule => drawLimit(sheet, yOf(rule.limit), from, to));
  }
  let labelled = -Infinity;
  const lastRules = profiles[profiles.length - 1].profile.rules;
  for (const limit of lastRules.map(rule => rule.limit).sort((a, b) => b - a)) {
    if (yOf(limit) - labelled >= 8) {
      labelled = yOf(limit);
      sheet.write(
        displayOf('°C', unit).exact(limit),
        rightEdge() + 4,
        labelled - 4.5,
        {
          ...SMALL,
          color: TONES.alarm.ink,
        },
      );
    }
  }
  drawLegend(sheet, bottom + 22);
  yield 0.5;

  const {pieces} = thin(summary, period, rightEdge() - LEFT);
  doc.saveGraphicsState();
  doc
    .rect(LEFT, top, rightEdge() - LEFT, bottom - top, null)
    .clip()
    .discardPath();
  doc
    .setDrawColor(INK.line)
    .setLineWidth(0.7)
    .setLineJoin('round')
    .setLineCap('round');
  const place = ({time, value}: Point) => [xOf(time), yOf(value)] as const;
  // The reading that holds into the period may be all there is of it.
  for (const piece of pieces.length
    ? pieces
    : [[{...min, time: period.start}]]) {
    doc.setLineWidth(piece.length === 1 ? 2 : 0.7).moveTo(...place(piece[0]));
    piece.forEach(point => doc.lineTo(...place(point)));
    doc.stroke();
    yield 0.8;
  }
  doc.restoreGraphicsState();
}
