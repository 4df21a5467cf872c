<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nableaf</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/device.css" />
    <link rel="stylesheet" href="/panel.css" />
    <link rel="stylesheet" href="/screen-overlay.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
