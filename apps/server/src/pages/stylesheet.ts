import { corners, palettes, sizes, space, typeScale, type Palette } from '@ramak/tokens';

const SANS = 'system-ui, sans-serif';
const SERIF = '"Source Serif 4", ui-serif, Georgia, serif';

function variables(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

function font(type: { fontSize: number; lineHeight: number }, family: string): string {
  return `${type.fontSize}px/${type.lineHeight}px ${family}`;
}

export const stylesheet = `
:root { color-scheme: light dark; ${variables(palettes.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(palettes.dark)} } }

body {
  max-width: ${sizes.column}px; margin: 0 auto; padding: ${space.s12}px ${space.s20}px ${space.s40}px;
  background: var(--page); color: var(--text); font: ${font(typeScale.prose, SANS)};
  overflow-wrap: break-word;
}
header { display: flex; align-items: center; gap: ${space.s12}px; font: ${font(typeScale.heading, SERIF)}; }
header a { margin-left: auto; font: 600 ${font(typeScale.small, SANS)}; line-height: ${sizes.target}px; }
footer { margin-top: ${space.s40}px; padding-top: ${space.s16}px; border-top: 1px solid var(--rule); }

h1 { margin: ${space.s28}px 0 0; font: ${font(typeScale.headline, SERIF)}; }
h2 { margin: 0; font: ${font(typeScale.heading, SERIF)}; }
p, ul, ol { margin: ${space.s8}px 0 0; color: var(--textMuted); }
ul, ol { padding-left: ${space.s20}px; }
li + li { margin-top: ${space.s4}px; }
a, ::marker { color: var(--accent); }

section { margin-top: ${space.s28}px; }
.card {
  margin-top: ${space.s20}px; padding: ${space.s20}px;
  border: 1px solid var(--rule); border-radius: ${corners.card}px; background: var(--card);
}
.notice {
  margin-top: ${space.s16}px; padding: ${space.s16}px; border-radius: ${corners.control}px;
  background: var(--accentTint); color: var(--text);
}
.notice.danger { background: var(--errorTint); }

.actions { display: flex; flex-wrap: wrap; gap: ${space.s12}px; min-height: ${sizes.target}px; margin-top: ${space.s16}px; }
.button {
  display: grid; flex: auto; place-items: center; min-height: ${sizes.control}px; padding: 0 ${space.s20}px;
  border: 0; border-radius: ${corners.control}px; background: var(--well); color: var(--text);
  font: 600 ${font(typeScale.strong, SANS)}; text-decoration: none; cursor: pointer;
}
.button.danger { background: var(--error); color: var(--onAccent); }
.button:active { filter: brightness(0.9); }
#chosen-account { color: var(--text); font-weight: 600; }
/* Google's iframe is a light page, so inside a dark one it would get an opaque background. */
#google-button { color-scheme: light; }
`;
