<!doctype html>
<html lang="en">
  <body>
    <iframe src="./app.html" width="390" height="844"></iframe>
  </body>
</html>
