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
      :focus-visible {
        outline: 3px solid #005480;
        outline-offset: -1px;
      }
      /* On an iPhone or iPad, only this makes `rem` follow the system's text size. */
      @supports (-webkit-touch-callout: none) {
        html {
          font: -apple-system-body;
        }
      }
      .note {
        max-width: 26em;
        margin: 30vh auto 0;
        padding: 0 1em;
        font: 1rem/1.5 sans-serif;
        color: #233036;
        text-align: center;
      }
      #loading {
        animation: wait 1s step-end;
      }
      #stuck {
        animation: wait 15s step-end;
      }
      @keyframes wait {
        from {
          visibility: hidden;
        }
      }
      /* It came with Safari 15 and Chrome 88, the oldest that run the app. */
      #root {
        display: none;
      }
      @supports (aspect-ratio: 1) {
        #root {
          display: flex;
        }
        #too-old {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Church Directory needs JavaScript.</noscript>
    <div id="too-old" class="note">
      <p>
        This browser is too old for the directory. Please update it, or use another device. It needs
        iOS 15, Chrome 88 or Firefox 90, or later.
      </p>
      <p lang="es">
        Este navegador es demasiado antiguo para el directorio. Actualízalo o usa otro dispositivo.
        Se necesita iOS 15, Chrome 88 o Firefox 90, o posterior.
      </p>
    </div>
    <div id="root">
      <div id="loading" class="note">
        <p>Loading… <span lang="es">Cargando…</span></p>
        <p id="stuck">
          <a href="">Retry · <span lang="es">Reintentar</span></a>
        </p>
      </div>
    </div>
  </body>
</html>
