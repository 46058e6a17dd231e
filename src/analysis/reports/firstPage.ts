import {
  describeRange,
  describeRule,
  formatCoverage,
  mktApplies,
  VERDICT_TONES,
} from 'analysis/coldChain';
import {report as text} from 'strings/report';
import {formatDuration} from 'tools/format';
import type {Facts} from './facts';
import {INK, PAGE, TONES, type Sheet} from './sheet';

const LABEL_WIDTH = 84;

export function drawVerdict(sheet: Sheet, facts: Facts) {
  const {judgement, name, when} = facts;
  const {verdict, asOf, noDataSince} = judgement;
  const {ink, wash} = TONES[VERDICT_TONES[verdict]];
  sheet.y +=
    sheet.write(name, PAGE.left, sheet.y, {
      size: 18,
      bold: true,
      width: PAGE.width,
      maxLines: 2,
    }) + 10;

  const reasons = [
    ...facts.reasons,
    ...(noDataSince === null ? [] : [text.noDataSince(when(noDataSince))]),
  ];
  const height = Math.max(58, 20 + reasons.length * 13);
  const middle = sheet.y + height / 2;
  sheet.fill(wash, PAGE.left, sheet.y, PAGE.width, height);
  sheet.fill(ink, PAGE.left, sheet.y, 5, height);
  const top = middle - (asOf === null ? 15 : 21);
  sheet.write(text.verdict[verdict], PAGE.left + 20, top, {
    size: 24,
    bold: true,
    color: ink,
  });
  if (asOf !== null) {
    sheet.write(text.asOf(when(asOf)), PAGE.left + 20, top + 29, {size: 8.5});
  }
  reasons.forEach((reason, line) =>
    sheet.write(
      reason,
      PAGE.left + 185,
      middle + (line - reasons.length / 2) * 13,
      {size: 10},
    ),
  );
  sheet.y += height + 10;
}

export function drawParticulars(sheet: Sheet, facts: Facts) {
  const {judgement, device, name, probe, zone, unit, when, offset} = facts;
  const {period, profiles} = judgement;
  const {profile} = profiles[profiles.length - 1];
  const {name: profileName, basis} = text.profile[profile.id];
  const offsets = [...new Set([period.start, period.end].map(offset))].join(
    ', ',
  );
  const labels = text.facts;
  const rows = [
    device
      ? [
          labels.device,
          [labels.serial(device.serial), device.model, name]
            .filter(Boolean)
            .join(' · '),
        ]
      : [labels.file, name],
    [labels.probe, probe],
    [labels.period, text.span(when(period.start), when(period.end))],
    [
      labels.zone,
      offsets.endsWith(zone.name) ? offsets : `${zone.name} (${offsets})`,
    ],
    [labels.profile, `${profileName}. ${basis}.`],
    [labels.limits, describeRange(profile, unit)],
    [
      labels.rules,
      profile.rules.map(rule => describeRule(rule, unit)).join('\n'),
    ],
    ...(profiles.length > 1
      ? [[labels.changed, labels.changes(profiles.length - 1)]]
      : []),
  ];
  for (const [label, value] of rows) {
    sheet.write(label, PAGE.left, sheet.y + 4, {color: INK.quiet});
    sheet.y +=
      8 +
      sheet.write(value, PAGE.left + LABEL_WIDTH, sheet.y + 4, {
        width: PAGE.width - LABEL_WIDTH,
        maxLines: label === labels.rules ? undefined : 4,
      });
    sheet.rule(sheet.y);
  }
  sheet.y += 14;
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
