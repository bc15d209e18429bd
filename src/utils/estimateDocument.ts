import i18next, { t } from 'i18next';

import { colors } from '@/config/theme';
import {
  calculateAreaSqft,
  calculateCarbonKg,
  calculateLabour,
  type EstimateContent,
} from '@/domain/estimate';
import type { LengthUnit } from '@/domain/roomSize';
import type { EstimateLine } from '@/types/api';

import { formatDate } from './formatDate';
import { formatRupeeRange } from './formatNumber';
import {
  formatCarbon,
  formatContractorRange,
  formatQuantity,
  formatQuantityToBuy,
  formatUnitRate,
} from './formatQuantity';
import { formatRoomSize } from './formatRoomSize';
import { type Html, html } from './html';

export type NamedEstimate = EstimateContent & { name: string };

// File systems allow 255 bytes per name, and a code point takes up to 4.
const MAX_FILE_NAME_CODE_POINTS = 50;

// The body's padding is the page margin, because iOS ignores `@page` margins.
const STYLESHEET = html`
  <style>
    @page {
      size: A4;
      margin: 0;
    }
    * {
      box-sizing: border-box;
      margin: 0;
    }
    body {
      padding: 38px 42px 0;
      font:
        12px/1.4 -apple-system,
        Roboto,
        Inter,
        sans-serif;
      color: ${colors.ink};
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    header {
      display: flex;
      align-items: baseline;
      justify-content: space-between;
      padding-bottom: 8px;
      border-bottom: 2px solid ${colors.primary};
    }
    header b {
      font-size: 18px;
      color: ${colors.primary};
    }
    h1 {
      margin: 14px 0 10px;
      font-size: 23px;
      line-height: 1.3;
      overflow-wrap: anywhere;
    }
    small {
      display: block;
      font-size: 10.5px;
      font-weight: 400;
      color: ${colors.muted};
    }
    .panel {
      display: flex;
      align-items: center;
      justify-content: space-between;
      gap: 20px;
      padding: 11px 16px;
      border-radius: 10px;
      background: ${colors.fill};
    }
    .panel b {
      font-size: 13px;
    }
    .panel > b {
      font-size: 17px;
      white-space: nowrap;
    }
    table {
      width: 100%;
      margin: 12px 0;
      border-collapse: collapse;
    }
    th,
    td {
      padding: 5px 0 5px 14px;
      border-bottom: 1px solid ${colors.line};
      text-align: right;
      vertical-align: top;
      white-space: nowrap;
    }
    th:first-child,
    td:first-child {
      padding-left: 0;
      text-align: left;
      white-space: normal;
      overflow-wrap: anywhere;
    }
    thead th {
      font-size: 10.5px;
      color: ${colors.muted};
    }
    .total th,
    .total td {
      padding-top: 8px;
      border: 0;
      font-size: 17px;
      font-weight: 700;
    }
    footer {
      margin-top: 12px;
    }
  </style>
`;

function buildFact(label: string, value: string): Html {
  return html`<div><small>${label}</small><b>${value}</b></div>`;
}

function buildLineRow(line: EstimateLine): Html {
  const surface = t(`enums.surface.${line.surface}`);
  const details = [surface, formatQuantity(line.areaSqft, 'sqft'), formatCarbon(calculateCarbonKg([line]))];
  return html`<tr>
    <td><b>${line.materialName}</b><small>${details.join(' · ')}</small></td>
    <td>${formatQuantityToBuy(line)}</td>
    <td>${formatUnitRate(line)}</td>
    <td>${formatRupeeRange(line.lowInr, line.highInr)}</td>
  </tr>`;
}

function buildCostTable({ lines, totalLowInr, totalHighInr }: EstimateContent): Html {
  const labour = calculateLabour(lines);
  return html`<table>
    <thead>
      <tr>
        <th>${t('estimates.pdf.material')}</th>
        <th>${t('estimates.pdf.toBuy')}</th>
        <th>${t('estimates.pdf.rate')}</th>
        <th>${t('estimates.pdf.amount')}</th>
      </tr>
    </thead>
    <tbody>
      ${lines.map(buildLineRow)}
      <tr>
        <td>${t('estimates.breakdown.labour')}</td>
        <td colspan="3">${formatRupeeRange(labour.lowInr, labour.highInr)}</td>
      </tr>
      <tr class="total">
        <th>${t('estimates.total')}<small>${t('estimates.breakdown.rounded')}</small></th>
        <td colspan="3">${formatRupeeRange(totalLowInr, totalHighInr)}</td>
      </tr>
    </tbody>
  </table>`;
}

/** A one-page A4 document in the app's language. */
export function buildEstimateHtml(estimate: NamedEstimate, lengthUnit: LengthUnit, date: Date): string {
  return html`<!doctype html>
    <html lang="${i18next.language}">
      <head>
        <meta charset="utf-8" />
        <title>${estimate.name}</title>
        ${STYLESHEET}
      </head>
      <body>
        <header>
          <b>${t('common.appName')}</b><span>${t('estimates.pdf.kind')} · ${formatDate(date)}</span>
        </header>
        <h1>${estimate.name}</h1>
        <section class="panel">
          ${buildFact(t('estimates.room'), t(`enums.roomName.${estimate.roomType}`))}
          ${buildFact(t('estimates.pdf.size'), formatRoomSize(estimate, lengthUnit))}
          ${buildFact(t('estimates.pdf.floorArea'), formatQuantity(calculateAreaSqft('floor', estimate), 'sqft'))}
          ${buildFact(t('estimates.pdf.carbon'), formatCarbon(calculateCarbonKg(estimate.lines)))}
        </section>
        ${buildCostTable(estimate)}
        <section class="panel">
          <div>
            <b>${t('estimates.contractor.label')}</b><small>${t('estimates.contractor.scope')}</small>
          </div>
          <b>${formatContractorRange(estimate.lines)}</b>
        </section>
        <footer>
          <small
            >${t('estimates.breakdown.note')} ${t('estimates.pdf.method')}
            ${t('estimates.pdf.disclaimer')}</small
          >
        </footer>
      </body>
    </html>`.markup;
}

/** `Guest bedroom estimate.pdf`. Keeps only letters and digits of the name, which every file system and URI accepts. */
export function buildEstimateFileName(name: string): string {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [t('common.appName')];
  const safeName = [...words.join(' ')].slice(0, MAX_FILE_NAME_CODE_POINTS).join('').trim();
  return `${t('estimates.pdf.fileName', { name: safeName })}.pdf`;
}
