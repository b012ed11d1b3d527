<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <!-- Inline, since a request for it could hold up an update. See offlineCopy.web.ts. -->
    <link
      rel="icon"
      href="data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='192 172 640 640'><rect x='192' y='172' width='640' height='640' rx='128' fill='%230B63CE'/><path d='M342 690A240 240 0 1 1 682 690M452 414v76a60 60 0 0 0 120 0v-76M512 414v322' fill='none' stroke='white' stroke-width='44' stroke-linecap='round'/></svg>"
    />
    <link rel="stylesheet" href="/browser.css" />
    <script>
      // Before the first paint, so that the page never flashes the other theme.
      const stored = /"theme":"(light|dark)"/.exec(localStorage.getItem('mmkv.default\\settings'));
      const system = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
      document.documentElement.classList.add(stored?.[1] ?? system);
    </script>
  </head>
  <body>
    <noscript>The journal needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
