<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Sorrel</title>
  </head>
  <body>
    <main id="phone-screen"></main>
    <aside id="dev-controls" aria-label="Dev controls"></aside>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
