<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tandem</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar"></div>
    <div class="home-indicator"></div>
    <script>
      // pdf.js is an ES module that Metro cannot transform, so the browser imports it.
      window.importPdfjs = () => import('/pdfjs/pdfjs.mjs');
    </script>
    <script src="/apiUrl.js"></script>
    <script src="/dev/preview/index.bundle?platform=web"></script>
  </body>
</html>
