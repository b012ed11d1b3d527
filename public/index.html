<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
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
