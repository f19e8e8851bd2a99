import type { FastifyReply } from 'fastify';
import Handlebars from 'handlebars';

export interface HtmlPage {
  title: string;
  /** HTML from a Handlebars template, which escapes the values in it. */
  content: string;
  /** CSS in addition to the base styles. */
  styles?: string;
  /** Reloads the page without JavaScript. */
  refreshSeconds?: number;
}

const renderLayout = Handlebars.compile<HtmlPage>(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>{{title}} · Wardtally</title>
<style>
:root {
  --brand: #1a237e; --tint: #eef2ff; --page: #f4f6fa; --card: #fff;
  --border: #d1d5db; --text: #111827; --secondary: #475569; --danger: #b91c1c;
}
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--page); color: var(--text);
  font: 500 16px/1.45 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
header {
  display: flex; align-items: center; justify-content: center; gap: 4px; padding: 12px;
  border-radius: 0 0 18px 18px; background: var(--card); color: var(--brand);
  font-size: 18px; font-weight: 800; box-shadow: 0 2px 8px #1a237e1a;
}
main { display: grid; gap: 12px; max-width: 640px; margin: auto; padding: 12px; }
h1 { margin: 0; color: var(--brand); font-size: 20px; font-weight: 800; }
p { margin: 8px 0 0; color: var(--secondary); }
.card { padding: 16px; border-radius: 16px; background: var(--card); }
button {
  width: 100%; min-height: 52px; border: 0; border-radius: 12px;
  background: var(--brand); color: var(--card); font: inherit; font-weight: 700;
}
{{{styles}}}
</style>
</head>
<body>
<header>
  <svg width="40" height="40" viewBox="0 0 100 100" aria-hidden="true">
    <path d="M30 25V75M43.3 25V75M56.7 25V75M70 25V75M18 63L82 37"
      stroke="currentColor" stroke-width="7" stroke-linecap="round"/>
  </svg>
  Wardtally
</header>
<main>{{{content}}}</main>
</body>
</html>`);

const renderMessage = Handlebars.compile(
  '<div class="card"><h1>{{title}}</h1><p>{{message}}</p></div>',
);

export function buildMessagePage(title: string, message: string): HtmlPage {
  return { title, content: renderMessage({ title, message }) };
}

export function sendPage(
  reply: FastifyReply,
  status: number,
  page: HtmlPage,
): void {
  if (page.refreshSeconds !== undefined) {
    reply.header('Refresh', page.refreshSeconds);
  }
  reply
    .status(status)
    .type('text/html; charset=utf-8')
    .send(renderLayout(page));
}
