<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FAF6EE" />
    <title>Temari Planning</title>
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="icon" href="icon-192.png" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #faf6ee;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      * {
        font-synthesis: none;
      }
      :lang(ja) {
        line-break: strict;
      }
      :lang(ja):is(button, [role='heading']) {
        word-break: auto-phrase;
      }
      #root {
        display: flex;
      }
      svg text {
        text-rendering: geometricPrecision;
      }
      [data-one-layer] * {
        position: static;
        z-index: auto;
      }
      [data-pressable]:active {
        opacity: 0.6;
      }
      :focus-visible {
        outline: 3px solid #a06f10;
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Temari Planning needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
