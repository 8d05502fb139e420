<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Doselight preview</title>
    <link rel="icon" href="./favicon.svg" />
    <link rel="stylesheet" href="./styles/page.css" />
    <link rel="stylesheet" href="./styles/phoneFrame.css" />
    <link rel="stylesheet" href="./styles/systemUi.css" />
    <link rel="stylesheet" href="./styles/controlPanel.css" />
  </head>
  <body>
    <div id="screen">
      <main id="app"></main>
      <div id="system-ui"></div>
    </div>
    <aside id="control-panel" aria-label="Simulated device"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
