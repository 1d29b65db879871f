import { html, type Html } from '@ramak/html';
import { paperColors } from '@ramak/tokens';
import { HAIRLINE, type PrintDocument } from '@/application/printing/print-document';
import type { Figure } from '@/shared/components/display/figures';
import type { Language } from '@/shared/core/profile';
import { translators } from '@/shared/i18n/translate';
import { figuresWithFreeStudy } from '../week-figures';
import { listsOf, type Tally, type WeekReport } from '../week-report';

// The bars are borders, because iOS prints no backgrounds.
const CSS = `
  header { padding-bottom: 4mm; border-bottom: ${HAIRLINE}; }
  h1 { margin-top: 2mm; }
  h2 { margin: 9mm 0 3mm; font-size: 14pt; font-weight: normal; break-after: avoid; }
  .figure { flex: 1; margin-top: 7mm; }
  .value { font-size: 30pt; line-height: 34pt; }
  .tally { margin-bottom: 3mm; break-inside: avoid; }
  .bar { margin-top: 0.5mm; border-top: 3pt solid ${paperColors.print}; }`;

export function reportDocument(report: WeekReport, language: Language): PrintDocument {
  const t = translators[language];
  const title = `${t('home.weeklyReport')} · ${report.subject?.name ?? t('common.allSubjects')}`;
  const figures = figuresWithFreeStudy(report.figures, t);
  const lists = listsOf(report).map(
    (list) => html`<h2>${t(list.title)}</h2>${talliesHtml(list.tallies)}`,
  );

  const body = html`
    <header>
      <p class="spread small-print"><span>${report.dates}</span><span>${t('common.appName')}</span></p>
      <h1>${title}</h1>
    </header>
    <div class="spread">${figures.map(figureHtml)}</div>
    ${lists}`;
  return { title, language, css: CSS, body };
}

function figureHtml({ label, value }: Figure): Html {
  return html`<div class="figure"><p class="value">${value}</p><p class="small-print">${label}</p></div>`;
}

function talliesHtml(tallies: Tally[]): Html[] {
  const largest = Math.max(...tallies.map(({ count }) => count));
  return tallies.map(
    ({ name, count }) => html`
      <div class="tally">
        <p class="spread"><span>${name}</span><span>${count}</span></p>
        <div class="bar" style="width: ${(100 * count) / largest}%"></div>
      </div>`,
  );
}
