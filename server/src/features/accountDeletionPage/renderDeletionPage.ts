import { getLocale, LANGUAGES, type Language } from '@tandem/core';
import type { Config } from '../../Dependencies';
import { escapeHtml } from '../../email/escapeHtml';
import { DELETION_PAGE_STYLES } from './deletionPageStyles';
import { getDeletionPageText } from './deletionPageText';

function renderArticle(language: Language, { insurer, privacyEmail }: Config): string {
  const text = getDeletionPageText(language, insurer.name);
  const emailUrl = `mailto:${privacyEmail}?subject=${encodeURIComponent(text.emailSubject)}`;
  const phoneUrl = `tel:${insurer.phone.replace(/[^\d+]/g, '')}`;
  return `<article id="${language}" lang="${getLocale(language)}">
<h1>${text.title}</h1>
<p>${escapeHtml(text.introduction)}</p>
<h2>${text.inAppTitle}</h2>
<ol class="card">${text.inAppSteps.map((step) => `<li>${step}</li>`).join('')}</ol>
<h2>${text.withoutAppTitle}</h2>
<div class="card">
<p>${text.withoutAppDetail}</p>
<a class="button" href="${escapeHtml(emailUrl)}">${text.emailAction} ${escapeHtml(privacyEmail)}</a>
<a class="button secondary" href="${phoneUrl}">${text.callAction} ${escapeHtml(insurer.phone)}</a>
</div>
<h2>${text.consequencesTitle}</h2>
<ul class="card">${text.consequences.map(({ title, detail }) => `<li><h3>${title}</h3><p>${detail}</p></li>`).join('')}</ul>
</article>`;
}

/** Google Play requires a public page from which a person who has no app can request the deletion. */
export function renderDeletionPage(config: Config): string {
  const texts = LANGUAGES.map((language) => ({ language, ...getDeletionPageText(language, config.insurer.name) }));
  const links = texts.map(
    ({ language, languageName }) => `<a href="#${language}" lang="${getLocale(language)}">${languageName}</a>`,
  );
  return `<!doctype html>
<html lang="en-CA">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<link rel="icon" href="data:,">
<title>${texts.map(({ title }) => title).join(' · ')}</title>
<style>${DELETION_PAGE_STYLES}</style>
</head>
<body>
<header><strong>Tandem</strong>${links.join('')}</header>
<main>${LANGUAGES.map((language) => renderArticle(language, config)).join('')}</main>
</body>
</html>`;
}
