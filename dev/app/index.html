<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/favicon.png" />
    <title>Plinthbook</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./browser.ts"></script>
  </body>
</html>
