import {
  adviseOn,
  MAX_RULES,
  type Verdict,
  describeRange,
  describeRule,
  formatCoverage,
  mktApplies,
  VERDICT_TONES,
} from 'analysis/coldChain';
import {certificates} from 'strings/certificates';
import {records} from 'strings/records';
import {report as text} from 'strings/report';
import {formatDuration} from 'tools/format';
import type {Steps} from 'tools/steps';
import type {Period, Tone} from 'types';
import type {Facts, Report} from './facts';
import {INK, PAGE, TONES, type Sheet} from './sheet';
import {drawTable, verdictCell} from './table';

const LABEL_WIDTH = 96;
const REASONS_AT = 175;

export function drawTitle(sheet: Sheet, title: string) {
  sheet.y +=
    sheet.write(title, PAGE.left, sheet.y, {
      size: 18,
      bold: true,
      width: PAGE.width,
      maxLines: 2,
    }) + 10;
}

/** The title, and under it a box with the answer and its reasons. */
export function drawAnswer(
  sheet: Sheet,
  title: string,
  answer: {tone: Tone; words: string; under?: string; reasons: string[]},
) {
  const {words, under, reasons} = answer;
  const {ink, wash} = TONES[answer.tone];
  drawTitle(sheet, title);
  const height = Math.max(58, 20 + reasons.length * 13);
  const middle = sheet.y + height / 2;
  sheet.fill(wash, PAGE.left, sheet.y, PAGE.width, height);
  sheet.fill(ink, PAGE.left, sheet.y, 5, height);
  const top = middle - (under ? 21 : 15);
  sheet.write(words, PAGE.left + 20, top, {size: 24, bold: true, color: ink});
  if (under) {
    sheet.write(under, PAGE.left + 20, top + 29, {size: 8.5});
  }
  reasons.forEach((reason, line) =>
    sheet.write(
      reason,
      PAGE.left + REASONS_AT,
      middle + (line - reasons.length / 2) * 13,
      {size: 10, width: PAGE.width - REASONS_AT, maxLines: 1},
    ),
  );
  sheet.y += height + 10;
}

export const answerOf = (verdict: Verdict) => ({
  tone: VERDICT_TONES[verdict],
  words: text.verdict[verdict],
});

/** A label and its value on each row. A row with no value is left out. */
export function drawRows(sheet: Sheet, rows: (string | false | undefined)[][]) {
  for (const [label, value] of rows) {
    if (label && value) {
      sheet.write(label, PAGE.left, sheet.y + 4, {color: INK.quiet});
      sheet.y +=
        8 +
        sheet.write(value, PAGE.left + LABEL_WIDTH, sheet.y + 4, {
          width: PAGE.width - LABEL_WIDTH,
          maxLines: MAX_RULES,
        });
      sheet.rule(sheet.y);
    }
  }
  sheet.y += 14;
}

export function zoneRow({zone, offset}: Facts | Report, {start, end}: Period) {
  const offsets = [...new Set([start, end].map(offset))].join(', ');
  return [
    text.facts.zone,
    offsets.endsWith(zone.name) ? offsets : `${zone.name} (${offsets})`,
  ];
}

export const siteRow = ({site}: Facts | Report) => [
  text.facts.site,
  site &&
    [
      site.name,
      site.address,
      site.programme && text.facts.programme(site.programme),
    ]
      .filter(Boolean)
      .join(' · '),
];

export const certificateRow = ({certificateLines}: Facts | Report) => [
  certificates.one,
  certificateLines?.join('\n'),
];

/** Whose readings they are, and by which clock. */
function sourceRows(facts: Facts | Report, {start, end}: Period) {
  const {device, name, when, trimmedFrom: whole} = facts;
  const labels = text.facts;
  const drift = device?.driftMs ?? 0;
  return [
    siteRow(facts),
    device
      ? [
          labels.device,
          [labels.serial(device.serial), device.model, name]
            .filter(Boolean)
            .join(' · '),
        ]
      : [labels.file, name],
    certificateRow(facts),
    [
      records.replace.report.label,
      device?.replacements
        ?.map(one => records.replace.report.line(when(one.at), one))
        .join('\n'),
    ],
    [
      records.deletion.label,
      device?.deletions
        ?.map(({at, initials}) => records.deletion.line(when(at), initials))
        .join('\n'),
    ],
    [labels.period, text.span(when(start), when(end))],
    [
      labels.trimmed,
      whole && text.trimmed(text.span(when(whole.start), when(whole.end))),
    ],
    zoneRow(facts, {start, end}),
    [
      labels.clock,
      drift !== 0 && labels.drift(formatDuration(Math.abs(drift)), drift > 0),
    ],
  ];
}

