<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#006e94" />
    <meta name="color-scheme" content="only light" />
    <meta name="robots" content="noindex" />
    <title>Church Directory</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #edf7fb;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 3px solid #005480;
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Church Directory needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
