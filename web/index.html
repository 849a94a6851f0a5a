<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Take, prepare and hand over drive-thru orders." />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F5F4F0" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0F1115" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="./page.css" />
    <title>Drive-Thru</title>
  </head>
  <body>
    <noscript>Drive-Thru needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
    <div id="announce" class="spoken" aria-live="polite"></div>
    <div id="announce-now" class="spoken" aria-live="assertive"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
