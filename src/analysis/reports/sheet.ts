import {latin1toString} from '@exodus/bytes/single-byte.js';
import {jsPDF} from 'jspdf';
import {report} from 'strings/report';
import {region} from 'tools/region';
import type {Steps} from 'tools/steps';
import type {Tone} from 'types';
import type {ReportFonts} from './types';

/** In points. */
const PAPERS = {
  a4: {right: 551, bottom: 784},
  letter: {right: 568, bottom: 734},
};

/** The margins on the region's paper. Read them while drawing, not as a module loads. */
export const PAGE = {
  left: 44,
  top: 66,
  get right() {
    return PAPERS[region().paper].right;
  },
  get bottom() {
    return PAPERS[region().paper].bottom;
  },
  get width() {
    return this.right - this.left;
  },
};
export const FONT = 'Roboto';
const LINE_HEIGHT = 1.25;

export const INK = {
  text: '#1C1C1E',
  quiet: '#5F5C74',
  rule: '#D5D5DC',
  shade: '#F2F2F4',
  line: '#0B4F9E',
};

/** A word always goes with the colour, so a black and white copy loses nothing. */
export const TONES: Record<Tone, {ink: string; wash: string}> = {
  good: {ink: '#14703C', wash: '#E7F4EC'},
  info: {ink: INK.line, wash: '#E6F0FB'},
  muted: {ink: INK.quiet, wash: INK.shade},
  warning: {ink: '#8A5300', wash: '#FDF1DA'},
  alarm: {ink: '#B8231A', wash: '#FBE7E5'},
};

interface TextStyle {
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Wraps to this width, and ends in an ellipsis past `maxLines`. */
  width?: number;
  maxLines?: number;
}

/** A PDF being written from the top down. */
export class Sheet {
  readonly doc = new jsPDF({
    unit: 'pt',
    format: region().paper,
    putOnlyUsedFonts: true,
    floatPrecision: 3,
  });
  /** Where the next thing goes. */
  y = PAGE.top;
  lackedGlyphs = false;
  private watermark?: string;

  *loadFonts({regular, bold, watermark}: ReportFonts): Steps<void> {
    this.watermark = watermark;
    for (const [style, bytes] of [
      ['normal', regular],
      ['bold', bold],
    ] as const) {
      this.doc.addFileToVFS(style, latin1toString(bytes));
      yield 0;
      this.doc.addFont(style, FONT, style);
      yield 0;
    }
    this.doc.setFont(FONT).setLineHeightFactor(LINE_HEIGHT);
  }

  /** jspdf drops a character that the font lacks, or the whole rest of the line. */
  printable(text: string): string {
    if (/^[ -~°\n]*$/.test(text)) {
      return text;
    }
    const font = this.doc.getFont().metadata;
    return Array.from(text.normalize().replace(/\r\n?/g, '\n'), character => {
      const code = character.codePointAt(0) ?? 0;
      if (character === '\n') {
        return character;
      }
      if (/\s/.test(character)) {
        return ' ';
      }
      if (code > 0x1f && code <= 0xffff && font.characterToGlyph(code)) {
        return character;
      }
      this.lackedGlyphs = true;
      return `[U+${code.toString(16).toUpperCase().padStart(4, '0')}]`;
    }).join('');
  }

  /** Writes text with its top at `y`, and gives the height that it took. */
  write(text: string, x: number, y: number, style: TextStyle = {}): number {
    const {size = 9, bold, color = INK.text, align, width, maxLines} = style;
    const {doc} = this;
    doc
      .setFont(FONT, bold ? 'bold' : 'normal')
      .setFontSize(size)
      .setTextColor(color);
    const shown = this.printable(text);
    const all: string[] = width ? doc.splitTextToSize(shown, width) : [shown];
    const lines = all.slice(0, maxLines);
    if (lines.length < all.length) {
      lines.push(`${lines.pop()?.slice(0, -1)}…`);
    }
    doc.text(lines, x, y + size * 0.95, {align});
    return lines.length * size * LINE_HEIGHT;
  }

  fill(color: string, x: number, y: number, width: number, height: number) {
    this.doc.setFillColor(color).rect(x, y, width, height, 'F');
  }

  rule(y: number, from = PAGE.left, to = PAGE.right, color = INK.rule) {
    this.doc.setDrawColor(color).setLineWidth(0.5).line(from, y, to, y);
  }

  /** Starts a new page unless this one has `height` left. */
  need(height: number) {
    if (this.y + height > PAGE.bottom) {
      this.doc.addPage();
      this.y = PAGE.top;
    }
  }

  /** `room` is what must fit under the heading for it to stay on this page. */
  heading(title: string, room: number) {
    this.y += this.y > PAGE.top ? 18 : 0;
    this.need(20 + room);
    this.y += this.write(title, PAGE.left, this.y, {size: 12, bold: true}) + 5;
  }

  finish(title: string, appVersion: string) {
    const {doc, watermark} = this;
    for (let page = 1; watermark && page <= doc.getNumberOfPages(); page++) {
      doc.setPage(page);
      this.write(watermark, PAGE.left, 16, {
        size: 13,
        bold: true,
        color: TONES.alarm.ink,
      });
    }
    this.doc.setProperties({title, creator: `Mondev ${appVersion}`});
    return new Uint8Array(this.doc.output('arraybuffer'));
  }

  /** Lines to sign on, side by side. They end the text, so any lack of glyphs is said here. */
  signatures(labels: readonly string[]) {
    if (this.lackedGlyphs) {
      this.remark(report.missingGlyphs);
    }
    const y = this.y + 38;
    const width = (PAGE.width + 18) / labels.length;
    labels.forEach((label, index) => {
      const x = PAGE.left + index * width;
      this.rule(y, x, x + width - 18, INK.text);
      this.write(label, x, y + 3, {size: 8, color: INK.quiet});
    });
  }

  /** A few lines of small print. */
  remark(text: string) {
    this.need(12 * Math.ceil(text.length / 110));
    this.y += this.write(text, PAGE.left, this.y, {
      size: 8.5,
      color: INK.quiet,
      width: PAGE.width,
    });
  }
}
