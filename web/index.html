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
    <title>Cardiac Arrest Record</title>
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="icon" href="icon-192.png" />
    <link rel="apple-touch-icon" href="icon-180.png" />
    <meta name="apple-mobile-web-app-title" content="Arrest Record" />
    <%= htmlWebpackPlugin.tags.headTags %> <%= require('!!./FontLoader.js!../js/catalog/Icons.js') %>
    <!-- prettier-ignore -->
    <style><%= require('./Page.css') %></style>
  </head>
  <body>
    <noscript>Cardiac Arrest Record needs JavaScript. Turn it on for this page, then reload.</noscript>
    <div id="root"></div>
    <div id="safe-area"></div>
  </body>
</html>