/** The first page of a report on several probes. */
export function* drawSummary(sheet: Sheet, report: Report): Steps<void> {
  const {name, verdict, reasons, period, probes} = report;
  drawAnswer(sheet, name, {...answerOf(verdict), reasons});
  drawRows(sheet, [
    ...sourceRows(report, period),
    [text.facts.advice, adviseOn(report).join('\n')],
  ]);
  yield* drawTable(sheet, {
    ...text.probes,
    widths: [120, 120, 60, 60, 76],
    items: probes,
    cells: ({probe, judgement, degrees}) => [
      probe,
      text.profile[judgement.profiles.slice(-1)[0].profile.id].name,
      degrees(judgement.min?.value),
      degrees(judgement.max?.value),
      judgement.min ? formatDuration(judgement.outsideMs) : text.none,
      verdictCell(judgement.verdict),
    ],
    notes: facts => facts.reasons,
  });
}

export function drawVerdict(sheet: Sheet, facts: Facts, title: string) {
  const {verdict, asOf, noDataSince} = facts.judgement;
  drawAnswer(sheet, title, {
    ...answerOf(verdict),
    under: asOf === null ? undefined : text.asOf(facts.when(asOf)),
    reasons: [
      ...facts.reasons,
      ...(noDataSince === null
        ? []
        : [text.noDataSince(facts.when(noDataSince))]),
    ],
  });
}

export function drawParticulars(sheet: Sheet, facts: Facts) {
  const {judgement, probe, retiredAt, unjudged = [], unit, when} = facts;
  const {period, profiles} = judgement;
  const {profile} = profiles[profiles.length - 1];
  const {name: profileName, basis} = text.profile[profile.id];
  const labels = text.facts;
  const [site, source, ...times] = sourceRows(facts, period);
  drawRows(sheet, [
    site,
    source,
    [labels.probe, retiredAt ? labels.retired(probe, when(retiredAt)) : probe],
    [
      text.unjudged.notInUse,
      unjudged
        .flatMap(({name, why}) => (why === 'notInUse' ? name : []))
        .join(', '),
    ],
    ...times,
    [labels.profile, `${profileName}. ${basis}.`],
    [labels.limits, describeRange(profile, unit)],
    [
      labels.rules,
      profile.rules.map(rule => describeRule(rule, unit)).join('\n'),
    ],
    [
      labels.changed,
      profiles.length > 1 && labels.changes(profiles.length - 1),
    ],
    [labels.advice, adviseOn(judgement).join('\n')],
  ]);
}

export function drawFigures(sheet: Sheet, {judgement, when, degrees}: Facts) {
  const {min, max, meanC, mktC, coverage, coveredMs, gaps, profiles} =
    judgement;
  const {outsideMs, belowMs, aboveMs} = judgement;
  const labels = text.figures;
  const hasData = meanC !== null;
  const tiles = [
    [labels.min, degrees(min?.value), min && when(min.time)],
    [labels.max, degrees(max?.value), max && when(max.time)],
    [
      labels.outside,
      hasData ? formatDuration(outsideMs) : text.none,
      labels.belowAbove(formatDuration(belowMs), formatDuration(aboveMs)),
    ],
    [labels.coverage, formatCoverage(coverage), labels.gaps(gaps.length)],
    [labels.mean, degrees(meanC), labels.byTime],
    ...(profiles.every(({profile}) => mktApplies(profile))
      ? [
          [
            labels.mkt,
            degrees(mktC),
            labels.mktWindow(formatDuration(coveredMs)),
          ],
        ]
      : []),
  ];
  sheet.need(2 * 54);
  tiles.forEach(([label, value, detail], index) => {
    const x = PAGE.left + (index % 3) * (PAGE.width / 3);
    const y = sheet.y + Math.floor(index / 3) * 54;
    sheet.write(label ?? '', x, y, {size: 8.5, color: INK.quiet});
    sheet.write(value ?? '', x, y + 12, {size: 15, bold: true});
    if (hasData && detail) {
      sheet.write(detail, x, y + 32, {size: 8, color: INK.quiet});
    }
  });
  sheet.y += 2 * 54 + 4;
}
