import { FONT_FILES } from '../../pdf/pdfTheme';

/** The values are the app's, from LOOK.md. Font addresses are relative, so that a proxy may add a path prefix. */
export const DELETION_PAGE_STYLES = `
@font-face { font-family: Figtree; src: url(fonts/${FONT_FILES.regular}); font-display: swap }
@font-face { font-family: Figtree; src: url(fonts/${FONT_FILES.semiBold}); font-weight: 600; font-display: swap }
@font-face { font-family: 'Source Serif 4'; src: url(fonts/${FONT_FILES.serif}); font-weight: 500; font-display: swap }
:root {
  color-scheme: light dark;
  --background: #F6F4EE; --surface: #FFFFFF; --text: #12211C; --secondary-text: #55635D; --divider: #E4E1D7;
  --primary: #0E4A3A; --on-primary: #FFFFFF; --primary-container: #DDEFE3; --brand: #0E4A3A;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0D1412; --surface: #17211E; --text: #EEF2EE; --secondary-text: #A3B1AA; --divider: #26332E;
    --primary: #9FDDB9; --on-primary: #06261C; --primary-container: #173A2E; --brand: #124636;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0 }
body { background: var(--background); color: var(--text); font: 400 1rem/1.4 Figtree, system-ui, sans-serif; overflow-wrap: anywhere }
header { display: flex; flex-wrap: wrap; align-items: center; gap: 0 16px; padding: 14px max(20px, 50% - 540px); background: var(--brand) }
header strong { margin-right: auto; color: #CDEB8B; font: 500 1.625rem/2rem 'Source Serif 4', Georgia, serif }
header a { padding: 12px 0; color: #FFFFFF; font-weight: 600; text-underline-offset: 4px }
main { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 420px), 1fr)); gap: 16px 48px; max-width: 1120px; margin: 0 auto; padding: 0 20px 48px }
article { padding-top: 32px }
h1 { margin-bottom: 8px; font: 500 1.875rem/1.2 'Source Serif 4', Georgia, serif }
h2 { margin: 28px 0 12px; font-size: 1.125rem; font-weight: 600 }
h3 { margin-bottom: 2px; font-size: 1rem; font-weight: 600 }
p { color: var(--secondary-text) }
.card { padding: 4px 16px; border-radius: 20px; background: var(--surface); list-style: none }
.card > * { padding: 12px 0 }
li + li { border-top: 1px solid var(--divider) }
ol li { display: flex; align-items: center; gap: 12px; counter-increment: step }
ol li::before { content: counter(step); flex: none; width: 2.5rem; border-radius: 14px; background: var(--primary-container); color: var(--primary); font-weight: 600; line-height: 2.5rem; text-align: center }
.card .button { display: grid; place-items: center; min-height: 54px; margin-bottom: 12px; padding: 8px 20px; border-radius: 27px; background: var(--primary); color: var(--on-primary); font-weight: 600; text-align: center; text-decoration: none }
.card .secondary { background: var(--primary-container); color: var(--primary) }
a:hover, a:active { opacity: .85 }
`;
