import { palette } from '@cantera/domain/look/palette';

const { ground, panel, hairline, text, muted, accentText, accentTint, info, success, warningTint, onAccent } =
  palette;

/** Inline, so that a page is readable after one request. On paper it is black on white, with no button. */
export const STYLES = `
:root{color-scheme:dark;--text:${text};--muted:${muted};--accent:${accentText};--info:${info};--success:${success};--line:${hairline}}
*{box-sizing:border-box;margin:0;padding:0}
body{background:linear-gradient(${palette.headerGradient.join()}) top/100% 240px no-repeat ${ground};color:var(--text);
font:16px/1.4 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
body>*{max-width:640px;margin:auto;padding:16px}
body>header{padding-bottom:0;font-size:20px;font-weight:800;color:var(--accent)}
main{display:flex;flex-direction:column;gap:16px}
h1{font-size:22px;line-height:1.2;font-weight:800}
h2{font-size:18px}
a{color:var(--accent)}
.top{display:flex;gap:16px;align-items:center}
.avatar{flex:none;width:76px;height:76px;border-radius:50%;object-fit:cover;display:grid;place-items:center;
background:${accentTint};color:var(--accent);font-size:28px;font-weight:800}
.crest{border-radius:22px;object-fit:contain}
.lead{color:var(--accent);font-weight:600}
.text{white-space:pre-line}
small,dt,footer{font-size:14px;color:var(--muted)}
small{display:block}
.panel{padding:16px;border:1px solid var(--line);border-radius:24px;background:${panel}}
.notice{padding:12px;border-radius:16px;background:${warningTint}}
dl{display:grid;grid-template-columns:repeat(auto-fill,minmax(132px,1fr));gap:16px}
dd,b{font-weight:600}
li{list-style:none;padding-top:14px;break-inside:avoid}
li a{display:block;padding:11px 0;margin:-11px 0;position:relative}
.d1,.d2,.d3{padding:8px 0 0 14px;margin-left:6px;border-left:2px solid var(--line)}
.d2,.d3{padding-left:32px}
.declared,.federated,.confirmed,.verified{font-size:13px;font-weight:600;margin-right:8px;color:var(--muted)}
.federated,.verified{color:var(--info)}
.confirmed{color:var(--success)}
.button{position:sticky;bottom:16px;display:grid;place-items:center;min-height:52px;padding:4px 16px;border-radius:16px;
background:linear-gradient(135deg,${palette.accentGradient.join()}) ${palette.accent};color:${onAccent};font-weight:600;
text-align:center;text-decoration:none;box-shadow:0 4px 14px ${palette.accentGlow}}
footer{text-align:center}
@page{margin:16mm}
@media print{
:root{color-scheme:light;--text:black;--muted:dimgray;--accent:black;--info:navy;--success:darkgreen;--line:silver}
body{background:none;font-size:14px}
body>*{max-width:none;padding:6px 0}
main{display:block}
main>*{margin-bottom:12px}
.panel{padding:12px 0 0;border-width:1px 0 0;border-radius:0;background:none}
.avatar{border:1px solid var(--line)}
h2{break-after:avoid}
li{padding-top:8px}
.button{display:none}
}`.replaceAll('\n', '');
