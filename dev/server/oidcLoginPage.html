<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <link rel="icon" href="data:," />
        <title>Local SSO provider</title>
        <style>
            form {
                display: grid;
                gap: 12px;
                max-width: 340px;
                margin: 64px auto;
                padding: 0 16px;
                font: 15px/1.5 system-ui;
            }
            h1,
            p {
                margin: 0;
            }
            input,
            button {
                padding: 12px;
                font: inherit;
            }
        </style>
    </head>
    <body>
        <form method="post">
            <h1>Local SSO provider</h1>
            <p>For development. It confirms any address without a password.</p>
            <label for="login">Email</label>
            <input id="login" name="login" type="email" required autofocus />
            <button>Sign in</button>
            <button name="cancel" formnovalidate>Cancel</button>
        </form>
    </body>
</html>
