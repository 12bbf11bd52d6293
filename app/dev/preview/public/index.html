<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tandem preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/index.css" />
  </head>
  <body>
    <iframe title="Phone" src="/phone.html"></iframe>
    <aside id="panel"><p>Bundling the app. The first load takes up to a minute.</p></aside>
  </body>
</html>
