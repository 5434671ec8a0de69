<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Foredue</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="phone"></div>
    <script type="module" src="/main.js"></script>
  </body>
</html>
