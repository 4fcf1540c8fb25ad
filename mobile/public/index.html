<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0a0a0f" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <title>Cantera</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: dark;
        background: #0a0a0f;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: inherit;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Cantera necesita JavaScript. Cantera needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
