<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Progress, defects, materials, wages and ledgers for construction sites."
    />
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="./fonts/Inter-Regular.woff2"
    />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="./fonts/Inter-SemiBold.woff2"
    />
    <link rel="preload" as="font" crossorigin href="./fonts/Inter-Bold.woff2" />
    <title>Plinthbook</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Plinthbook needs JavaScript.</noscript>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
