<!doctype html>
<html lang="zh-CN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/icon.png" />
    <title>禾仓基金运营后台</title>
  </head>
  <body>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
