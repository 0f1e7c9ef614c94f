<!doctype html>
<html lang="el">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link
      rel="icon"
      href="../android/app/src/main/res/mipmap-xhdpi/ic_launcher_round.png" />
    <title>Αριθμοναύτες</title>
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
