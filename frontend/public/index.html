<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Convoy</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #1e3e7b;
      }
      #root {
        display: flex;
      }
      /* The splash: it shows until the app has drawn something. */
      #root:empty::before {
        content: 'Convoy';
        margin: auto;
        color: #ffec80;
        font:
          bold 38px Georgia,
          serif;
      }
      noscript {
        color: #fff;
      }
    </style>
  </head>
  <body>
    <noscript>Convoy needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
