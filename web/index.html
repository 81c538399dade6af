<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#14161A" />
    <meta
      name="description"
      content="A live map of New York City's lines: what each is for, how long the wait is, and whether it is worth it."
    />
    <title>NYC Line Tracker</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="preload" href="../assets/fonts/PublicSans-SemiBold.ttf" as="font" crossorigin />
    <link rel="preload" href="../assets/fonts/PublicSans-ExtraBold.ttf" as="font" crossorigin />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>NYC Line Tracker needs JavaScript.</noscript>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
