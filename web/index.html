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
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: IBMPlexSans-Regular;
        src: url(../assets/fonts/IBMPlexSans-Regular.ttf);
      }
      @font-face {
        font-family: IBMPlexSans-SemiBold;
        font-weight: 600;
        src: url(../assets/fonts/IBMPlexSans-SemiBold.ttf);
      }
      @font-face {
        font-family: IBMPlexMono-Medium;
        src: url(../assets/fonts/IBMPlexMono-Medium.ttf);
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
