<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Phones draw no focus ring inside a text field. */
      input {
        outline: none;
      }
    </style>
    <script>
      window.loadSqlite = () => import('/sqlite/index.mjs').then((module) => module.default());
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
