import { formatAmount, type IsoDate } from '@tandem/core';
import sharp from 'sharp';
import { PATIENT_NAMES, type DemoClaim } from './demoClaims';

const LEFT_X = 130;
const CENTRE_X = 360;
const RIGHT_X = 590;

function drawHeading(y: number, text: string, attributes = ''): string {
  return `<text x="${CENTRE_X}" y="${y}" text-anchor="middle" ${attributes}>${text}</text>`;
}

function drawRow(y: number, label: string, value: string, attributes = ''): string {
  return `<g ${attributes}><text x="${LEFT_X}" y="${y}">${label}</text>
    <text x="${RIGHT_X}" y="${y}" text-anchor="end">${value}</text></g>`;
}

function drawRule(y: number): string {
  return `<path d="M${LEFT_X} ${y}H${RIGHT_X}" stroke="#77736B" stroke-width="2" stroke-dasharray="7 6"/>`;
}

function drawBarcode(y: number, seed: number): string {
  const dashLengths = Array.from({ length: 31 }, (_, index) => 2 + (((seed + index) * (index + 3)) % 7));
  return `<path d="M200 ${y}H520" stroke="#2B2926" stroke-width="56" stroke-dasharray="${dashLengths.join(' ')}"/>`;
}

/** Returns a JPEG that looks like a photo of a till receipt on a table. */
export function drawReceipt({ service, patient, amountCents, daysAgo }: DemoClaim, date: IsoDate): Promise<Buffer> {
  const amount = formatAmount(amountCents, 'fr-CA');
  const receiptNo = 48_000 - daysAgo * 17;
  const outline = `M90 50H630V890${'l-10 12-10-12'.repeat(27)}Z`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="960">
    <rect width="720" height="960" fill="#BDB4A2"/>
    <g transform="rotate(${(daysAgo % 5) - 2} 360 480)" font-family="monospace" font-size="20" fill="#2B2926">
      <path d="${outline}" transform="translate(6 8)" fill="#000000" opacity="0.16"/>
      <path d="${outline}" fill="#FDFCF8"/>
      ${drawHeading(135, service.providerName.toUpperCase(), 'font-size="32" font-weight="bold"')}
      ${drawHeading(175, `${service.address}, Québec (QC)`)}
      ${drawHeading(203, '418 555-0126')}
      ${drawRule(240)}
      ${drawRow(285, 'Reçu', String(receiptNo))}
      ${drawRow(319, 'Date', date)}
      ${drawRow(353, 'Pour', PATIENT_NAMES[patient])}
      ${drawRule(388)}
      ${drawRow(438, service.description, amount)}
      ${drawRow(472, 'Taxes', formatAmount(0, 'fr-CA'))}
      ${drawRule(508)}
      ${drawRow(564, 'TOTAL', amount, 'font-size="30" font-weight="bold"')}
      ${drawRow(608, 'Payé par débit', amount)}
      ${drawRule(644)}
      ${drawHeading(696, 'Reçu officiel pour vos assurances')}
      ${drawBarcode(765, receiptNo)}
      ${drawHeading(842, 'SPÉCIMEN · DONNÉES FICTIVES', 'font-size="16" fill="#77736B"')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
