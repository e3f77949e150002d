<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Word Finder preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/frame.css" />
  </head>
  <body>
    <iframe title="Word Finder" src="./app.html?insets" allow="clipboard-write"></iframe>
    <aside id="panel"></aside>
    <script type="module" src="./preview/panel.tsx"></script>
  </body>
</html>
