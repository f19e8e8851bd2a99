import { CODE_ROTATION_SECONDS } from '@wardtally/domain';
import Handlebars from 'handlebars';
import QRCode from 'qrcode';
import type { HtmlPage } from '../../pages/send-page';

const STYLES = `
header { display: none; }
body { background: var(--card); }
main {
  max-width: none; min-height: 100vh; gap: 1vh; padding: 1vh 2vw;
  place-content: center; justify-items: center; text-align: center;
}
h1 { font-size: max(20px, 4.5vmin); line-height: 1.15; }
p { margin: 0; font-size: max(14px, 2.6vmin); }
.code { width: min(76vh, 96vw); }
.code svg { display: block; }
.countdown { width: min(64vh, 80vw); border-radius: 1vh; overflow: hidden; background: var(--border); }
.countdown div {
  height: 1vh; background: var(--brand); transform-origin: left;
  animation: countdown ${CODE_ROTATION_SECONDS}s linear forwards;
}
@keyframes countdown { to { transform: scaleX(0); } }`;

const renderContent = Handlebars.compile(`
<h1>{{title}}</h1>
<div class="code" role="img" aria-label="Attendance code">{{{svg}}}</div>
<div class="countdown"><div style="animation-delay: -{{elapsedSeconds}}s"></div></div>
<p>Open Wardtally and tap Scan. The code changes every minute.</p>`);

export async function buildCodePage(
  title: string,
  payload: string,
  secondsLeft: number,
): Promise<HtmlPage> {
  // The lowest error correction gives the largest modules, for the back row.
  const svg = await QRCode.toString(payload, {
    type: 'svg',
    errorCorrectionLevel: 'L',
  });
  const elapsedSeconds = CODE_ROTATION_SECONDS - secondsLeft;
  return {
    title,
    content: renderContent({ title, svg, elapsedSeconds }),
    styles: STYLES,
    refreshSeconds: secondsLeft,
  };
}
