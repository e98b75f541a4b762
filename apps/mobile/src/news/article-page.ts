import { fontFamily, type Palette } from '../theme/tokens';

const TEXT_SIZE = 16;

/** The server has sanitised the body. The policy would stop a script or a request all the same. */
export const articlePage = (
  body: string,
  colors: Palette,
  textScale = 1,
): string => `<!doctype html>
<html lang="zh-CN">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<style>
  html { overflow: hidden; background: ${colors.card}; color: ${colors.ink} }
  body { margin: 0; font: ${TEXT_SIZE * textScale}px/1.75 system-ui, ${fontFamily.regular.join()}; overflow-wrap: break-word }
  body > * { margin: 0 0 14px }
  body > :last-child { margin-bottom: 0 }
  h2, h3 { margin: 22px 0 8px; font-size: 1.06em }
  blockquote { padding: 10px 14px; border-radius: 12px; background: ${colors.page}; color: ${colors.secondary} }
  table { width: 100%; border-collapse: collapse; font-size: 0.875em; line-height: 1.45; font-variant-numeric: tabular-nums }
  table:has(td:nth-child(4)) { display: block; overflow-x: auto }
  th { font-weight: normal; color: ${colors.muted} }
  th, td { padding: 9px 0 9px 12px; border-bottom: 1px solid ${colors.rule}; text-align: right }
  tr > :first-child { padding-left: 0; text-align: left }
</style>
<body>${body}</body>
</html>`;
