<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        overflow: hidden;
        background: #080a14;
      }
      #root {
        display: flex;
      }
      /* Matches MIN_DOCKED_WIDTH in DevFrame.tsx. The transform keeps modals inside the frame. */
      @media (min-width: 900px) {
        html {
          display: flex;
          align-items: center;
          background: #2a2c38;
        }
        html body {
          width: 390px;
          max-height: 844px;
          margin-left: calc(50% - 420px);
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
