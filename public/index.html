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
      /* The kit's elements start as React Native's do. With :where, any style of their own wins. */
      :where(.box),
      :where(.text) {
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid black;
        background-color: transparent;
      }
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      :where(.text) {
        font: 14px system-ui;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      /* A change of opacity would lay the page out twice for each tap. */
      [data-pressable]:active {
        background-image: linear-gradient(#8c847561, #8c847561);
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
