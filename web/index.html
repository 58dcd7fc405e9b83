<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title>Lathe Calc</title>
    <meta name="theme-color" content="#FFFFFF" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="preload" as="font" crossorigin href="./fonts/IBMPlexSans-Regular.woff2" />
    <link rel="preload" as="font" crossorigin href="./fonts/IBMPlexSans-SemiBold.woff2" />
    <link rel="preload" as="font" crossorigin href="./fonts/IBMPlexMono-Medium.woff2" />
    <style>
      @font-face {
        font-family: IBMPlexSans-Regular;
        src: url(./fonts/IBMPlexSans-Regular.woff2);
      }
      @font-face {
        font-family: IBMPlexSans-SemiBold;
        font-weight: 600;
        src: url(./fonts/IBMPlexSans-SemiBold.woff2);
      }
      @font-face {
        font-family: IBMPlexMono-Medium;
        src: url(./fonts/IBMPlexMono-Medium.woff2);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Fields draw their own focus ring. */
      input {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
