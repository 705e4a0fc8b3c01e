<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Brickorbit preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: clip;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }

      /* A status bar and a home indicator, visible where the browser emulates safe-area insets. */
      body::before,
      body::after {
        position: fixed;
        z-index: 1;
        left: 0;
        right: 0;
        overflow: hidden;
        mix-blend-mode: difference;
        pointer-events: none;
      }
      body::before {
        content: '9:41' / '';
        top: 0;
        height: env(safe-area-inset-top);
        padding-left: 9%;
        color: white;
        font: 600 14px / env(safe-area-inset-top) sans-serif;
      }
      body::after {
        content: '';
        bottom: 0;
        height: env(safe-area-inset-bottom);
        background: linear-gradient(white, white) center 21px / 134px 5px no-repeat;
      }

      #share-sheet {
        box-sizing: border-box;
        width: 100%;
        max-width: 480px;
        margin-bottom: 0;
        padding: 16px 24px 40px;
        border: 0;
        border-radius: 20px 20px 0 0;
        color-scheme: light dark;
        font: 15px / 1.5 sans-serif;
      }
      #share-sheet p {
        overflow-wrap: anywhere;
        white-space: pre-line;
      }
      #share-sheet button {
        width: 100%;
        height: 44px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <dialog id="share-sheet" aria-labelledby="share-sheet-title">
      <h3 id="share-sheet-title">System share sheet</h3>
      <p></p>
      <form method="dialog"><button>Close share sheet</button></form>
    </dialog>
  </body>
</html>
