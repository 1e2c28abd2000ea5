<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1238C4" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#16298A" media="(prefers-color-scheme: dark)" />
    <meta name="color-scheme" content="light dark" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black-translucent" />
    <title>Tiptrack</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#1238c4, #16298a);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript style="color: white">Tiptrack needs JavaScript. Tiptrack necesita JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
