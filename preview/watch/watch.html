<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <title>Terminal</title>
        <link rel="stylesheet" href="app.css" />
    </head>
    <body>
        <div id="root"></div>
        <script src="app.js"></script>
    </body>
</html>
