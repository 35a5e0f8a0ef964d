<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; media-src 'self' data: blob:; object-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#147b7b" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="referrer" content="no-referrer" />
    <meta
      name="later-scripts"
      content="<%= Object.keys(compilation.assets).filter((name) => name.endsWith('.js') && !htmlWebpackPlugin.files.js.includes(name)).join(' ') %>"
    />
    <title>Cardiac Arrest Record</title>
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="icon" href="icon-192.png" />
    <link rel="apple-touch-icon" href="icon-180.png" />
    <meta name="apple-mobile-web-app-title" content="Arrest Record" />
    <%= htmlWebpackPlugin.tags.headTags %> <%= require('!!./FontLoader.js!../js/catalog/Icons.js') %>
    <style>
      html,
      body {
        height: 100%;
        height: 100dvh;
        margin: 0;
        overflow: hidden;
        /* No pull to refresh. */
        overscroll-behavior: none;
        background: #fff;
        font-family: Roboto-Regular, sans-serif;
        -webkit-tap-highlight-color: transparent;
        -webkit-text-size-adjust: 100%;
      }
      /* No double-tap zoom. Pinch zoom stays. */
      :where(*) {
        touch-action: manipulation;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* Two tones, so that the ring shows on white and on teal. */
      :focus-visible {
        outline: 3px solid #1c1b1f;
        outline-offset: 1px;
        box-shadow: 0 0 0 6px #fff !important;
      }
      [tabindex='-1']:focus-visible {
        outline: none;
        box-shadow: none !important;
      }
      /* The defaults of js/device/plain, as React Native has them. Any style overrides these. */
      :where(.box, .text) {
        box-sizing: border-box;
        min-width: 0;
        min-height: 0;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
      }
      :where(.box) {
        display: flex;
        flex: 0 0 auto;
        flex-direction: column;
        align-content: flex-start;
        align-items: stretch;
      }
      :where(.text) {
        white-space: pre-wrap;
        overflow-wrap: break-word;
        text-align: start;
      }
      :where(.one-line, .few-lines) {
        max-width: 100%;
        overflow: clip;
        text-overflow: ellipsis;
      }
      :where(.one-line) {
        white-space: nowrap;
      }
      :where(.few-lines) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
      }
      [data-icon] {
        display: inline-block;
        flex: none;
        width: 1em;
        height: 1em;
        font-family: Icons;
        line-height: 1;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <noscript>Cardiac Arrest Record needs JavaScript. Turn it on for this page, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
