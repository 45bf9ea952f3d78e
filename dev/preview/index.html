<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tap70 preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./Panel/panel.css" />
  </head>
  <body>
    <main class="phone">
      <iframe src="./app.html" title="Tap70" width="390" height="844"></iframe>
    </main>
    <aside id="panel" aria-label="Simulation"></aside>
    <script type="module" src="./Panel/main.tsx"></script>
  </body>
</html>
