<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Ayar</title>
    <style>
      body {
        margin: 0;
        height: 100vh;
        display: flex;
        gap: 48px;
        align-items: center;
        justify-content: center;
        background: #e3dfd3;
        color: #1c1917;
        font:
          15px/1.6 system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 40px);
        border: 8px solid #1c1917;
        border-radius: 36px;
        background: #f8f5ee;
      }
      h1 {
        margin: 0;
        color: #8a5f0b;
      }
      th {
        padding-right: 16px;
        text-align: left;
        text-transform: capitalize;
      }
      td {
        user-select: all;
        font-family: monospace;
      }
      a {
        color: #6f4c08;
      }
      @media (max-width: 800px) {
        aside {
          display: none;
        }
      }
      @media (max-width: 480px) {
        iframe {
          width: 100vw;
          height: 100vh;
          border: 0;
          border-radius: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Ayar" allow="camera"></iframe>
    <aside>
      <h1>Ayar</h1>
      <p>The phone app, drawn in a browser, with a made-up shop.</p>
      <table></table>
      <p><a href="/?phone=2" target="_blank">Open a second phone</a></p>
    </aside>
    <script type="module" src="./frame.ts"></script>
  </body>
</html>
