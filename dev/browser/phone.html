<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stockslip</title>
    <link rel="icon" href="data:," />
  </head>
  <body style="background: #5b5eea">
    <div id="root"></div>
    <script type="module" src="./phone.tsx"></script>
  </body>
</html>
