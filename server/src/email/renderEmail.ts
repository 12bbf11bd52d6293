import { getLocale, type Language } from '@tandem/core';
import type { Config } from '../Dependencies';
import type { EmailContent } from './EmailContent';
import { escapeHtml } from './escapeHtml';

// Mail clients drop style sheets and web fonts, so styles are inline and fonts have fallbacks.
const SANS_SERIF = "Figtree,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const SERIF = "'Source Serif 4',Georgia,serif";
const STYLES = {
  page: 'margin:0;padding:32px 16px;background:#F6F4EE',
  layout: 'width:100%;max-width:520px;margin:0 auto;border-spacing:0',
  brand: `padding:22px 28px;border-radius:20px 20px 0 0;background:#0E4A3A;color:#CDEB8B;font:500 24px/30px ${SERIF}`,
  card: 'padding:28px 28px 12px;border-radius:0 0 20px 20px;background:#FFFFFF',
  heading: `margin:0 0 16px;color:#12211C;font:500 26px/32px ${SERIF}`,
  paragraph: `margin:0 0 16px;color:#12211C;font:400 16px/24px ${SANS_SERIF}`,
  code: `margin:0 0 16px;padding:18px;border-radius:14px;background:#DDEFE3;color:#0E4A3A;font:600 34px/40px ${SANS_SERIF};letter-spacing:8px;text-align:center`,
  note: `margin:0 0 16px;color:#55635D;font:400 14px/20px ${SANS_SERIF}`,
  footer: `padding:20px 28px;color:#55635D;font:400 12px/18px ${SANS_SERIF}`,
};

function buildFooter({ name, phone }: Config['insurer'], language: Language): string {
  return {
    en: `Questions? Call ${name} at ${phone}. We never ask for your password or a code by phone or email.`,
    fr: `Des questions? Appelez ${name} au ${phone}. Nous ne demandons jamais votre mot de passe ni un code par téléphone ou par courriel.`,
  }[language];
}

function renderElement(tag: string, style: string, text: string | undefined): string {
  return text === undefined ? '' : `<${tag} style="${style}">${escapeHtml(text)}</${tag}>`;
}

export function renderEmail(
  { subject, paragraphs, code, note }: EmailContent,
  language: Language,
  insurer: Config['insurer'],
): { subject: string; text: string; html: string } {
  const footer = buildFooter(insurer, language);
  const text = [subject, ...paragraphs, code, note, footer].filter((block) => block !== undefined).join('\n\n');
  const html = `<!doctype html>
<html lang="${getLocale(language)}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"></head>
<body style="${STYLES.page}">
<table role="presentation" style="${STYLES.layout}">
<tr>${renderElement('td', STYLES.brand, 'Tandem')}</tr>
<tr><td style="${STYLES.card}">
${renderElement('h1', STYLES.heading, subject)}
${paragraphs.map((paragraph) => renderElement('p', STYLES.paragraph, paragraph)).join('\n')}
${renderElement('p', STYLES.code, code)}
${renderElement('p', STYLES.note, note)}
</td></tr>
<tr>${renderElement('td', STYLES.footer, footer)}</tr>
</table>
</body>
</html>`;
  return { subject, text, html };
}
