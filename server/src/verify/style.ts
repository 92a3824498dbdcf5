import {hash} from 'node:crypto';

import {COINS, DARK, LIGHT} from '@ayar/core/palette';

export const FONTS = {Regular: 400, Bold: 700};

const variables = (palette: Record<string, string>) =>
  `:root{${Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(';')}}`;

export const STYLE = `
${Object.entries(FONTS)
  .map(
    ([name, weight]) =>
      `@font-face{font-family:Vazirmatn;font-weight:${weight};font-display:swap;src:url(../fonts/${name}.woff2)}`,
  )
  .join('')}
${variables(LIGHT)}
@media (prefers-color-scheme:dark){${variables(DARK)}}
*{box-sizing:border-box;margin:0;padding:0}
body{font:15px/1.6 Vazirmatn,sans-serif;color:var(--ink);background:var(--background);overflow-wrap:anywhere}
header{background:var(--velvet);color:var(--mist);text-align:center;padding:36px 24px 64px;border-radius:0 0 24px 24px}
header svg{width:68px;height:68px;padding:16px;border-radius:50%;background:var(--gold);fill:none;stroke:var(--velvet);stroke-width:2.5;stroke-linecap:round;stroke-linejoin:round}
header.warning svg{background:${LIGHT['out-tint']};stroke:${LIGHT.out}}
h1{color:var(--gold);font-size:24px}
header.warning h1{color:var(--white)}
header p,main,nav{max-width:440px;margin:auto}
main{padding:0 16px}
section{margin-top:-40px;background:var(--surface);border:1px solid var(--border);border-radius:16px;padding:16px 16px 4px}
h2{font-size:18px;padding-bottom:12px}
dl div,li{display:flex;gap:12px;align-items:center;justify-content:space-between;padding:10px 0;border-top:1px solid var(--border)}
li.target{border:0;padding-top:0}
dt,small{color:var(--muted)}
dd,b{font-weight:700}
small{display:block;font-size:12.5px}
li .what{flex:1}
li .amount{text-align:end;white-space:nowrap}
.coin{flex:none;width:38px;line-height:38px;border-radius:50%;text-align:center;font-size:13px;font-weight:700;color:var(--coal)}
${Object.entries(COINS)
  .map(([asset, colour]) => `.${asset}{background:${colour}}`)
  .join('')}
.status{padding:2px 12px;border-radius:20px;color:var(--out);background:var(--out-tint)}
.status.active{color:var(--in);background:var(--in-tint)}
nav{display:flex;gap:8px;justify-content:center;padding:20px 16px 8px}
nav a{padding:10px 20px;border:1px solid var(--border);border-radius:24px;background:var(--surface);color:var(--primary);font-weight:700;text-decoration:none}
footer{text-align:center;color:var(--muted);font-size:12.5px;padding:8px 16px 24px}
`;

export const STYLE_HASH = `'sha256-${hash('sha256', STYLE, 'base64')}'`;
