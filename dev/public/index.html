<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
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
      /* A phone's scroll indicators take no layout width. */
      #root * {
        scrollbar-width: none;
      }
      /*
       * A phone keeps the layout of a covered screen. Under the navigator's `display: none`,
       * FlashList measures empty rows, renders all of them and loses its scroll position.
       */
      #root [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      #startup-status {
        position: fixed;
        inset: 0;
        align-content: center;
        margin: 32px;
        font: 16px/24px system-ui;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <p id="startup-status" role="status"></p>
    <div id="root"></div>
  </body>
</html>
